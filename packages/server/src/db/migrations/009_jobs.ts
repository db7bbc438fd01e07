import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_heartbeats (
      -- The value of graphile_worker.jobs.locked_by.
      runner_id text primary key,
      expires_at timestamptz not null
    );
  `.execute(db);
}
