// The partner's prices, spaces and bookings.

import { randomInt } from 'node:crypto';
import type {
  BookingResult,
  PartnerBookingRequest,
  PartnerQuoteRequest,
  RefusalResult,
} from '@voiela/server/src/services/reservations/partnerProtocol';
import {
  HOUR_MS,
  type ReservationPeriod,
  type ReservationPrices,
} from '@voiela/shared';
import type { SimulatedCarPark } from './buildCarParks';

const MAX_BILLED_HOURS_PER_DAY = 9;
const SHORT_STAY_SAVING_RATIO = 0.6;

interface Booking {
  /** Absent if the cancellation arrived before the booking. */
  request?: PartnerBookingRequest;
  result: BookingResult;
}

export type QuoteResult =
  RefusalResult | (ReservationPrices & { status: 'quoted' });

export function buildRefusal(code: string, message: string): RefusalResult {
  return { status: 'refused', code, message };
}

/** The car park's best saving applies from 24 hours. */
function computePrices(
  carPark: SimulatedCarPark,
  { from, to }: ReservationPeriod
): ReservationPrices {
  const hours = Math.ceil((Date.parse(to) - Date.parse(from)) / HOUR_MS);
  const billedHours =
    Math.floor(hours / 24) * MAX_BILLED_HOURS_PER_DAY +
    Math.min(hours % 24, MAX_BILLED_HOURS_PER_DAY);
  const publicPriceCents = billedHours * carPark.publicHourlyRateCents;
  const savingPercent =
    carPark.maxSavingPercent * (hours < 24 ? SHORT_STAY_SAVING_RATIO : 1);
  const savingCents = Math.floor((publicPriceCents * savingPercent) / 100);
  return { priceCents: publicPriceCents - savingCents, publicPriceCents };
}

export function createInventory() {
  const bookings = new Map<string, Booking>();

  function countOverlappingBookings({
    carParkId,
    from,
    to,
  }: PartnerQuoteRequest): number {
    return [...bookings.values()].filter(
      ({ request, result }) =>
        result.status === 'confirmed' &&
        request?.carParkId === carParkId &&
        request.from < to &&
        from < request.to
    ).length;
  }

  function quotePeriod(
    carParks: SimulatedCarPark[],
    request: PartnerQuoteRequest
  ): QuoteResult {
    const carPark = carParks.find(({ id }) => id === request.carParkId);
    if (!carPark) {
      return buildRefusal('unknown_car_park', 'Ce parking n’est plus proposé.');
    }
    if (countOverlappingBookings(request) >= carPark.reservableSpaces) {
      return buildRefusal('full', 'Ce parking est complet à ces horaires.');
    }
    return { status: 'quoted', ...computePrices(carPark, request) };
  }

  function decideBooking(
    carParks: SimulatedCarPark[],
    request: PartnerBookingRequest
  ): BookingResult {
    const quote = quotePeriod(carParks, request);
    if (quote.status === 'refused') return quote;
    if (quote.priceCents !== request.priceCents) {
      return buildRefusal('price_changed', 'Le tarif a changé.');
    }
    return {
      status: 'confirmed',
      accessCode: String(randomInt(100_000, 1_000_000)),
      priceCents: quote.priceCents,
    };
  }

  return {
    bookings,
    quotePeriod,
    /** The first decision on an id is final. */
    createBooking(
      carParks: SimulatedCarPark[],
      id: string,
      request: PartnerBookingRequest
    ): BookingResult {
      const booking = bookings.get(id) ?? {
        request,
        result: decideBooking(carParks, request),
      };
      bookings.set(id, booking);
      return booking.result;
    },
    /** Also records an unknown id, so that a late booking holds no space. */
    cancelBooking(id: string): BookingResult {
      const result = { status: 'cancelled' } as const;
      bookings.set(id, { ...bookings.get(id), result });
      return result;
    },
  };
}
