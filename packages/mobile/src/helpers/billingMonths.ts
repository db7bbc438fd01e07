import { addMonths, HISTORY_MONTH_COUNT, toParisMonth } from '@voiela/shared';
import type { Formatters } from './formatters';

export function getCurrentMonth(): string {
  return toParisMonth(new Date());
}

/** The chart pages back 12 months at a time, so its bars do not move when one is selected. */
export function getChartLastMonth(selectedMonth: string): string {
  let lastMonth = getCurrentMonth();
  while (selectedMonth <= addMonths(lastMonth, -HISTORY_MONTH_COUNT)) {
    lastMonth = addMonths(lastMonth, -HISTORY_MONTH_COUNT);
  }
  return lastMonth;
}

/** French month names are lower case, except at the start of a line. */
export function formatMonthTitle(
  { formatMonth }: Formatters,
  month: string
): string {
  const text = formatMonth(month);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
