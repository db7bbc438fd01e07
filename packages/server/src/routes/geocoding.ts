import { geocodeQuerySchema, parseQuery } from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createConcurrencyLimiter } from '../middleware/concurrencyLimiting';
import { geocodeText } from '../services/geocoding/search/geocodeText';

export function createGeocodingRouter({ config, db }: ServerContext): Router {
  // A search uses two connections, so searches hold at most 40 % of the pool.
  const searchLimiter = createConcurrencyLimiter({
    name: 'geocoding',
    maxRunning: Math.max(1, Math.floor(config.DATABASE_POOL_SIZE / 5)),
  });
  return Router().get('/geocode', async (request, response) => {
    const query = parseQuery(geocodeQuerySchema, request.query);
    const items = await searchLimiter.runTask(request, () =>
      geocodeText(db, query)
    );
    response.json({ items });
  });
}
