import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Country } from './types';

/**
 * Returns `text` in E.164, or null if it is not a possible phone number.
 * A national number belongs to `defaultCountry`.
 */
export function normalizePhone(
  text: string,
  defaultCountry: Country
): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), {
    defaultCountry,
    extract: false,
  });
  return phone?.isPossible() ? phone.number : null;
}

/** Groups the digits of an E.164 number for display. */
export function formatPhone(e164Number: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  return phone?.formatInternational() ?? e164Number;
}
