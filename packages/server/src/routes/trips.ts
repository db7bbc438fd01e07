import {
  parseInput,
  tripPlanRequestSchema,
  tripStopsRequestSchema,
} from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createConcurrencyLimiter } from '../middleware/concurrencyLimiting';
import { findTripStops } from '../services/trips/findTripStops';
import { planTrip } from '../services/trips/planTrip';

export function createTripsRouter(context: ServerContext): Router {
  const router = Router();
  // Valhalla shares Node's four pool threads with password hashing and file I/O.
  const planLimiter = createConcurrencyLimiter({
    name: 'trip_plans',
    maxRunning: 1,
  });
  const stopsLimiter = createConcurrencyLimiter({
    name: 'trip_stops',
    maxRunning: Math.ceil(context.config.DATABASE_POOL_SIZE / 10),
  });

  router.post('/trips/plan', async (request, response) => {
    const input = parseInput(tripPlanRequestSchema, request.body);
    response.json(
      await planLimiter.runTask(request, () => planTrip(context, input))
    );
  });

  router.post('/trips/stops', async (request, response) => {
    const input = parseInput(tripStopsRequestSchema, request.body);
    response.json(
      await stopsLimiter.runTask(request, () => findTripStops(context, input))
    );
  });

  return router;
}
