import { DAY_MS, MINUTE_MS } from '../core';
import type { PartnerParkingPlace } from '../places';
import type {
  Reservation,
  ReservationPeriod,
  ReservationPrices,
  ReservationTerms,
  ReservedPlace,
} from './types';

export const RESERVATION_SECRET_HEADER = 'X-Reservation-Secret';
export const QUOTE_TTL_MS = 10 * MINUTE_MS;
export const MIN_RESERVATION_DURATION_MS = 30 * MINUTE_MS;
export const MAX_RESERVATION_DURATION_MS = 60 * DAY_MS;
export const MAX_RESERVATION_LEAD_TIME_MS = 365 * DAY_MS;
/** A visitor's reservation is deleted this long after its end. */
export const VISITOR_RESERVATION_RETENTION_MS = 90 * DAY_MS;

/** Returns null if the period can be reserved at `now`. */
export function findPeriodErrorCode(
  { from, to }: ReservationPeriod,
  now: Date
) {
  const leadTimeMs = Date.parse(from) - now.getTime();
  const durationMs = Date.parse(to) - Date.parse(from);
  if (leadTimeMs <= 0) return 'period_start_passed';
  if (leadTimeMs > MAX_RESERVATION_LEAD_TIME_MS) return 'period_too_far_ahead';
  if (durationMs < MIN_RESERVATION_DURATION_MS) return 'period_too_short';
  return durationMs > MAX_RESERVATION_DURATION_MS ? 'period_too_long' : null;
}

/** A quote never outlasts the start of its period. */
export function computeQuoteExpiry(from: string, now: Date): Date {
  return new Date(Math.min(now.getTime() + QUOTE_TTL_MS, Date.parse(from)));
}

/** `percent` is rounded down, so that the saving is never overstated. */
export function computeSaving({
  priceCents,
  publicPriceCents,
}: ReservationPrices) {
  const cents = publicPriceCents - priceCents;
  if (cents <= 0) return null;
  return { cents, percent: Math.floor((cents * 100) / publicPriceCents) };
}

export function isReservationUpcoming({
  state,
}: Pick<Reservation, 'state'>): boolean {
  return state === 'pending' || state === 'confirmed';
}

/** Derives the fields that depend on the time, so no job has to update them. */
export function applyReservationClock(
  reservation: Omit<Reservation, 'isCancellable'>,
  now: Date
): Reservation {
  const { state, from, to } = reservation;
  return {
    ...reservation,
    state: state === 'confirmed' && now >= new Date(to) ? 'completed' : state,
    isCancellable: isReservationUpcoming(reservation) && now < new Date(from),
  };
}

export function toReservedPlace({
  name,
  address,
  lat,
  lng,
  details,
}: PartnerParkingPlace): ReservedPlace {
  return { name, address, lat, lng, maxHeightCm: details.maxHeightCm };
}

export function buildPendingReservation(
  { placeId, place, from, to, priceCents, publicPriceCents }: ReservationTerms,
  { id, plate, email }: Pick<Reservation, 'id' | 'plate' | 'email'>
): Reservation {
  return {
    id,
    placeId,
    place,
    from,
    to,
    priceCents,
    publicPriceCents,
    plate,
    email,
    state: 'pending',
    accessCode: null,
    isCancellable: false,
    cancellationReason: null,
    refusalMessage: null,
  };
}
