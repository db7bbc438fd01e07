import { getParisDateRange, toParisDate } from '@voiela/shared';
import { InputError } from '../imports/errors';

interface Deactivation {
  deactivatedAt: Date;
  /** True if `lastDay` moved the time earlier. */
  isBackdated: boolean;
}

/** Takes `storedTime`, else `now`, or the end of `lastDay` in Paris if that is earlier. */
export function resolveDeactivation(
  storedTime: Date | null,
  lastDay: string | undefined,
  now: Date
): Deactivation {
  const time = storedTime ?? now;
  if (!lastDay) return { deactivatedAt: time, isBackdated: false };
  if (lastDay > toParisDate(now)) {
    throw new InputError(`--last-day ${lastDay} is in the future.`);
  }
  const { end } = getParisDateRange(lastDay, lastDay);
  const isBackdated = end < time;
  return { deactivatedAt: isBackdated ? end : time, isBackdated };
}
