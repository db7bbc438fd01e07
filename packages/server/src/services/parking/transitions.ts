// The session state machine. Each transition needs the transaction of
// runWithTagLock, and a row that was read in it.

import {
  computeStayPriceCents,
  type BarrierFailureReason,
} from '@voiela/shared';
import type { Updateable } from 'kysely';
import { acquireLock } from '../../db/acquireLock';
import type { Database } from '../../db/database';
import type { ParkingTables } from '../../db/tables/parking';
import {
  recordParkingCharge,
  type ClosedStay,
} from '../billing/recordParkingCharge';
import type { Stay } from './gatewayClient';
import { selectSessions, type SessionRow } from './sessions';

type StateChange = Updateable<ParkingTables['parkingSessions']> &
  Pick<SessionRow, 'state'>;

/**
 * Serializes the changes to one tag's sessions. The lock is advisory, so that an
 * import that holds the tag's row delays no exit.
 */
export function lockTagSessions(trx: Database, tagId: string): Promise<void> {
  return acquireLock(trx, `parking:${tagId}`);
}

/** `operation` must not call the gateway. */
export function runWithTagLock<Result>(
  db: Database,
  tagId: string,
  operation: (trx: Database) => Promise<Result>
): Promise<Result> {
  return db.transaction().execute(async trx => {
    await lockTagSessions(trx, tagId);
    return operation(trx);
  });
}

/** Clears the failure and the command in flight, unless `change` sets them. */
export function changeState(
  trx: Database,
  session: SessionRow,
  change: StateChange
): Promise<SessionRow> {
  return trx
    .updateTable('parkingSessions')
    .set({
      failedStep: null,
      failureReason: null,
      commandId: null,
      revision: session.revision + 1,
      ...change,
    })
    .where('id', '=', session.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Null makes the session final: no later record changes it. */
export async function setNextCheck(
  trx: Database,
  session: SessionRow,
  nextCheckAt: Date | null
): Promise<void> {
  await trx
    .updateTable('parkingSessions')
    .set({ nextCheckAt })
    .where('id', '=', session.id)
    .execute();
}

export function isFinal(session: SessionRow): boolean {
  return session.nextCheckAt === null;
}

export function getCommandDirection({ state }: SessionRow) {
  return state === 'starting' ? 'entry' : 'exit';
}

export async function failCommand(
  trx: Database,
  session: SessionRow,
  failureReason: BarrierFailureReason
): Promise<void> {
  await changeState(trx, session, {
    state: 'failed',
    failedStep: getCommandDirection(session),
    failureReason,
  });
}

export function priceStay(
  session: SessionRow,
  startedAt: Date,
  exitedAt: Date
) {
  // The clocks of the entry and exit barriers can differ.
  const endedAt = exitedAt < startedAt ? startedAt : exitedAt;
  const amountCents = computeStayPriceCents(
    session.carPark.tariffSteps,
    endedAt.getTime() - startedAt.getTime()
  );
  return { startedAt, endedAt, amountCents };
}

export function toClosedStay(
  session: SessionRow,
  pricedStay: ReturnType<typeof priceStay>
): ClosedStay {
  return {
    ...pricedStay,
    sessionId: session.id,
    tagId: session.tagId,
    carParkId: session.carParkId,
    carParkName: session.carPark.name,
  };
}

/** Closes the session and adds its charge to the bill. */
export async function closeSession(
  trx: Database,
  session: SessionRow,
  startedAt: Date,
  exitedAt: Date
): Promise<SessionRow> {
  const pricedStay = priceStay(session, startedAt, exitedAt);
  await recordParkingCharge(trx, toClosedStay(session, pricedStay));
  return changeState(trx, session, {
    ...pricedStay,
    state: 'closed',
    nextCheckAt: null,
  });
}

/** Lists the tag's other sessions that cannot be billed together with `stay`. */
async function listCompetingSessions(
  trx: Database,
  failedEntry: SessionRow,
  { exitedAt }: Stay
): Promise<SessionRow[]> {
  const sessions = await selectSessions(trx)
    .where('tagId', '=', failedEntry.tagId)
    .where('failedStep', 'is distinct from', 'entry')
    .where(eb =>
      eb.or([
        eb('sequenceNumber', '>', failedEntry.sequenceNumber),
        eb('endedAt', 'is', null),
        eb('endedAt', '>', failedEntry.commandExpiresAt),
      ])
    )
    .execute();
  if (exitedAt === null || failedEntry.wasReportedAbsent) return sessions;
  return sessions.filter(({ startedAt }) => startedAt < exitedAt);
}

/** Applies the gateway's evidence that the car came in, and perhaps left. */
export async function applyStay(
  trx: Database,
  session: SessionRow,
  stay: Stay
): Promise<void> {
  if (isFinal(session) || session.state === 'closed') return;

  if (session.failedStep === 'entry') {
    const competitors = await listCompetingSessions(trx, session, stay);
    // An entry in flight may still fail, so it only defers the decision.
    const isReplaced = competitors.some(({ state }) => state !== 'starting');
    if (isReplaced) await setNextCheck(trx, session, null);
    if (competitors.length > 0) return;
  }

  if (stay.exitedAt) {
    await closeSession(trx, session, stay.enteredAt, stay.exitedAt);
  } else if (session.state === 'starting' || session.failedStep === 'entry') {
    await changeState(trx, session, {
      state: 'active',
      startedAt: stay.enteredAt,
    });
  } else if (stay.enteredAt.getTime() !== session.startedAt.getTime()) {
    await trx
      .updateTable('parkingSessions')
      .set({ startedAt: stay.enteredAt, revision: session.revision + 1 })
      .where('id', '=', session.id)
      .execute();
  }
}
