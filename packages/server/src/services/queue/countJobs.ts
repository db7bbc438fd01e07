import { sql } from 'kysely';
import type { Database } from '../../db/database';

interface JobCount {
  task: string;
  state: 'running' | 'failed' | 'retrying' | 'scheduled' | 'waiting';
  jobCount: number;
}

export async function countJobs(db: Database): Promise<JobCount[]> {
  const { rows } = await sql<JobCount>`
    select task_identifier as task, count(*) as job_count,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when attempts > 0 then 'retrying'
        when run_at > now() then 'scheduled'
        else 'waiting'
      end as state
    from graphile_worker.jobs
    group by task, state`.execute(db);
  return rows;
}
