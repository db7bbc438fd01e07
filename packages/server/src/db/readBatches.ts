import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';

/** Yields the rows of `query` in constant memory. `db` is a transaction. */
export async function* readBatches<Row>(
  db: Database,
  query: RawBuilder<Row>
): AsyncGenerator<Row[]> {
  await sql`declare batch_cursor no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch 1000 from batch_cursor`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batch_cursor`.execute(db);
}
