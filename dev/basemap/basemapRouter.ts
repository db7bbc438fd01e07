// Serves the preview map's GeoJSON layers. Each is built on its first request.

import { Router } from 'express';
import { buildBorderLayer, buildLandLayer } from './buildCountryLayers';
import { buildTownLayer } from './buildTownLayer';

const BUILDER_BY_LAYER: Record<string, () => Promise<object>> = {
  land: buildLandLayer,
  borders: buildBorderLayer,
  towns: buildTownLayer,
};

export function createBasemapRouter(): Router {
  const router = Router();
  for (const [name, buildLayer] of Object.entries(BUILDER_BY_LAYER)) {
    let json: Promise<string> | undefined;
    router.get(`/basemap/${name}.geojson`, async (_request, response) => {
      json ??= buildLayer().then(layer => JSON.stringify(layer));
      response.type('json').send(await json);
    });
  }
  return router;
}
