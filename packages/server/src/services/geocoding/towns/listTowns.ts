import type { Coordinates } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

export interface TownSummary extends Coordinates {
  /** The INSEE or NIS code. */
  code: string;
  name: string;
  country: 'FR' | 'BE';
  /** The lowest postcode. Empty for most small Belgian towns. */
  postcode: string;
  population: number;
}

/** Lists the packaged municipalities that have a position, largest first. */
export async function listTowns(
  db: Database,
  minPopulation = 0
): Promise<TownSummary[]> {
  const { rows } = await sql<TownSummary>`
    select substr(id, 4) as code, names ->> 0 as name, country,
      coalesce(postcodes ->> 0, '') as postcode, population, lat, lng
    from towns
    where starts_with(id, country) and address_municipality_id is null
      and population = city_population and lat is not null
      and population >= ${minPopulation}
    order by population desc, id`.execute(db);
  return rows;
}
