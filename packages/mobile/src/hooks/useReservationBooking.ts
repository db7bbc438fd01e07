// The period, its quote and the booking. A quote is replaced only in response to
// a user action, so a price never changes just before a tap.

import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  hasErrorCode,
  HOUR_MS,
  type QuoteRequest,
  type ReservationFormValues,
  type ReservationPeriod,
  type ReservationQuote,
} from '@voiela/shared';
import { useRef, useState } from 'react';
import { fetchQuote } from '../services/reservations';
import { submitReservation } from '../services/reservationSync';
import { hideToast } from '../stores/toastStore';
import { useIsOnline } from './useIsOnline';
import { useReservationEntries } from './useReservations';

const START_STEP_MS = HOUR_MS / 2;
const DEFAULT_DURATION_MS = 3 * HOUR_MS;

interface BookingAttempt {
  quote: ReservationQuote;
  values: ReservationFormValues;
}

export type ReservationBooking = ReturnType<typeof useReservationBooking>;

function buildPeriod(startMs: number, durationMs: number): ReservationPeriod {
  return {
    from: new Date(startMs).toISOString(),
    to: new Date(startMs + durationMs).toISOString(),
  };
}

function buildDefaultPeriod(): ReservationPeriod {
  const startMs = (Math.ceil(Date.now() / START_STEP_MS) + 1) * START_STEP_MS;
  return buildPeriod(startMs, DEFAULT_DURATION_MS);
}

function buildQuoteOptions({ placeId, from, to }: QuoteRequest) {
  return queryOptions({
    queryKey: ['reservationQuote', placeId, from, to],
    queryFn: () => fetchQuote({ placeId, from, to }),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: false,
  });
}

export function useReservationBooking(placeId: string) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { upcomingEntries } = useReservationEntries();
  const [period, setPeriod] = useState(buildDefaultPeriod);
  const quoteQuery = useQuery({
    ...buildQuoteOptions({ placeId, ...period }),
    enabled: isOnline,
  });
  const currentQuote = quoteQuery.isError ? undefined : quoteQuery.data;
  const isInFlightRef = useRef(false);

  /** Renews a stale quote. Resolves to null, without booking, if its price differs. */
  async function bookAtQuotedPrice({
    quote,
    values,
  }: BookingAttempt): Promise<string | null> {
    try {
      return await submitReservation(quote, values);
    } catch (error) {
      if (
        !hasErrorCode(error, 'quote_expired') &&
        !hasErrorCode(error, 'price_changed')
      ) {
        throw error;
      }
    }
    const newQuote = await queryClient.fetchQuery({
      ...buildQuoteOptions(quote),
      staleTime: 0,
    });
    return newQuote.priceCents === quote.priceCents
      ? submitReservation(newQuote, values)
      : null;
  }

  const mutation = useMutation({ mutationFn: bookAtQuotedPrice });
  const isBooking = mutation.isPending || Boolean(mutation.data);

  // The ref keeps a double tap from booking twice.
  function bookQuote(values: ReservationFormValues): void {
    if (!currentQuote || isBooking || isInFlightRef.current) return;
    isInFlightRef.current = true;
    // A cancellation's toast must not appear over the new reservation.
    hideToast();
    mutation.mutate(
      { quote: currentQuote, values },
      { onSettled: () => (isInFlightRef.current = false) }
    );
  }

  function changePeriod(newPeriod: ReservationPeriod): void {
    if (isBooking) return;
    mutation.reset();
    setPeriod(newPeriod);
  }

  function retryQuote(): void {
    mutation.reset();
    void quoteQuery.refetch();
  }

  const durationMs = Date.parse(period.to) - Date.parse(period.from);
  const overlappingEntry = upcomingEntries.find(
    ({ reservation }) =>
      reservation.placeId === placeId &&
      reservation.from < period.to &&
      period.from < reservation.to
  );
  return {
    period,
    setFrom: (from: Date) =>
      changePeriod(buildPeriod(from.getTime(), durationMs)),
    setTo: (to: Date) => changePeriod({ ...period, to: to.toISOString() }),
    isOnline,
    quote: currentQuote,
    quoteError: quoteQuery.error,
    retryQuote,
    /** The price of the last attempt for this period. */
    attemptedPriceCents: mutation.variables?.quote.priceCents,
    overlappingReservationId: isBooking
      ? undefined
      : overlappingEntry?.reservation.id,
    bookQuote,
    isBooking,
    bookingError: quoteQuery.isError ? null : mutation.error,
    reservationId: mutation.data,
  };
}
