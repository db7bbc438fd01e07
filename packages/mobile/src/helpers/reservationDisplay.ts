import {
  toParisDate,
  type Reservation,
  type ReservationPeriod,
} from '@voiela/shared';
import type { Formatters } from './formatters';

/** `failed` is a cancellation that the user did not request. */
export function getDisplayState({ state, cancellationReason }: Reservation) {
  return state === 'cancelled' && cancellationReason !== 'user'
    ? 'failed'
    : state;
}

export function formatPeriod(
  { from, to }: ReservationPeriod,
  { formatDateTime, formatTime }: Formatters
): string {
  const isSameDay = toParisDate(new Date(from)) === toParisDate(new Date(to));
  return `${formatDateTime(from)} – ${isSameDay ? formatTime(to) : formatDateTime(to)}`;
}
