// Runs the jobs of the PostgreSQL queue (graphile-worker).

import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool } from '../db/database';
import { JOBS } from '.';
import type { Job } from './job';

const JOB_CONCURRENCY = 4;
const QUEUE_POOL_SIZE = 3;

function createTask(context: ServerContext, job: Job): Task {
  return async payload => {
    try {
      await job.run(context, payload as never);
    } catch (err) {
      context.logger.error({ err, job: job.name }, 'job failed');
      throw err;
    }
  };
}

function listEnabledJobs({ config }: ServerContext): Job[] {
  return JOBS.filter(job => job.isEnabled?.(config) ?? true);
}

export function createRunnerOptions(context: ServerContext): RunnerOptions {
  const tasks = listEnabledJobs(context).map(
    job => [job.name, createTask(context, job)] as const
  );
  return {
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    // The library's log lines quote error messages, which can hold personal data.
    logger: new Logger(() => () => {}),
  };
}

export async function startJobWorker(
  context: ServerContext
): Promise<{ stop: () => Promise<void> }> {
  const cronItems = listEnabledJobs(context).flatMap(({ name, schedule }) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: { jobKey: name, maxAttempts: 3 },
          },
        ]
      : []
  );
  // A separate pool, because the queue holds one connection for LISTEN.
  const queuePool = createPool(
    context.config.DATABASE_URL,
    QUEUE_POOL_SIZE,
    context.logger
  );
  const runner = await run({
    ...createRunnerOptions(context),
    pgPool: queuePool,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  return {
    async stop() {
      await runner.stop();
      await queuePool.end();
    },
  };
}
