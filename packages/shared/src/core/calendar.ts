// Time-zone-free arithmetic on dates (YYYY-MM-DD) and months (YYYY-MM).

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MONTH_PATTERN = /^(19|20)\d{2}-(0[1-9]|1[0-2])$/;
const DATE_PATTERN = /^(19|20)\d{2}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** True for a YYYY-MM month from 1900 to 2099. */
export function isValidMonth(month: string): boolean {
  return MONTH_PATTERN.test(month);
}

/** True for an existing YYYY-MM-DD date from 1900 to 2099. */
export function isValidDate(date: string): boolean {
  if (!DATE_PATTERN.test(date)) return false;
  return date.slice(8) <= '28' || date <= getLastDate(date.slice(0, 7));
}

export function addDays(date: string, dayCount: number): string {
  const timestamp = Date.parse(date) + dayCount * DAY_MS;
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(getFirstDate(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

export function getLastDate(month: string): string {
  return addDays(getFirstDate(addMonths(month, 1)), -1);
}
