import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
} from '../../../db/bulkTransaction';
import { countAffectedRows } from '../../../db/countAffectedRows';
import { InputError } from '../../imports/errors';
import type { Counts, Reporter } from '../../imports/reporter';
import { findTariffFiles } from './findTariffFiles';
import { readOpenTollData } from './readOpenTollData';
import { readOperatorTariffs } from './readOperatorTariffs';
import { TariffSet, type TariffRow } from './readTariffFile';
import { listStations, saveStations, type Station } from './stations';

/** Returns the number of tariffs added or changed. */
async function saveTariffs(
  { db, copyRows }: BulkTransaction,
  rows: TariffRow[],
  validFrom: string
): Promise<number> {
  await sql`
    create temp table staged_tariffs (like toll_tariffs)
      on commit drop`.execute(db);
  await copyRows(
    'staged_tariffs',
    rows.map(({ entryStationId, exitStationId, pricesCents }) => [
      entryStationId,
      exitStationId,
      validFrom,
      `{${pricesCents.map(String).join()}}`,
    ])
  );
  const changedCount = await countAffectedRows(
    db,
    sql`
      insert into toll_tariffs select * from staged_tariffs
      on conflict (entry_station_id, exit_station_id, valid_from) do update
        set prices_cents = excluded.prices_cents
        where toll_tariffs.prices_cents is distinct from excluded.prices_cents`
  );
  await sql`analyze toll_stations, toll_booths, toll_tariffs`.execute(db);
  return changedCount;
}

/** Adds one set of tariffs beside those already loaded, in one transaction. */
export async function importTolls(
  { pool }: ServerContext,
  source: string,
  validFrom: string,
  reporter: Reporter
): Promise<Counts> {
  const files = await findTariffFiles(source);
  return runBulkTransaction(pool, 'import tolls', async transaction => {
    const storedStations = await listStations(transaction.db);
    const tariffs = new TariffSet();
    let stations: Station[] = [];
    if (files.layout === 'openTollData') {
      stations = await readOpenTollData(
        files,
        storedStations,
        tariffs,
        reporter
      );
    } else {
      for (const filePath of files.paths) {
        await readOperatorTariffs(filePath, storedStations, tariffs, reporter);
      }
    }

    const rows = tariffs.listRows();
    if (rows.length === 0) throw new InputError('No row has a usable tariff.');
    await saveStations(transaction, stations);
    return {
      stations: stations.length,
      tariffs: rows.length,
      'added or changed': await saveTariffs(transaction, rows, validFrom),
    };
  });
}
