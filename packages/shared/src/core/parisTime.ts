// Conversions between instants and Europe/Paris wall-clock time. A wall-clock
// value is a timestamp whose UTC fields equal the local date and time.

import {
  addDays,
  DAY_MS,
  getFirstDate,
  getLastDate,
  HOUR_MS,
} from './calendar';

export const PARIS_TIME_ZONE = 'Europe/Paris';

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

const MAX_CACHED_OFFSETS = 50_000;
const offsetByEpochHour = new Map<number, number>();
const parisHourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: PARIS_TIME_ZONE,
  hour: 'numeric',
  hour12: false,
});

// Cached per hour because Intl formatting dominates bulk imports otherwise.
function getParisOffsetMs(timestamp: number): number {
  const epochHour = Math.floor(timestamp / HOUR_MS);
  const cachedOffset = offsetByEpochHour.get(epochHour);
  if (cachedOffset !== undefined) return cachedOffset;

  const instant = new Date(epochHour * HOUR_MS);
  const parisHour = parseInt(parisHourFormat.format(instant), 10);
  const offset = ((parisHour - instant.getUTCHours() + 24) % 24) * HOUR_MS;
  if (offsetByEpochHour.size >= MAX_CACHED_OFFSETS) offsetByEpochHour.clear();
  offsetByEpochHour.set(epochHour, offset);
  return offset;
}

export function toParisWallClock(instant: Date): Date {
  return new Date(instant.getTime() + getParisOffsetMs(instant.getTime()));
}

/**
 * Converts a wall-clock timestamp to an instant. An ambiguous autumn time
 * resolves to its first occurrence; a skipped spring time moves forward.
 */
export function fromParisWallClock(wallClockMs: number): Date {
  const earlierOffset = getParisOffsetMs(wallClockMs - DAY_MS);
  const laterOffset = getParisOffsetMs(wallClockMs + DAY_MS);
  const matchingOffset = [earlierOffset, laterOffset].find(
    offset => getParisOffsetMs(wallClockMs - offset) === offset
  );
  return new Date(wallClockMs - (matchingOffset ?? earlierOffset));
}

export function toParisDate(instant: Date): string {
  return toParisWallClock(instant).toISOString().slice(0, 10);
}

export function toParisMonth(instant: Date): string {
  return toParisDate(instant).slice(0, 7);
}

/** Returns the instants covered by `firstDate` to `lastDate`, both included. */
export function getParisDateRange(
  firstDate: string,
  lastDate: string
): TimeRange {
  return {
    start: fromParisWallClock(Date.parse(firstDate)),
    end: fromParisWallClock(Date.parse(addDays(lastDate, 1))),
  };
}

export function getParisMonthRange(month: string): TimeRange {
  return getParisDateRange(getFirstDate(month), getLastDate(month));
}
