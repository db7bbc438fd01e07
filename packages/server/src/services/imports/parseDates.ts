// Parsers for dates and times. The day precedes the month, and a time without a
// zone is Paris time.

import {
  fromParisWallClock,
  HOUR_MS,
  isValidDate,
  MINUTE_MS,
  normalizeSearchText,
  SECOND_MS,
} from '@voiela/shared';
import { InputError, RowError } from './errors';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const DAY_FIRST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})(?:er)? ([a-z]+) (\d{4}|\d{2})$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]+) (\d{1,2}) (\d{4})$/;
const UTC_INSTANT_PATTERN =
  /^[\d-]{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?Z$/;
const TIME_SUFFIX_PATTERN =
  /[T\s](\d{1,2})[:h](\d{2})(?::(\d{2})(?:[.,](\d{1,9}))?)?\s?(AM|PM)?\s?(Z|UTC|GMT|[+-]\d{2}(?::?\d{2})?)?$/i;

// Prefixes of the French and English month names.
const MONTH_NAME_PATTERNS = [
  /^jan/,
  /^fe[bv]/,
  /^mar/,
  /^a[pv]r/,
  /^ma[iy]/,
  /^jui?n/,
  /^jui?l/,
  /^a(ug|ou)/,
  /^sep/,
  /^oct/,
  /^nov/,
  /^dec/,
];

function buildDate(year = '', month = '', day = ''): string {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function getMonthNumber(name = ''): string {
  return String(
    MONTH_NAME_PATTERNS.findIndex(pattern => pattern.test(name)) + 1
  );
}

function matchDate(text: string): string | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayFirst = DAY_FIRST_PATTERN.exec(text);
  if (dayFirst) {
    const [, day, month, year] = dayFirst;
    // In a month-first file, days 1 to 12 would be misread: refuse all of it.
    if (Number(month) > 12 && isValidDate(buildDate(year, day, month))) {
      throw new InputError(
        'has the month first. Write dates as DD/MM/YYYY or YYYY-MM-DD.'
      );
    }
    return buildDate(year, month, day);
  }

  const words = normalizeSearchText(text).replace(
    MONTH_NAME_DAY_PATTERN,
    '$2 $1 $3'
  );
  const named = DAY_MONTH_NAME_PATTERN.exec(words);
  return named && buildDate(named[3], getMonthNumber(named[2]), named[1]);
}

function parseDatePart(text: string): string {
  const date = matchDate(text.replace(/,?\s{0,3}$/, ''));
  if (!date) throw new RowError('is not a date (YYYY-MM-DD or DD/MM/YYYY)');
  if (!isValidDate(date))
    throw new RowError('is not an existing date from 1900 to 2099');
  return date;
}

function parseZoneOffsetMs(zone: string): number {
  if (!/^[+-]/.test(zone)) return 0;
  const hours = Number(zone.slice(1, 3));
  const minutes = Number(zone.slice(3).replace(':', ''));
  if (hours > 14 || minutes > 59)
    throw new RowError('has an invalid UTC offset');
  const offsetMs = hours * HOUR_MS + minutes * MINUTE_MS;
  return zone.startsWith('-') ? -offsetMs : offsetMs;
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (!meridiem) return hour;
  if (hour < 1 || hour > 12) throw new RowError('has an invalid 12-hour time');
  return (hour % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

/** Returns YYYY-MM-DD. A trailing time, as spreadsheets add, is ignored. */
export function parseDate(text: string): string {
  return parseDatePart(text.replace(TIME_SUFFIX_PATTERN, ''));
}

export function parseInstant(text: string): Date {
  // A fast path for the form that bulk exports use.
  if (UTC_INSTANT_PATTERN.test(text) && isValidDate(text.slice(0, 10))) {
    return new Date(text);
  }
  const time = TIME_SUFFIX_PATTERN.exec(text);
  if (!time) throw new RowError('is not a date with a time (YYYY-MM-DD HH:MM)');
  const [, hour, minute, second = '0', fraction = '', meridiem, zone] = time;
  if (Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) {
    throw new RowError('has an invalid time of day');
  }
  const wallClockMs =
    Date.parse(parseDatePart(text.slice(0, time.index))) +
    convertTo24Hour(Number(hour), meridiem) * HOUR_MS +
    Number(minute) * MINUTE_MS +
    Number(second) * SECOND_MS +
    Number(fraction.padEnd(3, '0').slice(0, 3));
  return zone
    ? new Date(wallClockMs - parseZoneOffsetMs(zone))
    : fromParisWallClock(wallClockMs);
}
