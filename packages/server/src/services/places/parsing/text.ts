import { normalizeSearchText } from '@voiela/shared';

const MAX_TEXT_LENGTH = 200;
const TRUE_PATTERN = /^(true|vrai|oui|yes|[otxy]|1([.,]0+)?)$/i;
const FALSE_PATTERN = /^(false|faux|non|no|[fn]|0([.,]0+)?)$/i;

/** Makes a publisher's text one printable line of at most `maxLength`. */
export function cleanText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  const line = text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  return line.length > maxLength
    ? `${line.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`
    : line;
}

/** Returns "street, postcode town", without the parts that are empty. */
export function formatAddress(
  street: string,
  postcode: string,
  town: string
): string {
  return [cleanText(street), cleanText(`${postcode} ${town}`)]
    .filter(Boolean)
    .join(', ');
}

/** Reduces a name to a key that ignores case, accents, spaces and punctuation. */
export function buildNameKey(name: string): string {
  // A name in a non-Latin script normalizes to nothing.
  return normalizeSearchText(name).replaceAll(' ', '') || name.toLowerCase();
}

/** Returns null for text that is neither true nor false. */
export function parseFlag(text: string): boolean | null {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
}
