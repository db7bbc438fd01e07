/** ISO 8601 numbering: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
type Weekday = (typeof WEEKDAYS)[number];

/** Local HH:MM times. `closes` may be "24:00", or precede `opens` overnight. */
export interface OpeningPeriod {
  opens: string;
  closes: string;
}

/** Consecutive days with the same periods. No period means closed. */
export interface OpeningRule {
  firstDay: Weekday;
  lastDay: Weekday;
  periods: OpeningPeriod[];
}

export type OpeningHours =
  | { type: 'always' }
  /** A day that no rule covers has unknown hours. */
  | { type: 'weekly'; rules: OpeningRule[] }
  /** The publisher's own wording, where it is not a weekly timetable. */
  | { type: 'text'; text: string };

export function isOpenAllDay(periods: OpeningPeriod[]): boolean {
  return periods.some(
    ({ opens, closes }) => opens === '00:00' && closes === '24:00'
  );
}
