import { isDeepStrictEqual } from 'node:util';
import {
  isOpenAllDay,
  WEEKDAYS,
  type OpeningHours,
  type OpeningPeriod,
  type OpeningRule,
} from '@voiela/shared';

const TIME_PATTERN = /^([01]?\d|2[0-3]|24(?=.00))[:.h]([0-5]\d)$/;

/** Maps an ISO weekday to its periods. A missing day has unknown hours. */
export type PeriodsByDay = Map<number, OpeningPeriod[]>;

function parseTimeOfDay(text: string): string | null {
  const [, hour, minute] = TIME_PATTERN.exec(text) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : null;
}

/** Returns null for an invalid time. Equal times mean the whole day. */
export function parseOpeningPeriod(
  opensText: string,
  closesText: string
): OpeningPeriod | null {
  const opens = parseTimeOfDay(opensText);
  const closes = parseTimeOfDay(closesText);
  if (!opens || !closes) return null;
  if (opens === closes) return { opens: '00:00', closes: '24:00' };
  const closesAtMidnight = closes === '00:00' || closes === '23:59';
  return { opens, closes: closesAtMidnight ? '24:00' : closes };
}

/** Joins consecutive days with equal periods. Null if no day has a period. */
export function buildOpeningHours(
  periodsByDay: PeriodsByDay
): OpeningHours | null {
  if (WEEKDAYS.every(day => isOpenAllDay(periodsByDay.get(day) ?? []))) {
    return { type: 'always' };
  }
  const rules: OpeningRule[] = [];
  for (const day of WEEKDAYS) {
    const periods = periodsByDay
      .get(day)
      ?.toSorted((first, second) => first.opens.localeCompare(second.opens));
    if (!periods) continue;
    const previousRule = rules.at(-1);
    if (
      previousRule?.lastDay === day - 1 &&
      isDeepStrictEqual(previousRule.periods, periods)
    ) {
      previousRule.lastDay = day;
    } else {
      rules.push({ firstDay: day, lastDay: day, periods });
    }
  }
  return rules.some(rule => rule.periods.length > 0)
    ? { type: 'weekly', rules }
    : null;
}
