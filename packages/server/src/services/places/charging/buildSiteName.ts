import { cleanText } from '../parsing/text';

const DEFAULT_NAME = 'Station de recharge';
// Roaming platforms name a site "<network>/<id>".
const QUALIFIED_NAME_PATTERN = /^(.*\S)\/(\S+)$/;
// One word with three digits, or with a digit between two letters.
const ID_PATTERN = /^(?=(?:\D*\d){3}|.*[a-z]\d+[a-z])[a-z\d*-]+$/i;
const UPPER_CASE_ID_PATTERN = /^[A-Z\d*]{5,}$/;

/** Returns the network's name if `siteName` is an id, and null if it is a name. */
function findNetworkOfId(siteName: string, brand: string): string | null {
  if (siteName === '' || ID_PATTERN.test(siteName)) return brand;
  const [, prefix, suffix = ''] = QUALIFIED_NAME_PATTERN.exec(siteName) ?? [];
  const isId =
    prefix === brand ||
    ID_PATTERN.test(suffix) ||
    // In a name that is all capitals, the suffix may be a word.
    (UPPER_CASE_ID_PATTERN.test(suffix) && /\p{Ll}/u.test(siteName));
  return prefix && isId ? prefix : null;
}

/** Replaces a missing name, or one that is an id, with the network and street. */
export function buildSiteName(
  siteName: string,
  brand: string,
  address: string
): string {
  const network = findNetworkOfId(siteName, brand);
  if (network === null) return siteName;
  const street = address
    .split(/[,[\]]|\b\d{5}\b/)
    .find(part => /\p{L}{3}/u.test(part))
    ?.trim()
    .replace(/^\d\S* (?:(?:bis|ter) )?/i, '');
  return cleanText(
    [network || DEFAULT_NAME, street].filter(Boolean).join(' · ')
  );
}
