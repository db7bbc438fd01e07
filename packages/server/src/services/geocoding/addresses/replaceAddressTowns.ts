// Adds a town for each municipality and postcode that no packaged town covers,
// at the median position of its addresses.

import { sql } from 'kysely';
import type { BulkTransaction } from '../../../db/bulkTransaction';
import { readBatches } from '../../../db/readBatches';
import { updateVocabulary } from '../searchIndex';
import { toTownCopyRow, type Town } from '../towns/town';

// The address count estimates the population of a town that no package lists.
// It also ranks a further postcode of a positioned town below the town itself.
const ADDRESS_TOWNS_QUERY = sql<Town>`
  select municipality_id || '-' || postcode as id,
    municipality_id as address_municipality_id,
    left(municipality_id, 2) as country,
    min(municipality_names)::json as names,
    case when packaged.lat is null then coalesce(packaged.aliases, '[]')
      else '[]' end as aliases,
    coalesce(packaged.area, case left(municipality_id, 2)
      when 'FR' then 'France' else 'Belgique' end) as area,
    array_remove(array[postcode], '') as postcodes,
    case when packaged.lat is null then coalesce(packaged.population, count(*))
      else least(count(*), packaged.population / 2) end as population,
    coalesce(packaged.city_population, count(*)) as city_population,
    percentile_disc(0.5) within group (order by staged.lat::float8) as lat,
    percentile_disc(0.5) within group (order by staged.lng::float8) as lng
  from staged_addresses staged
  join changed_municipalities using (municipality_id)
  left join towns packaged on packaged.id = municipality_id
  where packaged.lat is null
    or (postcode <> '' and not packaged.postcodes ? postcode)
  group by municipality_id, postcode, packaged.id`;

/** Returns the count of towns written. */
export async function replaceAddressTowns({
  db,
  copyRows,
}: BulkTransaction): Promise<number> {
  const isChanged = sql`address_municipality_id in (select municipality_id from changed_municipalities)`;
  await sql`delete from towns where ${isChanged}`.execute(db);
  let townCount = 0;
  for await (const towns of readBatches(db, ADDRESS_TOWNS_QUERY)) {
    townCount += await copyRows('towns', towns.map(toTownCopyRow));
  }
  await updateVocabulary(
    db,
    sql`select terms, 0 from towns where ${isChanged}`
  );
  return townCount;
}
