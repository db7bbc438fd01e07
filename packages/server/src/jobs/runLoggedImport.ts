import type { ServerContext } from '../context';
import type { Counts, Reporter } from '../services/imports/reporter';

/** Runs a scheduled import, and logs its counts. */
export async function runLoggedImport(
  { logger }: ServerContext,
  jobName: string,
  runImport: (reporter: Reporter) => Promise<Counts>
): Promise<void> {
  let rejectedCount = 0;
  const counts = await runImport({
    rejectRow: () => (rejectedCount += 1),
    reportProgress: () => {},
  });
  logger.info({ job: jobName, counts, rejectedCount }, 'feed refreshed');
}
