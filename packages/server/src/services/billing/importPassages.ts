import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
  type CopyRow,
} from '../../db/bulkTransaction';
import { countAffectedRows } from '../../db/countAffectedRows';
import type { Database } from '../../db/database';
import { groupIntoBatches } from '../imports/groupIntoBatches';
import { readCsv } from '../imports/readCsv';
import type { Counts, Reporter } from '../imports/reporter';
import { buildBillingMonthSql, lockOpenMonths } from './billingMonths';
import { holdPassagesOfLostTags } from './heldPassages';
import { parsePassageRow, PASSAGE_COLUMNS } from './parsePassageRow';

// The batch size, not the file size, sets the peak memory.
const BATCH_ROW_COUNT = 2500;

// A lateral lookup uses the index, where a plain join may hash a table per batch.
const STAGED_TAG_JOIN = sql`
  lateral (select id from tags where number = staged.tag_number limit 1) tags on true`;

// Runs after the insert, so it also compares a row with the file's earlier rows.
const CONFLICT_QUERY = sql<{ line: number; reason: string }>`
  select line, case
    when tags.id is null then format('tag_number "%s" is unknown', tag_number)
    else format('passage_id "%s" is already recorded with different values', staged.id)
  end as reason
  from staged_passages staged
  left join ${STAGED_TAG_JOIN}
  left join lateral (
    select * from charges where id = staged.id and kind = 'toll' limit 1
  ) stored on true
  where tags.id is null
    or (stored.tag_id, stored.occurred_at, stored.entry_station,
      stored.exit_station, stored.vehicle_class, stored.amount_cents)
    <> (tags.id, staged.occurred_at, staged.entry_station,
      staged.exit_station, staged.vehicle_class, staged.amount_cents)
  order by line`;

/** Inserts the new staged passages, empties the table and returns their count. */
async function insertStagedPassages(
  db: Database,
  stagedCount: number,
  firstOpenMonth: string,
  reporter: Reporter
): Promise<number> {
  const insertedCount = await countAffectedRows(
    db,
    sql`
      insert into charges (id, kind, tag_id, occurred_at, entry_station,
        exit_station, vehicle_class, amount_cents, billing_month)
      select staged.id, 'toll', tags.id, occurred_at, entry_station,
        exit_station, staged.vehicle_class, amount_cents,
        ${buildBillingMonthSql(sql`occurred_at`, firstOpenMonth)}
      from staged_passages staged join ${STAGED_TAG_JOIN}
      order by line
      on conflict do nothing`
  );
  if (insertedCount < stagedCount) {
    // Not rejectStagedRows: a temp table per batch would exhaust the lock table.
    const { rows } = await CONFLICT_QUERY.execute(db);
    for (const { line, reason } of rows) reporter.rejectRow(line, reason);
  }
  await sql`truncate staged_passages`.execute(db);
  return insertedCount;
}

/** Parses each batch while PostgreSQL inserts the previous one. */
async function insertPassages(
  { db, copyRows }: BulkTransaction,
  rows: AsyncIterable<CopyRow>,
  firstOpenMonth: string,
  reporter: Reporter
): Promise<number> {
  let addedCount = 0;
  const batches = groupIntoBatches(rows, BATCH_ROW_COUNT);
  let batch = await batches.next();
  while (!batch.done) {
    const stagedCount = await copyRows('staged_passages', batch.value);
    const [insertedCount, nextBatch] = await Promise.all([
      insertStagedPassages(db, stagedCount, firstOpenMonth, reporter),
      batches.next(),
    ]);
    addedCount += insertedCount;
    batch = nextBatch;
  }
  return addedCount;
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
    const addedCount = await insertPassages(
      transaction,
      rows,
      firstOpenMonth,
      reporter
    );

    await sql`analyze charges (tag_id, occurred_at, billing_month, status, kind)`.execute(
      db
    );
    return {
      'passages added': addedCount,
      'passages held': await holdPassagesOfLostTags(db, firstOpenMonth),
    };
  });
}
