// The operator's view of unsettled stays, and their manual settlement.

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { InputError } from '../imports/errors';
import { findSessionRow, getSessionRow, type SessionRow } from './sessions';
import { changeState, closeSession, runWithTagLock } from './transitions';

export interface StayFilter {
  /** Lists every session of this tag, including final ones. */
  tagNumber?: string;
  startedBefore?: Date;
}

export interface Settlement {
  enteredAt?: Date;
  exitedAt?: Date;
  isFree: boolean;
}

export function listStays(
  db: Database,
  { tagNumber, startedBefore }: StayFilter
) {
  let query = db
    .selectFrom('parkingSessions')
    .innerJoin('tags', 'tags.id', 'tagId')
    .innerJoin('users', 'users.id', 'parkingSessions.userId')
    .selectAll('parkingSessions')
    .select('customerRef')
    .orderBy('startedAt');
  query = tagNumber
    ? query.where('tags.number', '=', tagNumber)
    : query.where('nextCheckAt', 'is not', null).where('state', '<>', 'closed');
  if (startedBefore) query = query.where('startedAt', '<', startedBefore);
  return query.execute();
}

function isSettledAs(session: SessionRow, settlement: Settlement): boolean {
  const { enteredAt = session.startedAt, exitedAt = session.endedAt } =
    settlement;
  return (
    enteredAt.getTime() === session.startedAt.getTime() &&
    exitedAt?.getTime() === session.endedAt?.getTime() &&
    (!settlement.isFree || session.amountCents === 0)
  );
}

function applySettlement(
  trx: Database,
  session: SessionRow,
  settlement: Settlement,
  now: Date
): Promise<SessionRow> {
  const { enteredAt = session.startedAt, exitedAt = now } = settlement;
  if (exitedAt < enteredAt || exitedAt > now) {
    throw new InputError(
      `The exit time must be between the entry, ${enteredAt.toISOString()}, and now.`
    );
  }
  if (!settlement.isFree) {
    return closeSession(trx, session, enteredAt, exitedAt);
  }
  // No charge is recorded: even one of 0 would incur a `month_used` fee.
  return changeState(trx, session, {
    state: 'closed',
    startedAt: enteredAt,
    endedAt: exitedAt,
    amountCents: 0,
    nextCheckAt: null,
  });
}

/** Closes a session without the gateway. The same settlement again changes nothing. */
export async function settleStayManually(
  { db, getCurrentTime }: ServerContext,
  sessionId: string,
  settlement: Settlement
): Promise<{ session: SessionRow; isChanged: boolean }> {
  const storedSession = await findSessionRow(db, sessionId);
  if (!storedSession) throw new InputError(`Stay ${sessionId} not found.`);

  return runWithTagLock(db, storedSession.tagId, async trx => {
    const session = await getSessionRow(trx, storedSession);
    if (session.state !== 'closed') {
      const now = getCurrentTime();
      return {
        session: await applySettlement(trx, session, settlement, now),
        isChanged: true,
      };
    }
    if (isSettledAs(session, settlement)) return { session, isChanged: false };
    throw new InputError(
      `Stay ${sessionId} is already closed with other values. Credit its charge to correct it.`
    );
  });
}
