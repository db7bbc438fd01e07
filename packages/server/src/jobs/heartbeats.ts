// graphile-worker keeps the jobs of a killed process locked for four hours.
// Heartbeats shorten that to about HEARTBEAT_TTL_MS.

import { MINUTE_MS, SECOND_MS } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
export const HEARTBEAT_TTL_MS = MINUTE_MS;

/**
 * `runnerIds` lists only runners with a job in progress. An idle runner's lock
 * also expires: it holds one if a connection dropped while it fetched a job.
 */
export async function recordHeartbeats(
  db: Database,
  runnerIds: string[],
  now: Date
): Promise<void> {
  const expiresAt = new Date(now.getTime() + HEARTBEAT_TTL_MS);
  for (const runnerId of new Set(runnerIds)) {
    await db
      .insertInto('jobHeartbeats')
      .values({ runnerId, expiresAt })
      .onConflict(conflict =>
        conflict.column('runnerId').doUpdateSet({ expiresAt })
      )
      .execute();
  }
}

/** Unlocks the jobs of each runner that has no heartbeat and no recent lock. */
export async function unlockAbandonedJobs(
  db: Database,
  now: Date
): Promise<void> {
  await db.deleteFrom('jobHeartbeats').where('expiresAt', '<', now).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
      and locked_by not in (select runner_id from job_heartbeats)
    group by locked_by
    having max(locked_at) < ${new Date(now.getTime() - HEARTBEAT_TTL_MS)}
  `.execute(db);
}
