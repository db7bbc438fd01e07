import { randomUUID } from 'node:crypto';
import {
  ApiError,
  computeDistanceM,
  findEntryRefusal,
  isPressStale,
  MAX_ENTRY_DISTANCE_M,
  MAX_PRESS_AGE_SECONDS,
  toCarParkSnapshot,
  type CarParkDetails,
  type EntryRefusal,
  type ParkingEntryRequest,
  type ParkingSession,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getSubscription } from '../accounts/subscriptions';
import { getTag } from '../accounts/tags';
import {
  executeCommand,
  receivePress,
  recordPress,
  waitForCommand,
} from './barrierCommands';
import { findSessionRow, toParkingSession, type SessionRow } from './sessions';
import { settleTagSessions } from './settleSessions';
import { runWithTagLock } from './transitions';

const REFUSAL_MESSAGES: Record<EntryRefusal, string> = {
  barrier_not_connected:
    'The car park has no connected barrier or no 24-hour price.',
  subscription_not_active: 'The subscription is not active.',
  tag_not_active: 'The tag is not active.',
  tag_already_parked: 'The tag already has an unsettled session.',
  too_far_from_car_park: `lat, lng is over ${MAX_ENTRY_DISTANCE_M} m from the car park.`,
  entry_press_expired: `pressedSecondsAgo exceeds ${MAX_PRESS_AGE_SECONDS}.`,
};

function createRefusalError(refusal: EntryRefusal): ApiError {
  return new ApiError(refusal, REFUSAL_MESSAGES[refusal]);
}

function getCarPark(db: Database, carParkId: string) {
  return db
    .selectFrom('places')
    .select(['name', 'address', 'lat', 'lng', 'details', 'barrierRef'])
    .where('id', '=', carParkId)
    .where('kind', '=', 'car_park')
    .$narrowType<{ details: CarParkDetails }>()
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Car park ${carParkId} not found.`)
    );
}

/** Returns the snapshots to store with the session, or throws the refusal. */
async function authorizeEntry(
  db: Database,
  userId: string,
  request: ParkingEntryRequest
) {
  const tag = await getTag(db, userId, request.tagId);
  const carPark = await getCarPark(db, request.carParkId);
  const refusal = findEntryRefusal({
    hasEntryButton: carPark.details.hasEntryButton,
    subscriptionStatus: (await getSubscription(db, userId)).status,
    tagStatus: tag.status,
    distanceM: computeDistanceM(request, carPark),
  });
  if (refusal) throw createRefusalError(refusal);
  if (!carPark.barrierRef) throw createRefusalError('barrier_not_connected');
  if (isPressStale(request.pressedSecondsAgo)) {
    throw createRefusalError('entry_press_expired');
  }
  return {
    tagNumber: tag.number,
    plate: tag.plate,
    carPark: toCarParkSnapshot(carPark),
    barrierRef: carPark.barrierRef,
  };
}

async function answerRepeat(
  context: ServerContext,
  userId: string,
  session: SessionRow
): Promise<ParkingSession> {
  if (session.userId !== userId) {
    throw new ApiError('id_conflict', `id ${session.id} is already in use.`);
  }
  return toParkingSession(await waitForCommand(context, session));
}

/** Resolves once the barrier has answered, or after BARRIER_TIMEOUT_MS. */
export async function enterCarPark(
  context: ServerContext,
  userId: string,
  request: ParkingEntryRequest
): Promise<ParkingSession> {
  const { db } = context;
  const { id, tagId, carParkId } = request;
  const press = receivePress(context, id, 'entry');
  const existingSession = await findSessionRow(db, id);
  if (existingSession) return answerRepeat(context, userId, existingSession);

  await getTag(db, userId, tagId);
  await settleTagSessions(context, tagId);

  const commandId = randomUUID();
  const session = await runWithTagLock(db, tagId, async trx => {
    // Under the lock, because the tag or account may have changed during the lookup.
    const snapshots = await authorizeEntry(trx, userId, request);
    const insertedRow = await trx
      .insertInto('parkingSessions')
      .values({
        ...snapshots,
        id,
        userId,
        tagId,
        carParkId,
        state: 'starting',
        requestedAt: press.receivedAt,
        startedAt: press.receivedAt,
        commandId,
        commandExpiresAt: press.expiresAt,
        nextCheckAt: press.expiresAt,
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (insertedRow) await recordPress(trx, insertedRow, press, commandId);
    return insertedRow;
  });
  if (session) {
    return toParkingSession(
      await executeCommand(context, session, press, commandId)
    );
  }

  // The conflict is on the primary key, or on the tag's unsettled session.
  const concurrentSession = await findSessionRow(db, id);
  if (!concurrentSession) throw createRefusalError('tag_already_parked');
  return answerRepeat(context, userId, concurrentSession);
}
