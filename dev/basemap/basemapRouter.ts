// Serves the preview map's GeoJSON layers. Each is built on its first request.

import type { ServerContext } from '@voiela/server/src/context';
import { Router } from 'express';
import { buildBorderLayer, buildLandLayer } from './buildCountryLayers';
import { buildTownLayer } from './buildTownLayer';

const BUILDER_BY_LAYER: Record<
  string,
  (context: ServerContext) => Promise<object>
> = {
  land: buildLandLayer,
  borders: buildBorderLayer,
  towns: buildTownLayer,
};

export function createBasemapRouter(context: ServerContext): Router {
  const router = Router();
  for (const [name, buildLayer] of Object.entries(BUILDER_BY_LAYER)) {
    let json: Promise<string> | undefined;
    router.get(`/basemap/${name}.geojson`, async (_request, response) => {
      json ??= buildLayer(context).then(layer => JSON.stringify(layer));
      response.type('json').send(await json);
    });
  }
  return router;
}
