import type { RawBuilder } from 'kysely';
import type { Database } from './database';

/** Executes an INSERT, UPDATE or DELETE and returns its row count. */
export async function countAffectedRows(
  db: Database,
  statement: RawBuilder<unknown>
): Promise<number> {
  const { numAffectedRows } = await statement.execute(db);
  return Number(numAffectedRows ?? 0);
}
