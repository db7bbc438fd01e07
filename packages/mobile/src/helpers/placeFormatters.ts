// Formats the values that describe a place.

import {
  getFreshAvailability,
  type EvPlace,
  type Language,
} from '@voiela/shared';
import type { TFunction } from 'i18next';
import { NO_BREAK_SPACE, type Formatters } from './formatters';

export interface PlaceFormatContext extends Formatters {
  t: TFunction;
  now: Date;
}

export interface PlaceStatus {
  label: string;
  tone: 'success' | 'warning' | 'error' | 'secondary';
}

function addCurrency(decimal: string, currency: string, language: Language) {
  if (language === 'en' && currency === 'EUR') return `€${decimal}`;
  const amount = language === 'fr' ? decimal.replace('.', ',') : decimal;
  return [amount, currency === 'EUR' ? '€' : currency].join(NO_BREAK_SPACE);
}

/** Keeps three decimals, as on a pump: "1,750 €". */
export function formatFuelPrice(
  priceMilliEuro: number,
  language: Language
): string {
  return addCurrency((priceMilliEuro / 1000).toFixed(3), 'EUR', language);
}

/** Shows the third decimal only if it is not zero: "0,45 €", "0,395 CHF". */
export function formatTariffAmount(
  amountMilli: number,
  currency: string,
  language: Language
): string {
  const decimal = (amountMilli / 1000).toFixed(amountMilli % 10 === 0 ? 2 : 3);
  return addCurrency(decimal, currency, language);
}

export function formatPower(
  powerKw: number,
  { formatNumber }: Formatters
): string {
  return [formatNumber(powerKw, powerKw < 10 ? 1 : 0), 'kW'].join(
    NO_BREAK_SPACE
  );
}

export function formatHeight(heightCm: number, language: Language): string {
  const metres = (heightCm / 100).toFixed(2);
  return [language === 'fr' ? metres.replace('.', ',') : metres, 'm'].join(
    NO_BREAK_SPACE
  );
}

/** Returns undefined unless statuses under an hour old tell whether a point is free. */
export function getAvailabilityStatus(
  place: EvPlace,
  { t, now }: PlaceFormatContext
): PlaceStatus | undefined {
  const availability = getFreshAvailability(place, now);
  if (!availability) return undefined;
  const { availablePoints: count, reportingPoints: total } = availability;
  if (total < place.details.evPoints) {
    const label = t('places.ev.availableAtLeast', { count });
    return count > 0 ? { label, tone: 'success' } : undefined;
  }
  return {
    label: t('places.ev.available', { count, total }),
    tone: count > 0 ? 'success' : 'error',
  };
}
