// Reads parking sessions.

import { ApiError, type ParkingSession } from '@voiela/shared';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { ParkingTables } from '../../db/tables/parking';

export type SessionRow = Selectable<ParkingTables['parkingSessions']>;

export function selectSessions(db: Database) {
  return db.selectFrom('parkingSessions').selectAll();
}

export function toParkingSession(row: SessionRow): ParkingSession {
  return {
    id: row.id,
    tagId: row.tagId,
    tagNumber: row.tagNumber,
    plate: row.plate,
    carParkId: row.carParkId,
    carPark: row.carPark,
    state: row.state,
    failedStep: row.failedStep,
    failureReason: row.failureReason,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    amountCents: row.amountCents,
    revision: row.revision,
  };
}

export function findSessionRow(
  db: Database,
  sessionId: string
): Promise<SessionRow | undefined> {
  return selectSessions(db).where('id', '=', sessionId).executeTakeFirst();
}

/** Throws `not_found` for another user's session. */
export async function getSessionRow(
  db: Database,
  { id, userId }: Pick<SessionRow, 'id' | 'userId'>
): Promise<SessionRow> {
  const row = await findSessionRow(db, id);
  if (row?.userId !== userId) {
    throw new ApiError('not_found', `Parking session ${id} not found.`);
  }
  return row;
}

function selectUserSessions(db: Database, userId: string) {
  return selectSessions(db)
    .where('userId', '=', userId)
    .orderBy('sequenceNumber');
}

export async function listUnsettledSessions(
  db: Database,
  userId: string
): Promise<ParkingSession[]> {
  const rows = await selectUserSessions(db, userId)
    .where('isUnsettled', '=', true)
    .execute();
  return rows.map(toParkingSession);
}

/** Lists every session of `userId`, oldest first, for the data export. */
export async function listParkingSessions(
  db: Database,
  userId: string
): Promise<ParkingSession[]> {
  return (await selectUserSessions(db, userId).execute()).map(toParkingSession);
}
