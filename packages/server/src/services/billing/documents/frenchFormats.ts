import {
  getChargeTime,
  toParisWallClock,
  type Charge,
  type PostalAddress,
} from '@voiela/shared';

export const NOT_AN_INVOICE_NOTICE = 'Ce relevé n’est pas une facture.';

const COUNTRY_NAMES = { FR: 'France', BE: 'Belgique' };
const monthFormat = new Intl.DateTimeFormat('fr-FR', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Turns YYYY-MM-DD into DD/MM/YYYY, and YYYY-MM into MM/YYYY. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('/');
}

export function formatMonth(month: string): string {
  return monthFormat.format(new Date(month));
}

export function formatChargeTime(charge: Charge): [date: string, time: string] {
  const instant = new Date(getChargeTime(charge));
  const wallClock = toParisWallClock(instant).toISOString();
  return [formatDate(wallClock.slice(0, 10)), wallClock.slice(11, 16)];
}

export function formatChargeCategory(charge: Charge): string {
  return charge.kind === 'toll'
    ? `Péage cl. ${charge.vehicleClass}`
    : 'Parking';
}

export function formatAddressLines(address: PostalAddress): string[] {
  const { line1, postcode, city, country } = address;
  return [line1, `${postcode} ${city}`, COUNTRY_NAMES[country]];
}
