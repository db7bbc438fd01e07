// The feed has no names. Those of --names are stored, so that a later import
// without the option keeps them.

import { sql } from 'kysely';
import type { BulkTransaction, CopyRow } from '../../../db/bulkTransaction';
import type { Database } from '../../../db/database';
import { InputError } from '../../imports/errors';
import { readJson } from '../../imports/readText';
import { toObject, toText } from '../parsing/looseValues';

const MAX_NAMES_FILE_LENGTH = 16 * 1024 ** 2;

export type StationNames = Map<string, { name: string; brand: string | null }>;

/** Ids start with a postcode, whose leading zero some files drop. */
export function normalizeStationId(id: string | undefined): string {
  return toText(id).replace(/^0+(?=.)/, '');
}

async function* readNameRows(file: string): AsyncGenerator<CopyRow> {
  const content = await readJson(file, MAX_NAMES_FILE_LENGTH);
  if (Array.isArray(content)) {
    throw new InputError(
      'The --names file holds an array; expected an object.'
    );
  }
  for (const [id, value] of Object.entries(toObject(content))) {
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

export async function loadStationNames(db: Database): Promise<StationNames> {
  const rows = await db.selectFrom('fuelStationNames').selectAll().execute();
  return new Map(rows.map(row => [row.stationId, row]));
}
