import { sql } from 'kysely';
import type { Database } from './database';

/** Waits for the exclusive advisory lock `name`, and holds it until `trx` ends. */
export async function acquireLock(trx: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    trx
  );
}
