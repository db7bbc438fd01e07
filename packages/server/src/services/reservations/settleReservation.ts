// Takes a pending reservation to `confirmed` or `cancelled`.

import { MINUTE_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { fetchBooking, putBooking } from './partnerClient';
import type { BookingResult } from './partnerProtocol';
import {
  computeRetryTime,
  enqueueReservationJob,
  RELEASE_BOOKING_JOB,
  RESERVATION_MAIL_JOB,
  SETTLE_RESERVATION_JOB,
  type ReservationJobPayload,
} from './reservationJobs';
import {
  selectReservation,
  toBookingRequest,
  type ReservationRow,
} from './reservations';

const MAX_BACKOFF_MS = 10 * MINUTE_MS;

type Settlement = Partial<ReservationRow>;

function sendBooking(context: ServerContext, row: ReservationRow) {
  return putBooking(context, row.id, toBookingRequest(row));
}

function buildSettlement(
  row: ReservationRow,
  result: BookingResult
): Settlement {
  switch (result.status) {
    case 'confirmed':
      // A booking at any price but the one that the user saw is released.
      return result.priceCents === row.priceCents
        ? { state: 'confirmed', accessCode: result.accessCode }
        : {
            state: 'cancelled',
            cancellationReason: 'price_changed',
            isReleaseDue: true,
          };
    case 'refused':
      return result.code === 'price_changed'
        ? { state: 'cancelled', cancellationReason: 'price_changed' }
        : {
            state: 'cancelled',
            cancellationReason: 'refused',
            refusalMessage: result.message,
          };
    case 'cancelled':
      return { state: 'cancelled', cancellationReason: 'refused' };
  }
}

/** Does nothing if the reservation is already settled or being cancelled. */
function saveSettlement(
  db: Database,
  id: string,
  settlement: Settlement
): Promise<void> {
  return db.transaction().execute(async trx => {
    const row = await trx
      .updateTable('reservations')
      .set(settlement)
      .where('id', '=', id)
      .where('state', '=', 'pending')
      .where('isReleaseDue', '=', false)
      .returning(['isListed', 'isReleaseDue'])
      .executeTakeFirst();
    if (row?.isListed) {
      await enqueueReservationJob(trx, RESERVATION_MAIL_JOB, id);
    }
    if (row?.isReleaseDue) {
      await enqueueReservationJob(trx, RELEASE_BOOKING_JOB, id);
    }
  });
}

/** The caller sees a refusal of this attempt, so it is neither listed nor mailed. */
export async function sendFirstBooking(
  context: ServerContext,
  row: ReservationRow
): Promise<void> {
  const result = await sendBooking(context, row);
  if (result.status === 'no_response') return;
  const settlement = buildSettlement(row, result);
  await saveSettlement(context.db, row.id, {
    ...settlement,
    isListed: settlement.state === 'confirmed',
  });
}

/** Backs off by a tenth of the reservation's age. The last attempt is at its start. */
function computeNextAttemptTime(
  context: ServerContext,
  row: ReservationRow
): Date {
  const ageMs = context.getCurrentTime().getTime() - row.createdAt.getTime();
  const nextAttemptMs =
    computeRetryTime(context).getTime() + Math.min(ageMs / 10, MAX_BACKOFF_MS);
  return new Date(Math.min(nextAttemptMs, row.startsAt.getTime()));
}

export async function settleReservation(
  context: ServerContext,
  { reservationId: id }: ReservationJobPayload
): Promise<void> {
  const { db } = context;
  const row = await selectReservation(db, id).executeTakeFirst();
  if (row?.state !== 'pending' || row.isReleaseDue) return;

  const hasStarted = context.getCurrentTime() >= row.startsAt;
  const lookup = await fetchBooking(context, id);
  const result =
    lookup.status === 'absent' && !hasStarted
      ? await sendBooking(context, row)
      : lookup;

  if (result.status !== 'absent' && result.status !== 'no_response') {
    await saveSettlement(db, id, buildSettlement(row, result));
  } else if (hasStarted) {
    await saveSettlement(db, id, {
      state: 'cancelled',
      cancellationReason: 'no_response',
      isReleaseDue: true,
    });
  } else {
    await enqueueReservationJob(
      db,
      SETTLE_RESERVATION_JOB,
      id,
      computeNextAttemptTime(context, row)
    );
  }
}
