import { sql } from 'kysely';
import type { Database } from '../../db/database';

// The backoff levels off at about six hours, so this retries for three weeks.
const MAX_ATTEMPTS = 100;

interface EnqueueOptions {
  /** Replaces a waiting job that has the same name and key. */
  key?: string;
  runAt?: Date;
  /** A higher number runs later. The default is 0. */
  priority?: number;
}

/**
 * Adds a job. Given a transaction, the job commits with it. `payload` must hold
 * ids only: no token or personal data.
 */
export async function enqueueJob(
  db: Database,
  name: string,
  payload: object,
  { key, runAt, priority = 0 }: EnqueueOptions = {}
): Promise<void> {
  await sql`
    select id from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      job_key => ${key === undefined ? null : `${name}:${key}`},
      run_at => ${runAt ?? null},
      priority => ${priority},
      max_attempts => ${MAX_ATTEMPTS}
    )`.execute(db);
}
