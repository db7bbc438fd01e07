import type { ServerContext } from '@voiela/server/src/context';
import type { FeatureCollection, Point } from 'geojson';
import type { NotNull } from 'kysely';

const MIN_POPULATION = 1000;

/** Extracts the map's towns from those that `import towns` has loaded. */
export async function buildTownLayer({
  db,
}: ServerContext): Promise<FeatureCollection<Point>> {
  const towns = await db
    .selectFrom('towns')
    .select(['names', 'population', 'lat', 'lng'])
    .where('population', '>=', MIN_POPULATION)
    .where('lat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
  return {
    type: 'FeatureCollection',
    features: towns.map(({ names: [name], population, lat, lng }) => ({
      type: 'Feature',
      properties: { name, population },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}
