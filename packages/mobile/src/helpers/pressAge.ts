// Measures the age of a button press so that no clock change reduces it.

import { DAY_MS, SECOND_MS } from '@voiela/shared';
import { v4 as createUuid } from 'uuid';

// React Native provides this global, but its types do not declare it.
declare const performance: { now: () => number };

/** Automatic time adjustments move the clock back by less than this. */
const MAX_CLOCK_CORRECTION_MS = 5 * SECOND_MS;
const UNKNOWN_AGE_MS = DAY_MS;

let launchId: string | undefined;

export interface PressTime {
  wallClockMs: number;
  /** The server's clock minus the phone's, as last measured. */
  clockOffsetMs: number;
  /** Comparable only within one `launchId`. It may pause while the phone sleeps. */
  monotonicMs: number;
  launchId: string;
}

export function readClocks(clockOffsetMs: number): PressTime {
  launchId ??= createUuid();
  return {
    wallClockMs: Date.now(),
    clockOffsetMs,
    monotonicMs: performance.now(),
    launchId,
  };
}

/**
 * Returns the longest elapsed time of the phone's, the server's and the monotonic
 * clock. An overestimate only asks for a new press; an underestimate could open a
 * barrier for another car.
 */
export function computePressAgeSeconds(
  press: PressTime,
  now: PressTime
): number {
  const wallElapsedMs = now.wallClockMs - press.wallClockMs;
  const serverElapsedMs =
    wallElapsedMs + now.clockOffsetMs - press.clockOffsetMs;
  const monotonicElapsedMs =
    now.launchId === press.launchId ? now.monotonicMs - press.monotonicMs : 0;
  const ageMs =
    wallElapsedMs < -MAX_CLOCK_CORRECTION_MS
      ? UNKNOWN_AGE_MS
      : Math.max(wallElapsedMs, serverElapsedMs, monotonicElapsedMs);
  return Math.ceil(ageMs / SECOND_MS);
}
