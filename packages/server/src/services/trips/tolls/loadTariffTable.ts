import type { Pool } from 'pg';
import type { Tariff, TariffTable } from './types';

interface TariffRow extends Tariff {
  entryNodeId: number;
  exitNodeId: number;
}

// A booth can belong to several stations. The newest tariff wins, then the
// station that bears the booth's own name.
const SELECT_TARIFFS_SQL = `
  with passed as materialized (
    select node_id, id, matches_osm_name,
      coalesce(nullif(osm_name, ''), name) as name
    from toll_booths join toll_stations on id = station_id
    where node_id = any($1)
  )
  select distinct on (entry.node_id, exit.node_id)
    entry.node_id as "entryNodeId", exit.node_id as "exitNodeId",
    case when entry.id = exit.id then entry.name
      else entry.name || ' → ' || exit.name end as name,
    tariff.prices_cents as "pricesCents", tariff.valid_from as "validFrom"
  from passed entry
  join passed exit on (entry.node_id = exit.node_id) = (entry.id = exit.id)
  cross join lateral (
    select prices_cents, valid_from from toll_tariffs
    where entry_station_id = entry.id and exit_station_id = exit.id
      and valid_from <= $2
    order by valid_from desc limit 1
  ) tariff
  order by entry.node_id, exit.node_id, tariff.valid_from desc,
    entry.matches_osm_name desc, exit.matches_osm_name desc,
    tariff.prices_cents`;

/** Loads the tariffs in force on `date` among the booths `nodeIds`. */
export async function loadTariffTable(
  pool: Pool,
  nodeIds: number[],
  date: string
): Promise<TariffTable> {
  const { rows } = await pool.query<TariffRow>({
    name: 'select_toll_tariffs',
    text: SELECT_TARIFFS_SQL,
    values: [nodeIds, date],
  });
  const findTariff = (entryNodeId: number, exitNodeId: number) =>
    rows.find(
      row => row.entryNodeId === entryNodeId && row.exitNodeId === exitNodeId
    );

  /** A newer pair with this booth means that it has joined a closed system. */
  function findBarrier(nodeId: number): Tariff | undefined {
    const barrier = findTariff(nodeId, nodeId);
    const isSuperseded =
      barrier &&
      rows.some(
        row =>
          [row.entryNodeId, row.exitNodeId].includes(nodeId) &&
          row.validFrom > barrier.validFrom
      );
    return isSuperseded ? undefined : barrier;
  }

  return {
    findBarrier: booth => findBarrier(booth.nodeId),
    findPair: (entry, exit) => findTariff(entry.nodeId, exit.nodeId),
  };
}
