import { getParisDateRange, toParisDate } from '@voiela/shared';
import { InputError } from '../imports/errors';

/** Returns the end of `lastDay` in Paris, or `now` if that is earlier or there is no `lastDay`. */
export function resolveDeactivationTime(
  lastDay: string | undefined,
  now: Date
): Date {
  const today = toParisDate(now);
  if (!lastDay || lastDay === today) return now;
  if (lastDay > today) {
    throw new InputError(`--last-day ${lastDay} is in the future.`);
  }
  return getParisDateRange(lastDay, lastDay).end;
}
