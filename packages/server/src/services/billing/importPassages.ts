import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
  type CopyRow,
} from '../../db/bulkTransaction';
import { countAffectedRows } from '../../db/countAffectedRows';
import { readCsv } from '../imports/readCsv';
import { rejectStagedRows } from '../imports/rejectStagedRows';
import type { Counts, Reporter } from '../imports/reporter';
import { buildBillingMonthSql, lockOpenMonths } from './billingMonths';
import { holdPassagesOfLostTags } from './heldPassages';
import { parsePassageRow, PASSAGE_COLUMNS } from './parsePassageRow';

const BATCH_ROW_COUNT = 20_000;

// Runs after the insert, so it also compares a row with the file's earlier rows.
const CONFLICT_QUERY = sql`
  select line, case
    when tags.id is null then format('tag_number "%s" is unknown', tag_number)
    else format('passage_id "%s" is already recorded with different values', staged.id)
  end as reason
  from staged_passages staged
  left join tags on tags.number = staged.tag_number
  left join charges stored on stored.id = staged.id and stored.kind = 'toll'
  where tags.id is null
    or (stored.tag_id, stored.occurred_at, stored.entry_station,
      stored.exit_station, stored.vehicle_class, stored.amount_cents)
    <> (tags.id, staged.occurred_at, staged.entry_station,
      staged.exit_station, staged.vehicle_class, staged.amount_cents)`;

async function* groupIntoBatches(
  rows: AsyncIterable<CopyRow>
): AsyncGenerator<CopyRow[]> {
  let batch: CopyRow[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_ROW_COUNT) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Inserts the batch's new passages and returns their count. */
async function insertBatch(
  { db, copyRows }: BulkTransaction,
  batch: CopyRow[],
  firstOpenMonth: string,
  reporter: Reporter
): Promise<number> {
  await sql`truncate staged_passages`.execute(db);
  await copyRows('staged_passages', batch);
  const insertedCount = await countAffectedRows(
    db,
    sql`
      insert into charges (id, kind, tag_id, occurred_at, entry_station,
        exit_station, vehicle_class, amount_cents, billing_month)
      select staged.id, 'toll', tags.id, occurred_at, entry_station,
        exit_station, staged.vehicle_class, amount_cents,
        ${buildBillingMonthSql(sql`occurred_at`, firstOpenMonth)}
      from staged_passages staged join tags on tags.number = staged.tag_number
      order by line
      on conflict do nothing`
  );
  if (insertedCount < batch.length) {
    await rejectStagedRows(db, 'staged_passages', CONFLICT_QUERY, reporter);
  }
  return insertedCount;
}

/** Imports one row per passage, in one transaction. A stored passage never changes. */
export function importPassages(
  { pool, getCurrentTime }: ServerContext,
  source: string,
  reporter: Reporter
): Promise<Counts> {
  return runBulkTransaction(pool, 'import passages', async transaction => {
    const { db } = transaction;
    const firstOpenMonth = await lockOpenMonths(db);
    await sql`
      set local jit = off;
      set local work_mem = '64MB';
      create temp table staged_passages (
        line integer, id text collate "C", tag_number text,
        occurred_at timestamptz, entry_station text, exit_station text,
        vehicle_class smallint, amount_cents integer
      ) on commit drop`.execute(db);

    const currentTime = getCurrentTime();
    const rows = readCsv(source, reporter, {
      requiredColumns: PASSAGE_COLUMNS,
      parseRow: row => parsePassageRow(row, currentTime),
    });
    // The stream parses the next batch while PostgreSQL inserts this one.
    const batches: AsyncIterable<CopyRow[]> = Readable.from(
      groupIntoBatches(rows),
      { highWaterMark: 1 }
    );
    let addedCount = 0;
    for await (const batch of batches) {
      addedCount += await insertBatch(
        transaction,
        batch,
        firstOpenMonth,
        reporter
      );
    }

    await sql`analyze charges (tag_id, occurred_at, billing_month, status, kind)`.execute(
      db
    );
    return {
      'passages added': addedCount,
      'passages held': await holdPassagesOfLostTags(db, firstOpenMonth),
    };
  });
}
