import { EventEmitter, once } from 'node:events';
import { run, type Job as QueuedJob, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import {
  clearCheckoutTimeout,
  startCheckoutTimeout,
} from '../db/checkoutTimeout';
import { waitForDatabase } from '../db/waitForDatabase';
import type { Job } from './job';
import { buildCronItems, createRunnerOptions } from './runnerOptions';

interface JobGroupOptions {
  jobs: Job[];
  concurrency: number;
  queuePool: Pool;
  /** Updated as jobs start and end. */
  runningJobs: Set<QueuedJob>;
  stopSignal: AbortSignal;
}

/**
 * Runs one graphile-worker runner until `stopSignal` or a queue error. A runner
 * does not recover from every such error, so the caller starts a new one.
 */
export async function runJobGroup(
  context: ServerContext,
  { jobs, concurrency, queuePool, runningJobs, stopSignal }: JobGroupOptions
): Promise<void> {
  const runController = new AbortController();
  const runEnd = once(runController.signal, 'abort');
  const endRun = () => runController.abort();

  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', ({ job }) => runningJobs.add(job));
  events.on('job:complete', ({ job }) => runningJobs.delete(job));
  // The LISTEN connection stays checked out, so only its final UNLISTEN is timed.
  events.on('pool:listen:success', ({ client }) =>
    clearCheckoutTimeout(client)
  );
  events.on('pool:listen:release', ({ client }) =>
    startCheckoutTimeout(client, context.config.DATABASE_TIMEOUT_MS)
  );
  events.on('worker:getJob:error', endRun);

  // The runner tries only once to record an outcome. Without this wait, a mail
  // sent during a database outage would be sent again.
  const outageSafeJobs = jobs.map<Job>(job => ({
    ...job,
    run: (...args) =>
      job
        .run(...args)
        .finally(() => waitForDatabase(queuePool, context.logger)),
  }));

  stopSignal.addEventListener('abort', endRun);
  try {
    const runner = await run({
      ...createRunnerOptions(context, outageSafeJobs),
      pgPool: queuePool,
      events,
      concurrency,
      parsedCronItems: buildCronItems(jobs),
    });
    await Promise.race([runner.promise, runEnd]);
    await runner.stop();
  } finally {
    stopSignal.removeEventListener('abort', endRun);
  }
}
