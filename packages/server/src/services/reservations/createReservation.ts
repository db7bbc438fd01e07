import {
  ApiError,
  type Reservation,
  type ReservationRequest,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import { getUser } from '../accounts/users';
import { hashSecret } from '../auth/secrets';
import type { Sender } from '../rateLimits/rateLimiter';
import { consumeHoldLimits, lockHolder, type Holder } from './holdLimits';
import { requirePartnerSettings } from './partnerClient';
import { consumeQuote } from './quotes';
import {
  computeRetryTime,
  enqueueReservationJob,
  SETTLE_RESERVATION_JOB,
} from './reservationJobs';
import {
  findOwnRow,
  getReservation,
  type ReservationRow,
} from './reservations';
import { sendFirstBooking } from './settleReservation';

/**
 * Commits a pending row with its settling job, so that a crash during the partner
 * request loses nothing. Returns null for a repeat, which uses no limit.
 */
function insertPendingRow(
  context: ServerContext,
  holder: Holder,
  { id, quoteId, secret, plate, language }: ReservationRequest
): Promise<ReservationRow | null> {
  const { userId, email } = holder;
  return context.db.transaction().execute(async trx => {
    await lockHolder(trx, holder);
    if (await findOwnRow(trx, { id, userId, secret })) return null;

    const createdAt = context.getCurrentTime();
    const terms = await consumeQuote(trx, quoteId, createdAt);
    await consumeHoldLimits(trx, holder, createdAt);
    const secretHash = userId === null && secret ? hashSecret(secret) : null;
    const row = await trx
      .insertInto('reservations')
      .values({
        ...terms,
        id,
        userId,
        secretHash,
        email,
        language,
        plate,
        createdAt,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () =>
          new ApiError('id_conflict', `Reservation id ${id} is already in use.`)
      );
    await enqueueReservationJob(
      trx,
      SETTLE_RESERVATION_JOB,
      id,
      computeRetryTime(context)
    );
    return row;
  });
}

/** Books once per `request.id`. A repeat answers with the stored outcome. */
export async function createReservation(
  context: ServerContext,
  sender: Sender,
  request: ReservationRequest
): Promise<Reservation> {
  requirePartnerSettings(context.config);
  const { userId } = sender;
  const { id, secret } = request;
  const { email } =
    userId === null ? request : await getUser(context.db, userId);

  const insertedRow = await insertPendingRow(
    context,
    { ...sender, email },
    request
  );
  if (insertedRow) await sendFirstBooking(context, insertedRow);

  const reservation = await getReservation(context, { id, userId, secret });
  if (reservation.cancellationReason === 'price_changed') {
    throw new ApiError(
      'price_changed',
      'The quoted price is no longer offered.'
    );
  }
  if (reservation.refusalMessage !== null) {
    throw new ApiError('partner_refused', reservation.refusalMessage);
  }
  return reservation;
}
