import { geocodeQuerySchema, parseQuery } from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { geocodeText } from '../services/geocoding/search/geocodeText';

export function createGeocodingRouter({ db }: ServerContext): Router {
  return Router().get('/geocode', async (request, response) => {
    const query = parseQuery(geocodeQuerySchema, request.query);
    response.json({ items: await geocodeText(db, query) });
  });
}
