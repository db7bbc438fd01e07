import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { Tariff, TariffTable } from './types';

interface TariffRow extends Tariff {
  entryNodeId: number;
  exitNodeId: number;
}

// A booth can belong to several stations. The newest tariff wins, then the
// station that bears the booth's own name.
async function selectTariffs(
  db: Database,
  nodeIds: number[],
  date: string
): Promise<TariffRow[]> {
  if (nodeIds.length === 0) return [];
  const { rows } = await sql<TariffRow>`
    with passed as materialized (
      select node_id, id, matches_osm_name,
        coalesce(nullif(osm_name, ''), name) as name
      from toll_booths join toll_stations on id = station_id
      where node_id = any(${nodeIds})
    )
    select distinct on (entry.node_id, exit.node_id)
      entry.node_id as entry_node_id, exit.node_id as exit_node_id,
      case when entry.id = exit.id then entry.name
        else entry.name || ' → ' || exit.name end as name,
      tariff.prices_cents, tariff.valid_from
    from passed entry
    join passed exit on (entry.node_id = exit.node_id) = (entry.id = exit.id)
    cross join lateral (
      select prices_cents, valid_from from toll_tariffs
      where entry_station_id = entry.id and exit_station_id = exit.id
        and valid_from <= ${date}
      order by valid_from desc limit 1
    ) tariff
    order by entry.node_id, exit.node_id, tariff.valid_from desc,
      entry.matches_osm_name desc, exit.matches_osm_name desc,
      tariff.prices_cents`.execute(db);
  return rows;
}

/** Loads the tariffs in force on `date` among the booths `nodeIds`. */
export async function loadTariffTable(
  db: Database,
  nodeIds: number[],
  date: string
): Promise<TariffTable> {
  const rows = await selectTariffs(db, nodeIds, date);
  const findTariff = (entryNodeId: number, exitNodeId: number) =>
    rows.find(
      row => row.entryNodeId === entryNodeId && row.exitNodeId === exitNodeId
    );
  return {
    findBarrier: ({ nodeId }) => findTariff(nodeId, nodeId),
    findPair: (entry, exit) => findTariff(entry.nodeId, exit.nodeId),
  };
}
