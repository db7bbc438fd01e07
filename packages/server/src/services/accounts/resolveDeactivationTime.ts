import { getParisDateRange, toParisDate } from '@voiela/shared';
import { InputError } from '../imports/errors';

/** Returns `storedTime`, else `now`, or the end of `lastDay` in Paris if that is earlier. */
export function resolveDeactivationTime(
  storedTime: Date | null,
  lastDay: string | undefined,
  now: Date
): Date {
  const time = storedTime ?? now;
  if (!lastDay) return time;
  if (lastDay > toParisDate(now)) {
    throw new InputError(`--last-day ${lastDay} is in the future.`);
  }
  const { end } = getParisDateRange(lastDay, lastDay);
  return end < time ? end : time;
}
