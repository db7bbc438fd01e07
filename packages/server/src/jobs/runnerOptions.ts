// Translates Job definitions into graphile-worker's options.

import {
  Logger,
  parseCronItem,
  type ParsedCronItem,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { JOBS } from '.';
import type { Job } from './job';

function createTask(context: ServerContext, job: Job): Task {
  return async (payload, { job: { id: jobId } }) => {
    try {
      await job.run(context, payload as never);
    } catch (err) {
      context.logger.error({ err, job: job.name, jobId }, 'job failed');
      // The queue stores this message, and the original can quote personal data.
      throw new Error(`See the log lines with jobId ${jobId}.`, { cause: err });
    }
  };
}

export function listEnabledJobs({ config }: ServerContext): Job[] {
  return JOBS.filter(job => job.isEnabled?.(config) ?? true);
}

export function buildCronItems(jobs: Job[]): ParsedCronItem[] {
  return jobs.flatMap(({ name, schedule }) => {
    if (!schedule) return [];
    const options = { jobKey: name, maxAttempts: 3 };
    return parseCronItem({ task: name, match: schedule, options });
  });
}

export function createRunnerOptions(
  context: ServerContext,
  jobs = listEnabledJobs(context)
): RunnerOptions {
  return {
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, createTask(context, job)])
    ),
    noHandleSignals: true,
    // The library's log lines quote error messages, which can hold personal data.
    logger: new Logger(() => () => {}),
    // Without batching, a failure to record a job's outcome is an unhandled
    // rejection. With it, the runner ends and is restarted.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
