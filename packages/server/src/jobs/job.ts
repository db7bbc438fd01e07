import type { Config } from '../config/config';
import type { ServerContext } from '../context';

/** Each group has its own workers, so a slow mail server or feed delays no other job. */
export const JOB_GROUPS = ['default', 'mail', 'feeds'] as const;
export type JobGroup = (typeof JOB_GROUPS)[number];

/** A unit of background work. It may run again, so it must be idempotent. */
export interface Job {
  name: string;
  group?: JobGroup;
  /** A cron expression in UTC. One server process runs each occurrence. */
  schedule?: string;
  /** While false, queued jobs of this name wait and none is scheduled. */
  isEnabled?: (config: Config) => boolean;
  /** Receives the payload given to enqueueJob. Throwing schedules a retry. */
  run: (context: ServerContext, payload: never) => Promise<unknown>;
}
