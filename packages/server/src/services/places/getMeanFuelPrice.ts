import {
  FUEL_PRICE_MAX_AGE_MS,
  MAX_SEARCH_RADIUS_M,
  type Coordinates,
  type FuelGrade,
} from '@voiela/shared';
import type { ServerContext } from '../../context';

const MAX_STATION_COUNT = 20;

export interface MeanFuelPrice {
  priceMilliEuro: number;
  stationCount: number;
}

/**
 * Averages `grade` over the 20 stations nearest to `point` whose price is at
 * most 7 days old. Returns null if `radiusM` holds none.
 */
export async function getMeanFuelPrice(
  { pool, getCurrentTime }: ServerContext,
  grade: FuelGrade,
  point: Coordinates,
  radiusM = MAX_SEARCH_RADIUS_M
): Promise<MeanFuelPrice | null> {
  const { rows } = await pool.query<MeanFuelPrice>({
    name: 'get_mean_fuel_price',
    text: `
      select avg(price)::integer as "priceMilliEuro", count(*) as "stationCount"
      from (
        select (offers -> $1::text)::integer as price,
          position <-> (select to_sphere_point($2, $3)) as chord
        from places
        where kind = 'fuel' and not is_duplicate
          and position <@ (select cube_enlarge(to_sphere_point($2, $3), $4, 3))
          and (
            select (fuel_price ->> 'updatedAt')::timestamptz >= $5
            from json_array_elements(details -> 'fuelPrices') as fuel_price
            where fuel_price ->> 'grade' = $1
          )
        order by chord limit ${MAX_STATION_COUNT}
      ) as station
      where chord_to_distance_m(chord) <= $4
      having count(*) > 0`,
    values: [
      grade,
      point.lat,
      point.lng,
      radiusM,
      new Date(getCurrentTime().getTime() - FUEL_PRICE_MAX_AGE_MS),
    ],
  });
  return rows[0] ?? null;
}
