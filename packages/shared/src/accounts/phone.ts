import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Country } from './types';

/** No Belgian number has ten digits and starts with 06 or 07. */
const FRENCH_MOBILE_PATTERN = /^0[67]\d{8}$/;

/**
 * Returns `text` in E.164, or null if it is not a possible phone number.
 * A national number belongs to `defaultCountry`, unless it is a French mobile.
 */
export function normalizePhone(
  text: string,
  defaultCountry: Country
): string | null {
  const isFrenchMobile = FRENCH_MOBILE_PATTERN.test(text.replace(/\D/g, ''));
  const phone = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: isFrenchMobile ? 'FR' : defaultCountry,
    extract: false,
  });
  // A French landline has the length of a Belgian mobile, so length is not enough.
  if (phone?.country === 'BE' && !phone.isValid()) return null;
  return phone?.isPossible() ? phone.number : null;
}

/** Groups the digits of an E.164 number for display. */
export function formatPhone(e164Number: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  return phone?.formatInternational() ?? e164Number;
}
