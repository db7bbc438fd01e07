// The feed has no names. Those of --names are stored, so that a later import
// without the option keeps them.

import { sql } from 'kysely';
import type { BulkTransaction, CopyRow } from '../../../db/bulkTransaction';
import type { Database } from '../../../db/database';
import { InputError } from '../../imports/errors';
import { toObject, toText } from '../parsing/looseValues';
import { readJsonEntries } from '../parsing/readJsonItems';
import type { PlaceInput } from '../pipeline/placeInput';

/** Ids start with a postcode, whose leading zero some files drop. */
export function normalizeStationId(id: string | undefined): string {
  return toText(id).replace(/^0+(?=.)/, '');
}

async function* readNameRows(file: string): AsyncGenerator<CopyRow> {
  for await (const [id, value] of readJsonEntries(file)) {
    const brand = toText(toObject(value).brand);
    const name = toText(toObject(value).name) || brand;
    if (name) yield [normalizeStationId(id), name, brand || null];
  }
}

export async function saveStationNames(
  { db, copyRows }: BulkTransaction,
  file: string
): Promise<void> {
  await sql`
    create temp table staged_names (like fuel_station_names) on commit drop`.execute(
    db
  );
  if ((await copyRows('staged_names', readNameRows(file))) === 0) {
    throw new InputError(
      'The --names file holds no name. Expected { "<station id>": { "name", "brand" } }.'
    );
  }
  await sql`
    insert into fuel_station_names as saved
    select distinct on (station_id) * from staged_names order by station_id, name
    on conflict (station_id) do update
      set name = excluded.name, brand = excluded.brand
      where saved is distinct from excluded`.execute(db);
}

/** Sets the name and brand of each of `places` whose station has a saved name. */
export async function applyStationNames(
  db: Database,
  places: PlaceInput[]
): Promise<void> {
  const stationIds = places.map(place => place.sourceRef);
  const rows = await db
    .selectFrom('fuelStationNames')
    .selectAll()
    .where('stationId', '=', sql<string>`any(${stationIds})`)
    .execute();
  const rowByStationId = new Map(rows.map(row => [row.stationId, row]));
  for (const place of places) {
    const row = rowByStationId.get(place.sourceRef);
    if (!row) continue;
    place.name = row.name;
    place.details.brand = row.brand;
  }
}
