// A booking is saved before it is sent, and is sent again with the same id until
// the server answers. The quote's expiry bounds how late it can take effect.

import {
  ApiError,
  buildPendingReservation,
  hasErrorCode,
  isReservationUpcoming,
  languageSchema,
  VISITOR_RESERVATION_RETENTION_MS,
  type CancellationReason,
  type ErrorCode,
  type Reservation,
  type ReservationFormValues,
  type ReservationQuote,
} from '@voiela/shared';
import i18next from 'i18next';
import { v4 as createUuid } from 'uuid';
import { isTransientError } from '../helpers/errors';
import {
  addEntry,
  listEntries,
  removeEntries,
  saveAccountReservations,
  updateReservation,
  type ReservationEntry,
} from '../stores/reservationsStore';
import { getSignedInUserId } from '../stores/sessionStore';
import {
  deleteReservation,
  fetchReservation,
  fetchReservations,
  postReservation,
} from './reservations';

const REASON_BY_ERROR_CODE: Partial<Record<ErrorCode, CancellationReason>> = {
  partner_refused: 'refused',
  price_changed: 'price_changed',
};

const idsInFlight = new Set<string>();

async function sendBooking(
  { reservation: { id, plate, email }, secret }: ReservationEntry,
  quoteId: string
): Promise<void> {
  const language = languageSchema.cast(i18next.language);
  await updateReservation(
    await postReservation({
      id,
      quoteId,
      plate,
      email,
      language,
      secret: secret ?? undefined,
    })
  );
}

/**
 * Resolves to the reservation's id, also when the outcome is not known yet.
 * Rejects only if nothing was booked.
 */
export async function submitReservation(
  quote: ReservationQuote,
  values: ReservationFormValues
): Promise<string> {
  const id = createUuid();
  const entry = {
    reservation: buildPendingReservation(quote, { ...values, id }),
    secret: getSignedInUserId() ? null : createUuid(),
    unacknowledgedQuoteId: quote.id,
  };
  idsInFlight.add(id);
  try {
    await addEntry(entry);
    await sendBooking(entry, quote.id);
  } catch (error) {
    const isOutcomeUnknown =
      isTransientError(error) && !hasErrorCode(error, 'rate_limited');
    if (!isOutcomeUnknown) {
      await removeEntries(reservation => reservation.id === id);
      throw error;
    }
  } finally {
    idsInFlight.delete(id);
  }
  return id;
}

/** A rejected booking stays stored as cancelled, so the user can read why. */
async function resendBooking(
  entry: ReservationEntry,
  quoteId: string
): Promise<void> {
  try {
    await sendBooking(entry, quoteId);
  } catch (error) {
    const isRejected =
      error instanceof ApiError &&
      error.status < 500 &&
      !isTransientError(error) &&
      error.code !== 'unauthorized';
    if (!isRejected) throw error;
    await updateReservation({
      ...entry.reservation,
      state: 'cancelled',
      cancellationReason: REASON_BY_ERROR_CODE[error.code] ?? 'no_response',
      refusalMessage: error.code === 'partner_refused' ? error.message : null,
    });
  }
}

async function refreshEntry(entry: ReservationEntry): Promise<void> {
  const { reservation, secret, unacknowledgedQuoteId } = entry;
  if (unacknowledgedQuoteId) return resendBooking(entry, unacknowledgedQuoteId);
  try {
    await updateReservation(await fetchReservation(reservation.id, secret));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await removeEntries(({ id }) => id === reservation.id);
  }
}

function isPastRetention(reservation: Reservation): boolean {
  const ageMs = Date.now() - Date.parse(reservation.to);
  return (
    !isReservationUpcoming(reservation) &&
    ageMs > VISITOR_RESERVATION_RETENTION_MS
  );
}

/** Stores the account's list, then refreshes each upcoming entry that it lacks. */
export async function synchronizeReservations(): Promise<void> {
  const userId = getSignedInUserId();
  const reservations = userId ? await fetchReservations() : [];
  if (userId !== getSignedInUserId()) return;

  const listedIds = new Set(reservations.map(({ id }) => id));
  const staleEntries = listEntries().filter(
    ({ reservation, secret }) =>
      (secret ?? userId) !== null &&
      isReservationUpcoming(reservation) &&
      !listedIds.has(reservation.id) &&
      !idsInFlight.has(reservation.id)
  );
  await Promise.all([
    saveAccountReservations(reservations),
    removeEntries(
      reservation =>
        isPastRetention(reservation) && !listedIds.has(reservation.id)
    ),
    ...staleEntries.map(refreshEntry),
  ]);
}

export async function cancelReservation({
  reservation: { id },
  secret,
}: ReservationEntry): Promise<void> {
  try {
    await updateReservation(await deleteReservation(id, secret));
  } catch (error) {
    // Only the response may have been lost, or the stored copy may be stale.
    const reservation = await fetchReservation(id, secret).catch(() => null);
    if (reservation) await updateReservation(reservation);
    if (reservation?.state !== 'cancelled') throw error;
  }
}
