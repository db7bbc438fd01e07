import { sql } from 'kysely';
import type { BulkTransaction, CopyRow } from '../../../db/bulkTransaction';
import { readBatches } from '../../../db/readBatches';
import type { Names } from '../../../db/tables/geocoding';
import type { Reporter } from '../../imports/reporter';
import { mergeNames } from '../names';
import { updateVocabulary } from '../searchIndex';
import { formatTerms, getCellMarker, getSizeMarker } from '../terms';

interface StagedStreet {
  municipalityId: string;
  postcode: string;
  names: Names;
  municipalityNames: Names;
  localityNames: string[];
  /** The packaged town's names, which may translate `municipalityNames`. */
  packagedNames: string[] | null;
  population: number;
  position: [number, number];
  houseNumbersJson: string;
}

// A street's position is its median address, which unlike a mean lies on it.
// The boxes of one building share a house number, and give one entry.
const STAGED_STREETS_QUERY = sql<StagedStreet>`
  select municipality_id, postcode, street_names::json as names,
    municipality_names::json, locality_names::json,
    towns.names as packaged_names,
    coalesce(towns.city_population, address_count) as population,
    array[lats[median_index], lngs[median_index]]::float8[] as position,
    house_numbers::text as house_numbers_json
  from (
    select municipality_id, postcode, street_names, locality_names,
      min(municipality_names) as municipality_names,
      array_agg(lat) as lats, array_agg(lng) as lngs,
      count(*) / 2 + 1 as median_index,
      json_object_agg(house_number, array[lat, lng]) as house_numbers
    from (
      select * from staged_addresses
      where municipality_id in (select municipality_id from changed_municipalities)
      order by municipality_id, postcode, street_names, locality_names, lat, lng
    ) addresses
    group by municipality_id, postcode, street_names, locality_names
  ) grouped
  join changed_municipalities using (municipality_id)
  left join towns on towns.id = municipality_id`;

function toStreetCopyRow(street: StagedStreet): CopyRow {
  const { names, municipalityNames, packagedNames, postcode, population } =
    street;
  const [lat, lng] = street.position;
  const townNames = mergeNames(municipalityNames, [
    ...(packagedNames?.includes(municipalityNames[0]) ? packagedNames : []),
    ...street.localityNames,
  ]);
  const markers = [getSizeMarker(population), getCellMarker({ lat, lng })];
  return [
    street.municipalityId,
    JSON.stringify(names),
    JSON.stringify(townNames),
    postcode,
    population,
    lat,
    lng,
    formatTerms(names, [...townNames, postcode], markers),
    street.houseNumbersJson,
  ];
}

/** Replaces the streets of `changed_municipalities`. Returns their count. */
export async function replaceStreets(
  { db, copyRows }: BulkTransaction,
  reporter: Reporter
): Promise<number> {
  const isChanged = sql`municipality_id in (select municipality_id from changed_municipalities)`;
  await updateVocabulary(
    db,
    sql`delete from streets where ${isChanged} returning terms, -1`
  );
  let streetCount = 0;
  for await (const streets of readBatches(db, STAGED_STREETS_QUERY)) {
    streetCount += await copyRows('streets', streets.map(toStreetCopyRow));
    reporter.reportProgress(streetCount, 'streets written');
  }
  await updateVocabulary(
    db,
    sql`select terms, 1 from streets where ${isChanged}`
  );
  return streetCount;
}
