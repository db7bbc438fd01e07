// Formats values for display. Times are in Europe/Paris, as on the invoices.

import {
  formatCents,
  LOCALE_BY_LANGUAGE,
  PARIS_TIME_ZONE,
  type Language,
} from '@voiela/shared';

/** An ISO instant, a YYYY-MM-DD date, a YYYY-MM month, a timestamp or a Date. */
type DateInput = string | number | Date;

export const NO_BREAK_SPACE = '\u00a0';

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return [minutes, 'min'].join(NO_BREAK_SPACE);
  if (minutes === 0) return [hours, 'h'].join(NO_BREAK_SPACE);
  return [hours, 'h', String(minutes).padStart(2, '0')].join(NO_BREAK_SPACE);
}

// An Intl object is slow to construct on Hermes, so each is built on first use.
function createFormatters(language: Language) {
  const locale = LOCALE_BY_LANGUAGE[language];
  const numberFormats: Intl.NumberFormat[] = [];

  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (value: DateInput): string => {
      format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone: PARIS_TIME_ZONE,
      });
      const text = format.format(new Date(value));
      // Intl omits the ordinal that French uses for the first day of a month.
      return language === 'fr' ? text.replace(/(^|\s)1(?=\s)/, '$&er') : text;
    };
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  }

  function formatDistance(distanceM: number): string {
    const parts =
      distanceM < 995
        ? [Math.round(distanceM / 10) * 10, 'm']
        : [formatNumber(distanceM / 1000, distanceM < 10_000 ? 1 : 0), 'km'];
    return parts.join(NO_BREAK_SPACE);
  }

  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const timeOptions = { hour: '2-digit', minute: '2-digit' } as const;
  return {
    language,
    formatMoney: (cents: number) => formatCents(cents, language),
    formatNumber,
    formatDistance,
    formatDuration,
    formatDate: createDateFormatter({ ...dayOptions, year: 'numeric' }),
    formatDay: createDateFormatter({ ...dayOptions, weekday: 'short' }),
    formatDateTime: createDateFormatter({ ...dayOptions, ...timeOptions }),
    formatTime: createDateFormatter(timeOptions),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatShortMonth: createDateFormatter({ month: 'short' }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export const FORMATTERS_BY_LANGUAGE: Record<Language, Formatters> = {
  fr: createFormatters('fr'),
  en: createFormatters('en'),
};
