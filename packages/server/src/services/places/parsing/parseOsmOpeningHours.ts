// Reads the weekly subset of OpenStreetMap's opening_hours syntax, which the
// IRVE schema also uses: "24/7", "Mo-Fr 08:00-12:00,14:00-19:00; Sa,Su off".

import {
  WEEKDAYS,
  type OpeningHours,
  type OpeningPeriod,
} from '@voiela/shared';
import {
  buildOpeningHours,
  parseOpeningPeriod,
  type PeriodsByDay,
} from './buildOpeningHours';
import { cleanText } from './text';

const MAX_TEXT_LENGTH = 400;
const DAY_CODES = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_RANGE = `(?:ph|${DAY}(?:-${DAY})?)`;
const TIME_RANGE = String.raw`\d\d?:\d\d-\d\d?:\d\d`;
// Sticky, so that matching stops at the first unsupported text.
const RULE_PATTERN = new RegExp(
  `([;,]?)(${DAY_RANGE}(?:,${DAY_RANGE})*)?(off|closed|${TIME_RANGE}(?:,${TIME_RANGE})*)`,
  'gy'
);

/** Public holidays ("ph") select no weekday. "fr-mo" wraps around the week. */
function expandDayRange(range: string): number[] {
  const [firstDay = 0, lastDay = firstDay] = range
    .split('-')
    .map(code => DAY_CODES.indexOf(code) + 1);
  return WEEKDAYS.filter(day =>
    firstDay <= lastDay
      ? day >= firstDay && day <= lastDay
      : day >= firstDay || day <= lastDay
  );
}

function parsePeriods(times: string): OpeningPeriod[] | null {
  if (times === 'off' || times === 'closed') return [];
  const periods = times.split(',').map(range => {
    const [opens = '', closes = ''] = range.split('-');
    return parseOpeningPeriod(opens, closes);
  });
  return periods.every(period => period !== null) ? periods : null;
}

function parseRules(rulesText: string): PeriodsByDay | null {
  const periodsByDay: PeriodsByDay = new Map(WEEKDAYS.map(day => [day, []]));
  let parsedLength = 0;
  for (const match of rulesText.matchAll(RULE_PATTERN)) {
    const [rule, separator, days = 'mo-su', times = ''] = match;
    const periods = parsePeriods(times);
    if (!periods) return null;
    // A rule after "," adds to the earlier rules; one after ";" overrides them.
    const isAdditional = separator === ',' && periods.length > 0;
    for (const day of days.split(',').flatMap(expandDayRange)) {
      const earlierPeriods = isAdditional ? (periodsByDay.get(day) ?? []) : [];
      periodsByDay.set(day, [...earlierPeriods, ...periods]);
    }
    parsedLength += rule.length;
  }
  return parsedLength === rulesText.length ? periodsByDay : null;
}

/** Text outside the weekly subset is kept as the publisher wrote it. */
export function parseOsmOpeningHours(value: string): OpeningHours | null {
  const text = cleanText(value, MAX_TEXT_LENGTH);
  if (text === '') return null;
  if (text === '24/7') return { type: 'always' };
  const periodsByDay = parseRules(text.toLowerCase().replace(/ |;$/g, ''));
  return (
    (periodsByDay && buildOpeningHours(periodsByDay)) ?? { type: 'text', text }
  );
}
