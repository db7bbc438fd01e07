import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import { runBulkTransaction, type CopyRow } from '../../../db/bulkTransaction';
import type { Database } from '../../../db/database';
import type { CsvRow } from '../../imports/csvRow';
import { InputError, RowError } from '../../imports/errors';
import { parseInstant } from '../../imports/parseDates';
import { readCsv } from '../../imports/readCsv';
import type { Counts, Reporter } from '../../imports/reporter';
import { normalizeChargePointId } from '../charging/chargePoint';
import { isStatusInFuture, saveStatuses } from '../charging/saveStatuses';

const COLUMNS = [
  'id_pdc_itinerance',
  'etat_pdc',
  'occupation_pdc',
  'horodatage',
] as const;

type StatusRow = CsvRow<(typeof COLUMNS)[number]>;

/** Returns null if the row does not tell whether a driver can charge. */
function parseAvailability(row: StatusRow): boolean | null {
  const state = row.getText('etat_pdc').toLowerCase();
  const occupancy = row.getText('occupation_pdc').toLowerCase();
  if (state === 'en_service' && occupancy === 'libre') return true;
  const isUnavailable =
    state === 'hors_service' || /^(occup|r[eé]serv)/.test(occupancy);
  return isUnavailable ? false : null;
}

function parseStatusRow(row: StatusRow, now: Date): CopyRow {
  const id = normalizeChargePointId(row.getText('id_pdc_itinerance'));
  if (!id) throw new RowError('id_pdc_itinerance is not a charge point id');
  const observedAt = row.parse('horodatage', parseInstant);
  if (isStatusInFuture(observedAt, now)) {
    throw new RowError(
      `horodatage ${observedAt.toISOString()} is in the future`
    );
  }
  return [id, parseAvailability(row), observedAt];
}

async function countKnownPoints(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(distinct point_id) from staged_statuses where point_id in (
      select unnest(charge_point_ids) from places where kind = 'ev'
    )`.execute(db);
  return rows[0]?.count ?? 0;
}

/**
 * Imports the dynamic IRVE file. Statuses of unknown points are kept too, so
 * the static file may be imported afterwards.
 */
export function importIrveStatus(
  { pool, getCurrentTime }: ServerContext,
  file: string,
  reporter: Reporter
): Promise<Counts> {
  return runBulkTransaction(pool, 'import ev-status', async transaction => {
    const { db, copyRows } = transaction;
    await sql`
      set local jit = off;
      create temp table staged_statuses (like charge_point_statuses)
        on commit drop`.execute(db);
    const statusCount = await copyRows(
      'staged_statuses',
      readCsv(file, reporter, {
        requiredColumns: COLUMNS,
        refusesTruncatedFile: true,
        parseRow: row => parseStatusRow(row, getCurrentTime()),
      })
    );
    if (statusCount === 0) {
      throw new InputError('The file holds no usable status.');
    }
    await sql`analyze staged_statuses (point_id)`.execute(db);
    return {
      statuses: statusCount,
      'known points': await countKnownPoints(db),
      'points updated': await saveStatuses(db, sql`table staged_statuses`),
    };
  });
}
