import {
  FUEL_PRICE_MAX_AGE_MS,
  MAX_SEARCH_RADIUS_M,
  type Coordinates,
  type FuelGrade,
} from '@voiela/shared';
import type { ServerContext } from '../../context';

const MAX_STATION_COUNT = 20;
const RADII_M = [10_000, 25_000, MAX_SEARCH_RADIUS_M];

interface StationPrice {
  price: number;
  distanceM: number;
}

export interface MeanFuelPrice {
  priceMilliEuro: number;
  stationCount: number;
}

/** Returns the nearest prices of `grade` that are at most 7 days old. */
async function listNearestPrices(
  { pool, getCurrentTime }: ServerContext,
  grade: FuelGrade,
  point: Coordinates
): Promise<StationPrice[]> {
  const cutoff = new Date(getCurrentTime().getTime() - FUEL_PRICE_MAX_AGE_MS);
  const { rows } = await pool.query<StationPrice>({
    name: 'list_nearest_fuel_prices',
    text: `
      select price, chord_to_distance_m(chord) as "distanceM"
      from (
        select
          (offers -> $1::text)::integer as price,
          position <-> (select to_sphere_point($2, $3)) as chord
        from places
        where kind = 'fuel' and not is_duplicate
          and position <@ (select cube_enlarge(to_sphere_point($2, $3), $4, 3))
          and (
            select (fuel_price ->> 'updatedAt')::timestamptz >= $5
            from json_array_elements(details -> 'fuelPrices') as fuel_price
            where fuel_price ->> 'grade' = $1
          )
        order by chord
        limit ${MAX_STATION_COUNT}
      ) as station`,
    values: [grade, point.lat, point.lng, MAX_SEARCH_RADIUS_M, cutoff],
  });
  return rows;
}

/** Averages the recent prices in the smallest of RADII_M that has any. */
export async function getMeanFuelPrice(
  context: ServerContext,
  grade: FuelGrade,
  point: Coordinates
): Promise<MeanFuelPrice | null> {
  const nearestStations = await listNearestPrices(context, grade, point);
  for (const radiusM of RADII_M) {
    const stations = nearestStations.filter(
      ({ distanceM }) => distanceM <= radiusM
    );
    if (stations.length === 0) continue;
    const priceSum = stations.reduce((sum, { price }) => sum + price, 0);
    return {
      priceMilliEuro: Math.round(priceSum / stations.length),
      stationCount: stations.length,
    };
  }
  return null;
}
