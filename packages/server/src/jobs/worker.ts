// Runs the jobs of the PostgreSQL queue (graphile-worker), one runner per group.

import { setTimeout } from 'node:timers/promises';
import type { Job as QueuedJob } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createDatabase, createPool } from '../db/database';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  unlockAbandonedJobs,
} from './heartbeats';
import { JOB_GROUPS, type JobGroup } from './job';
import { runJobGroup } from './runJobGroup';
import { listEnabledJobs } from './runnerOptions';

const CONCURRENCY_BY_GROUP = { default: 4, mail: 4, feeds: 2 };
// Each group's runner holds one connection for LISTEN.
const POOL_SIZE = JOB_GROUPS.length + 4;
// A clean-up statement may take longer than a request's.
const QUERY_TIMEOUT_FACTOR = 3;
const RUNNER_RESTART_DELAY_MS = 1000;

interface JobWorker {
  /** Resolves once the jobs in progress have finished. */
  stop: () => Promise<void>;
}

export function startJobWorker(context: ServerContext): JobWorker {
  const { config, logger, getCurrentTime } = context;
  const pool = createPool(config, logger, {
    maxConnections: POOL_SIZE,
    queryTimeoutMs: QUERY_TIMEOUT_FACTOR * config.DATABASE_TIMEOUT_MS,
  });
  const db = createDatabase(pool);
  const runningJobs = new Set<QueuedJob>();
  const stopController = new AbortController();
  const { signal } = stopController;

  async function repeatUntilStopped(
    delayMs: number,
    operation: () => Promise<void>
  ): Promise<void> {
    while (!signal.aborted) {
      await operation().catch((err: unknown) =>
        logger.warn({ err }, 'job queue interrupted')
      );
      // Rejects only on abort, which the loop condition handles.
      await setTimeout(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  async function superviseGroup(group: JobGroup): Promise<void> {
    const jobs = listEnabledJobs(context).filter(
      job => (job.group ?? 'default') === group
    );
    if (jobs.length === 0) return;
    // A feed is imported in one long transaction, on the pool that has no timeout.
    const jobContext = group === 'feeds' ? context : { ...context, pool, db };
    await repeatUntilStopped(RUNNER_RESTART_DELAY_MS, () =>
      runJobGroup(jobContext, {
        jobs,
        concurrency: CONCURRENCY_BY_GROUP[group],
        queuePool: pool,
        runningJobs,
        stopSignal: signal,
      })
    );
  }

  async function maintainJobLocks(): Promise<void> {
    const runnerIds = [...runningJobs].flatMap(job => job.locked_by ?? []);
    const now = getCurrentTime();
    await recordHeartbeats(db, runnerIds, now);
    await unlockAbandonedJobs(db, now);
  }

  const loops = [
    repeatUntilStopped(HEARTBEAT_INTERVAL_MS, maintainJobLocks),
    ...JOB_GROUPS.map(superviseGroup),
  ];
  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
      await pool.end();
    },
  };
}
