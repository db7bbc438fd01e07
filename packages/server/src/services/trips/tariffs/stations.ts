// Reads and writes toll stations with their booths.

import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@voiela/shared';
import { sql } from 'kysely';
import type { BulkTransaction } from '../../../db/bulkTransaction';
import type { Database } from '../../../db/database';
import type { TollStationsTable } from '../../../db/tables/trips';

export interface Station extends Omit<TollStationsTable, 'matchesOsmName'> {
  nodeIds: number[];
}

/** Makes "Péage de Saint-Selve" and "ST SELVE" equal. */
export function toStationKey(name: string): string {
  return normalizeSearchText(name)
    .replace(/^peage (de |du |des |d )?/, '')
    .replace(/\bsaint(e?)\b/g, 'st$1')
    .replaceAll(' ', '');
}

export function sharesBooth(
  first: Pick<Station, 'nodeIds'>,
  second: Pick<Station, 'nodeIds'>
): boolean {
  return first.nodeIds.some(nodeId => second.nodeIds.includes(nodeId));
}

export async function listStations(db: Database): Promise<Station[]> {
  const { rows } = await sql<Station>`
    select id, name, osm_name, operator_ref, kind,
      to_json(array_remove(array_agg(node_id), null)) as node_ids
    from toll_stations left join toll_booths on station_id = id
    group by id`.execute(db);
  return rows;
}

/** Sets share a station if its name and a booth match: a name alone may recur. */
export function resolveStationId(
  station: Omit<Station, 'id'>,
  storedStations: Station[]
): string {
  const match = storedStations.find(
    stored =>
      stored.name === station.name &&
      stored.kind === station.kind &&
      (sharesBooth(stored, station) ||
        stored.nodeIds.length + station.nodeIds.length === 0)
  );
  return match?.id ?? randomUUID();
}

export async function saveStations(
  { db, copyRows }: BulkTransaction,
  stations: Station[]
): Promise<void> {
  await sql`
    create temp table staged_stations (like toll_stations, node_ids bigint[])
      on commit drop`.execute(db);
  await copyRows(
    'staged_stations',
    stations.map(station => [
      station.id,
      station.name,
      station.osmName,
      station.operatorRef,
      station.kind,
      toStationKey(station.name) === toStationKey(station.osmName),
      `{${station.nodeIds.join()}}`,
    ])
  );
  await sql`
    insert into toll_stations
      select id, name, osm_name, operator_ref, kind, matches_osm_name
      from staged_stations
    on conflict (id) do update set osm_name = excluded.osm_name,
      operator_ref = excluded.operator_ref,
      matches_osm_name = excluded.matches_osm_name;

    insert into toll_booths select unnest(node_ids), id from staged_stations
    on conflict do nothing`.execute(db);
}
