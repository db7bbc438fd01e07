import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { readBatches } from '../../db/readBatches';
import type { Reporter } from './reporter';

/**
 * Reports the `(line, reason)` rows of `conflictQuery`, and deletes those lines
 * from `stagingTable`. A cursor keeps memory constant. `db` is a transaction.
 */
export async function rejectStagedRows(
  db: Database,
  stagingTable: string,
  conflictQuery: RawBuilder<unknown>,
  reporter: Reporter
): Promise<void> {
  await sql`create temp table rejected_rows (line integer, reason text)`.execute(
    db
  );
  await sql`insert into rejected_rows ${conflictQuery}`.execute(db);
  await sql`
    analyze rejected_rows;
    delete from ${sql.table(stagingTable)}
      where line in (select line from rejected_rows)`.execute(db);
  const rejectedRows = sql<{ line: number; reason: string }>`
    select line, reason from rejected_rows order by line`;
  for await (const rows of readBatches(db, rejectedRows)) {
    for (const { line, reason } of rows) reporter.rejectRow(line, reason);
  }
  await sql`drop table rejected_rows`.execute(db);
}
