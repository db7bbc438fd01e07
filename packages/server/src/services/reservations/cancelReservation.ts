// A cancellation is committed, with a job, before the partner is called. Only an
// immediate refusal undoes it: after a crash or a timeout, the job completes it.

import { ApiError, type Reservation } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { deleteBooking, requirePartnerSettings } from './partnerClient';
import {
  computeRetryTime,
  enqueueReservationJob,
  RELEASE_BOOKING_JOB,
  type ReservationJobPayload,
} from './reservationJobs';
import {
  getReservation,
  selectReservation,
  type ReservationKey,
} from './reservations';

function updateReservation(db: Database, id: string) {
  return db.updateTable('reservations').where('id', '=', id);
}

async function markCancelled(db: Database, id: string): Promise<void> {
  await updateReservation(db, id)
    .set({ state: 'cancelled', cancellationReason: 'user', accessCode: null })
    .where('state', '<>', 'cancelled')
    .execute();
}

async function markReleased(db: Database, id: string): Promise<void> {
  await updateReservation(db, id).set({ isReleaseDue: false }).execute();
}

function beginCancellation(context: ServerContext, id: string): Promise<void> {
  return context.db.transaction().execute(async trx => {
    await updateReservation(trx, id).set({ isReleaseDue: true }).execute();
    await enqueueReservationJob(
      trx,
      RELEASE_BOOKING_JOB,
      id,
      computeRetryTime(context)
    );
  });
}

/** Returns false unless the reservation is still confirmed. */
async function revertCancellation(db: Database, id: string): Promise<boolean> {
  const { numUpdatedRows } = await updateReservation(db, id)
    .set({ isReleaseDue: false })
    .where('state', '=', 'confirmed')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** A repeat answers with the cancelled reservation, also after its start. */
export async function cancelReservation(
  context: ServerContext,
  key: ReservationKey
): Promise<Reservation> {
  const { db } = context;
  const { id } = key;
  const reservation = await getReservation(context, key);
  if (reservation.state === 'cancelled') return reservation;
  if (!reservation.isCancellable) {
    throw new ApiError(
      'reservation_started',
      `The reservation started at ${reservation.from}.`
    );
  }
  requirePartnerSettings(context.config);

  await beginCancellation(context, id);
  const result = await deleteBooking(context, id);
  if (result.status === 'refused' && (await revertCancellation(db, id))) {
    throw new ApiError('partner_refused', result.message);
  }
  await markCancelled(db, id);
  if (result.status === 'cancelled') await markReleased(db, id);
  return getReservation(context, key);
}

/** Frees the space at the partner. The row is absent after an account deletion. */
export async function releaseBooking(
  context: ServerContext,
  { reservationId: id }: ReservationJobPayload
): Promise<void> {
  const { db, logger } = context;
  const row = await selectReservation(db, id).executeTakeFirst();
  if (row && !row.isReleaseDue) return;

  await markCancelled(db, id);
  const { status } = await deleteBooking(context, id);
  if (status === 'no_response') {
    throw new Error('The partner did not acknowledge the cancellation.');
  }
  if (status === 'refused') {
    logger.warn(
      { reservationId: id },
      'partner refused a delayed cancellation'
    );
  }
  await markReleased(db, id);
}
