import type { Reporter } from '../services/imports/reporter';
import type { Output } from './cli';

const PROGRESS_INTERVAL_MS = 2000;

/** Prints rejected rows and throttled progress to standard error. */
export function createConsoleReporter(
  output: Output
): Reporter & { getRejectedCount: () => number } {
  let rejectedCount = 0;
  let lastProgressTime = performance.now();
  return {
    getRejectedCount: () => rejectedCount,
    rejectRow(location, reason) {
      rejectedCount += 1;
      const label =
        typeof location === 'number' ? `line ${location}` : location;
      output.printErrorLine(`Rejected ${label}: ${reason}`);
    },
    reportProgress(count, unit) {
      if (performance.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
      lastProgressTime = performance.now();
      output.printErrorLine(`${count.toLocaleString('en')} ${unit}...`);
    },
  };
}
