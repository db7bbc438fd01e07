import { DAY_MS, HOUR_MS } from '../core';
import type { TariffStep } from '../places';

function findCheapestPriceCents(
  steps: TariffStep[],
  durationMs: number
): number {
  const prices = steps
    .filter(step => step.maxHours * HOUR_MS >= durationMs)
    .map(step => step.priceCents);
  return Math.min(...prices);
}

/** Returns the price of the cheapest covering step, restarting every 24 hours. */
export function computeStayPriceCents(
  steps: TariffStep[],
  durationMs: number
): number {
  const dayPriceCents = findCheapestPriceCents(steps, DAY_MS);
  if (dayPriceCents === Infinity) {
    throw new RangeError('steps has no 24-hour price.');
  }
  const earlierDayCount = Math.max(0, Math.ceil(durationMs / DAY_MS) - 1);
  return (
    earlierDayCount * dayPriceCents +
    findCheapestPriceCents(steps, durationMs - earlierDayCount * DAY_MS)
  );
}
