import {
  parseInput,
  quoteRequestSchema,
  RESERVATION_SECRET_HEADER,
  reservationRequestSchema,
  visitorReservationRequestSchema,
} from '@voiela/shared';
import { Router, type Request } from 'express';
import type { ServerContext } from '../context';
import { getOptionalUserId, requireUserId } from '../middleware/authentication';
import { getSender } from '../middleware/rateLimiting';
import { createRateLimiter } from '../services/rateLimits/rateLimiter';
import { cancelReservation } from '../services/reservations/cancelReservation';
import { createReservation } from '../services/reservations/createReservation';
import { createQuote } from '../services/reservations/quotes';
import {
  getReservation,
  listReservations,
  type ReservationKey,
} from '../services/reservations/reservations';
import { parseIdParameter } from './parseIdParameter';

function parseReservationKey(request: Request<{ id: string }>): ReservationKey {
  return {
    userId: getOptionalUserId(request),
    id: parseIdParameter(request.params.id),
    secret: request.get(RESERVATION_SECRET_HEADER),
  };
}

export function createReservationsRouter(context: ServerContext): Router {
  const router = Router();
  const quoteLimiter = createRateLimiter(context, {
    name: 'reservation_quotes',
    maxCount: 60,
    windowSeconds: 60,
  });

  router.post('/reservations/quote', async (request, response) => {
    const { rateLimitKey } = getSender(request);
    const input = parseInput(quoteRequestSchema, request.body);
    await quoteLimiter.consume(rateLimitKey);
    response.json(await createQuote(context, input));
  });

  router.post('/reservations', async (request, response) => {
    const sender = getSender(request);
    const input = sender.userId
      ? parseInput(reservationRequestSchema, request.body)
      : parseInput(visitorReservationRequestSchema, request.body);
    response.json(await createReservation(context, sender, input));
  });

  router.get('/reservations', async (request, response) => {
    response.json({
      items: await listReservations(context, requireUserId(request)),
    });
  });

  router.get('/reservations/:id', async (request, response) => {
    response.json(await getReservation(context, parseReservationKey(request)));
  });

  router.delete('/reservations/:id', async (request, response) => {
    response.json(
      await cancelReservation(context, parseReservationKey(request))
    );
  });

  return router;
}
