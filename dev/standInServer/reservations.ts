import { randomUUID } from 'node:crypto';
import {
  ApiError,
  applyReservationClock,
  buildAuthorKey,
  buildPendingReservation,
  computeQuoteExpiry,
  findPeriodErrorCode,
  parseInput,
  quoteRequestSchema,
  RESERVATION_SECRET_HEADER,
  reservationRequestSchema,
  toReservedPlace,
  visitorReservationRequestSchema,
  type Place,
  type Reservation,
  type ReservationQuote,
  type ReservationRequest,
} from '@voiela/shared';
import { Router, type Request, type Response } from 'express';
import type { AuthStandIn } from './auth';

export const STAND_IN_CONFIRMATION = {
  state: 'confirmed',
  accessCode: '482913',
} as const;

export function createReservationsStandIn(
  auth: AuthStandIn,
  getPlace: (placeId: string) => Place
) {
  const router = Router();
  const quotes = new Map<string, ReservationQuote>();
  const reservations: Reservation[] = [];
  const authorKeyById = new Map<string, string>();
  const switches = {
    priceCents: 720,
    refusalMessage: null as string | null,
    isPartnerSilent: false,
    /** A booking or cancellation takes effect, and its connection is dropped. */
    isResponseLost: false,
  };

  function assertPartnerAccepts(): void {
    if (switches.refusalMessage === null) return;
    throw new ApiError('partner_refused', switches.refusalMessage);
  }

  function bookQuote(input: ReservationRequest): Reservation {
    const quote = quotes.get(input.quoteId);
    quotes.delete(input.quoteId);
    if (!quote || Date.parse(quote.expiresAt) <= Date.now()) {
      throw new ApiError('quote_expired', 'quoteId is expired or used.');
    }
    if (quote.priceCents !== switches.priceCents) {
      throw new ApiError('price_changed', 'The price has changed.');
    }
    assertPartnerAccepts();
    return {
      ...buildPendingReservation(quote, input),
      ...(!switches.isPartnerSilent && STAND_IN_CONFIRMATION),
    };
  }

  function listOwnReservations(
    userId: string | null,
    secret?: string
  ): Reservation[] {
    const authorKey = buildAuthorKey(userId, secret, []);
    return reservations.filter(({ id }) => authorKeyById.get(id) === authorKey);
  }

  function getOwnReservation(request: Request<{ id: string }>): Reservation {
    const reservation = listOwnReservations(
      auth.getOptionalUserId(request),
      request.get(RESERVATION_SECRET_HEADER)
    ).find(({ id }) => id === request.params.id);
    if (!reservation) throw new ApiError('not_found', 'Unknown reservation.');
    return reservation;
  }

  function sendMutationResult(
    response: Response,
    reservation: Reservation
  ): void {
    if (switches.isResponseLost) response.destroy();
    else response.json(applyReservationClock(reservation, new Date()));
  }

  router.post('/reservations/quote', (request, response) => {
    const input = parseInput(quoteRequestSchema, request.body);
    const errorCode = findPeriodErrorCode(input, new Date());
    if (errorCode) throw new ApiError(errorCode, 'Invalid period.');
    const place = getPlace(input.placeId);
    if (place.kind !== 'partner_parking') {
      throw new ApiError('not_found', 'placeId is not a partner car park.');
    }
    assertPartnerAccepts();
    const quote = {
      ...input,
      id: randomUUID(),
      place: toReservedPlace(place),
      priceCents: switches.priceCents,
      publicPriceCents: 1200,
      expiresAt: computeQuoteExpiry(input.from, new Date()).toISOString(),
    };
    quotes.set(quote.id, quote);
    response.json(quote);
  });

  router.post('/reservations', (request, response) => {
    const userId = auth.getOptionalUserId(request);
    const input = userId
      ? {
          ...parseInput(reservationRequestSchema, request.body),
          email: auth.requireSubscriber(request).user.email,
        }
      : parseInput(visitorReservationRequestSchema, request.body);
    if (!authorKeyById.has(input.id)) {
      reservations.push(bookQuote(input));
      authorKeyById.set(input.id, buildAuthorKey(userId, input.secret, []));
    }
    const reservation = listOwnReservations(userId, input.secret).find(
      ({ id }) => id === input.id
    );
    if (!reservation)
      throw new ApiError('id_conflict', 'id is already in use.');
    sendMutationResult(response, reservation);
  });

  router.get('/reservations', (request, response) => {
    const items = listOwnReservations(auth.requireSubscriber(request).user.id);
    response.json({
      items: items.map(item => applyReservationClock(item, new Date())),
    });
  });

  router.get('/reservations/:id', (request, response) => {
    response.json(
      applyReservationClock(getOwnReservation(request), new Date())
    );
  });

  router.delete('/reservations/:id', (request, response) => {
    const reservation = getOwnReservation(request);
    if (reservation.state !== 'cancelled') {
      if (!applyReservationClock(reservation, new Date()).isCancellable) {
        throw new ApiError('reservation_started', 'The start has passed.');
      }
      assertPartnerAccepts();
      Object.assign(reservation, {
        state: 'cancelled',
        cancellationReason: 'user',
        accessCode: null,
      });
    }
    sendMutationResult(response, reservation);
  });

  return { router, quotes, reservations, switches };
}
