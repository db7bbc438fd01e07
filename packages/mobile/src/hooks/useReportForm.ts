import {
  getFirstDate,
  getLastDate,
  toParisDate,
  type ReportQuery,
} from '@voiela/shared';
import { useState } from 'react';

/** Starts on the whole of `month`. Moving one date past the other moves both. */
export function useReportForm(month: string, tagId: string | undefined) {
  const [query, setQuery] = useState<ReportQuery>({
    from: getFirstDate(month),
    to: getLastDate(month),
    tagId,
    businessOnly: false,
    format: 'pdf',
  });
  const updateQuery = (changes: Partial<ReportQuery>) =>
    setQuery(previous => ({ ...previous, ...changes }));

  return {
    query,
    updateQuery,
    setFirstDay: (day: Date) => {
      const from = toParisDate(day);
      updateQuery({ from, to: query.to < from ? from : query.to });
    },
    setLastDay: (day: Date) => {
      const to = toParisDate(day);
      updateQuery({ to, from: query.from > to ? to : query.from });
    },
  };
}
