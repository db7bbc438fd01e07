// The demo's roads as the preview's map draws them. The file lives in ROADS_DIR.

import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { OsmWay } from '@voiela/server/src/__tests__/support/roadFiles';
import { requireSetting } from '@voiela/server/src/config/requireSetting';
import type { ServerContext } from '@voiela/server/src/context';
import { Router } from 'express';

function getGeoJsonPath({ config }: ServerContext): string {
  return path.join(requireSetting(config, 'ROADS_DIR'), 'demo-roads.geojson');
}

function formatGeoJson(ways: OsmWay[]): string {
  const features = ways
    .filter(({ tags }) => tags.highway !== 'secondary')
    .map(({ nodes, tags }) => ({
      type: 'Feature',
      properties: { kind: tags.highway === 'motorway' ? 'motorway' : 'road' },
      geometry: {
        type: 'LineString',
        coordinates: nodes.map(({ lat, lng }) =>
          [lng, lat].map(degrees => Number(degrees.toFixed(4)))
        ),
      },
    }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function hasDemoRoads(context: ServerContext): boolean {
  return existsSync(getGeoJsonPath(context));
}

export async function saveRoadsGeoJson(
  context: ServerContext,
  ways: OsmWay[]
): Promise<void> {
  const filePath = getGeoJsonPath(context);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, formatGeoJson(ways));
}

export function createRoadsRouter(context: ServerContext): Router {
  return Router().get('/roads.geojson', async (_request, response) => {
    const geoJson = hasDemoRoads(context)
      ? await readFile(getGeoJsonPath(context))
      : formatGeoJson([]);
    response.type('application/geo+json').send(geoJson);
  });
}
