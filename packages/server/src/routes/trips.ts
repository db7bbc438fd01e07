import {
  parseInput,
  tripPlanRequestSchema,
  tripStopsRequestSchema,
} from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { findTripStops } from '../services/trips/findTripStops';
import { planTrip } from '../services/trips/planTrip';

export function createTripsRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/trips/plan', async (request, response) => {
    const input = parseInput(tripPlanRequestSchema, request.body);
    response.json(await planTrip(context, input));
  });

  router.post('/trips/stops', async (request, response) => {
    const input = parseInput(tripStopsRequestSchema, request.body);
    response.json(await findTripStops(context, input));
  });

  return router;
}
