import { parseQuery, placeSearchSchema } from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { getPlaceRecord } from '../services/places/getPlace';
import { searchPlacesAsJson } from '../services/places/searchPlaces';
import { parseIdParameter } from './parseIdParameter';

export function createPlacesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/places', async (request, response) => {
    const query = parseQuery(placeSearchSchema, request.query);
    response.type('json').send(await searchPlacesAsJson(context, query));
  });

  router.get('/places/:id', async (request, response) => {
    const id = parseIdParameter(request.params.id);
    const { place } = await getPlaceRecord(context, id);
    response.json(place);
  });

  return router;
}
