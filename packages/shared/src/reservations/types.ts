import type { Coordinates } from '../core';

/** In lifecycle order: a reservation never returns to an earlier state. */
export const RESERVATION_STATES = [
  'pending',
  'confirmed',
  'completed',
  'cancelled',
] as const;
export type ReservationState = (typeof RESERVATION_STATES)[number];

export const CANCELLATION_REASONS = [
  'user',
  'refused',
  'price_changed',
  'no_response',
] as const;
export type CancellationReason = (typeof CANCELLATION_REASONS)[number];

/** A snapshot: an import may change or remove the place afterwards. */
export interface ReservedPlace extends Coordinates {
  name: string;
  address: string;
  maxHeightCm: number | null;
}

export interface ReservationPeriod {
  from: string;
  to: string;
}

export interface ReservationPrices {
  priceCents: number;
  publicPriceCents: number;
}

export interface ReservationTerms extends ReservationPeriod, ReservationPrices {
  placeId: string;
  place: ReservedPlace;
}

export interface ReservationQuote extends ReservationTerms {
  id: string;
  expiresAt: string;
}

export interface Reservation extends ReservationTerms {
  id: string;
  plate: string;
  email: string;
  state: ReservationState;
  /** Null unless the state is `confirmed` or `completed`. */
  accessCode: string | null;
  /** By the server's clock, at the time of the response. */
  isCancellable: boolean;
  cancellationReason: CancellationReason | null;
  /** The partner's message, verbatim. */
  refusalMessage: string | null;
}
