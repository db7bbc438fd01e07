// One user's reservations, for the data export and account deletion.

import type { Reservation } from '@voiela/shared';
import type { Database } from '../../db/database';
import { enqueueReservationJob, RELEASE_BOOKING_JOB } from './reservationJobs';
import { toReservation } from './reservations';

export async function listUserReservationData(
  db: Database,
  userId: string,
  now: Date
): Promise<{ reservations: Reservation[] }> {
  const rows = await db
    .selectFrom('reservations')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('startsAt', 'desc')
    .execute();
  return { reservations: rows.map(row => toReservation(row, now)) };
}

/**
 * Deletes the user's reservations and frees the spaces of those not yet started.
 * Also deletes the finished visitor reservations that give the account's email.
 * Call it in a transaction, before that email is replaced.
 */
export async function eraseUserReservationData(
  trx: Database,
  userId: string,
  now: Date
): Promise<void> {
  await trx
    .deleteFrom('reservations')
    .where('userId', 'is', null)
    .where(
      'email',
      '=',
      trx.selectFrom('users').select('email').where('id', '=', userId)
    )
    .where(eb => eb('state', '=', 'cancelled').or('endsAt', '<=', now))
    .execute();
  const deletedRows = await trx
    .deleteFrom('reservations')
    .where('userId', '=', userId)
    .returning(['id', 'state', 'startsAt'])
    .execute();
  for (const { id, state, startsAt } of deletedRows) {
    if (state === 'pending' || (state === 'confirmed' && startsAt > now)) {
      await enqueueReservationJob(trx, RELEASE_BOOKING_JOB, id);
    }
  }
}
