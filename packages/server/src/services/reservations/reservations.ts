import {
  ApiError,
  applyReservationClock,
  type Reservation,
} from '@voiela/shared';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { ReservationsTables } from '../../db/tables/reservations';
import { hashSecret } from '../auth/secrets';
import type { PartnerBookingRequest } from './partnerProtocol';

const MAX_LISTED_RESERVATIONS = 100;

export type ReservationRow = Selectable<ReservationsTables['reservations']>;

/** A reservation's id, with the credentials of the caller who asks for it. */
export interface ReservationKey {
  id: string;
  userId: string | null;
  secret: string | undefined;
}

export function toReservation(row: ReservationRow, now: Date): Reservation {
  return applyReservationClock(
    {
      id: row.id,
      placeId: row.placeId,
      place: row.place,
      from: row.startsAt.toISOString(),
      to: row.endsAt.toISOString(),
      priceCents: row.priceCents,
      publicPriceCents: row.publicPriceCents,
      plate: row.plate,
      email: row.email,
      state: row.state,
      accessCode: row.accessCode,
      cancellationReason: row.cancellationReason,
      refusalMessage: row.refusalMessage,
    },
    now
  );
}

export function toBookingRequest(row: ReservationRow): PartnerBookingRequest {
  return {
    carParkId: row.partnerCarParkId,
    from: row.startsAt.toISOString(),
    to: row.endsAt.toISOString(),
    plate: row.plate,
    priceCents: row.priceCents,
  };
}

export function selectReservation(db: Database, id: string) {
  return db.selectFrom('reservations').selectAll().where('id', '=', id);
}

export function findOwnRow(
  db: Database,
  { id, userId, secret }: ReservationKey
): Promise<ReservationRow | undefined> {
  const secretHash = secret ? hashSecret(secret) : null;
  // In SQL, `= null` matches no row.
  return selectReservation(db, id)
    .where(eb => eb('userId', '=', userId).or('secretHash', '=', secretHash))
    .executeTakeFirst();
}

/** Throws `not_found` unless the caller owns the reservation. */
export async function getReservation(
  { db, getCurrentTime }: ServerContext,
  key: ReservationKey
): Promise<Reservation> {
  const row = await findOwnRow(db, key);
  if (!row) throw new ApiError('not_found', 'No reservation has this id.');
  return toReservation(row, getCurrentTime());
}

/** Upcoming reservations come first, so that the limit never omits one. */
export async function listReservations(
  { db, getCurrentTime }: ServerContext,
  userId: string
): Promise<Reservation[]> {
  const now = getCurrentTime();
  const rows = await db
    .selectFrom('reservations')
    .selectAll()
    .where('userId', '=', userId)
    .where('isListed', '=', true)
    .orderBy(eb => eb('state', '=', 'cancelled').or('endsAt', '<=', now))
    .orderBy('startsAt', 'desc')
    .orderBy('id')
    .limit(MAX_LISTED_RESERVATIONS)
    .execute();
  return rows.map(row => toReservation(row, now));
}
