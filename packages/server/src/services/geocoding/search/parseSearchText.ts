// Splits typed text into words, and finds the house number among them.

import { isStopWord, splitText } from '../words';

const MAX_WORD_COUNT = 20;
const COUNTRY_PATTERN = /(,\s*france|(?<!\bde)[\s,]+belgi(que|um|[eë]))\s*$/i;
const CEDEX_PATTERN = /\bcedex\b( \d{1,2}\b)?/gi;
/** "bte 2", "bus 0101", "bte RDC". Four digits count only before a postcode, or after a 0. */
const BOX_NUMBER_PATTERN =
  /(?<=\d[a-z]?)[\s,]*(\/|\b(bte|bo[iî]te|bus)\b\.?)\s*(rdc|rch|glv|0\d{3}|\d{4}(?=[\s,]+\d{4})|[a-z]?\d{0,3})\b/gi;
/** The "-14" of "12-14". A spaced dash counts only first: "Lyon 2 - 12 rue" is no range. */
const RANGE_END_PATTERN = /((?<=\b\d{1,3})[-–]|(?<=^\d{1,3}) [-–] )\d{1,3}\b/g;
const HOUSE_NUMBER_PATTERN = /^(\d{1,4})(bis|ter|quater|quinquies|[a-z])?$/;
/** A separate "r", "l" or "d" is more often "rue" or an article. */
const SEPARATE_SUFFIX_PATTERN =
  /\b(\d{1,4}) (bis|ter|quater|quinquies|[abcefgt](?= )|(?<!\d{4} )[abc]$)\b/;

export interface HouseNumber {
  /** The number's index in `words`. */
  wordIndex: number;
  /** The keys to look up, best first: "12bis", "12b", "12". */
  keys: string[];
}

export interface SearchText {
  words: string[];
  /** A word that may be a house number. It may also be part of a name. */
  houseNumber: HouseNumber | null;
}

const EQUIVALENT_SUFFIXES: Record<string, string> = {
  b: 'bis',
  bis: 'b',
  t: 'ter',
  ter: 't',
  q: 'quater',
  quater: 'q',
};

function findHouseNumber(words: string[]): HouseNumber | null {
  for (const [wordIndex, word] of words.entries()) {
    const [, digits, suffix = ''] = HOUSE_NUMBER_PATTERN.exec(word) ?? [];
    if (!digits) continue;
    // After a word, four digits are a postcode or year, and "du 8" is a date.
    const previousWord = words[wordIndex - 1];
    const isBeforePostcode = /^\d{4}$/.test(words[wordIndex + 1] ?? '');
    if (previousWord && digits.length === 4 && !isBeforePostcode) continue;
    if (previousWord && isStopWord(previousWord)) continue;

    const suffixes = new Set([suffix, EQUIVALENT_SUFFIXES[suffix] ?? '', '']);
    const keys = [...suffixes].map(text => `${Number(digits)}${text}`);
    return { wordIndex, keys };
  }
  return null;
}

export function parseSearchText(text: string): SearchText {
  const addressText = text
    .replace(COUNTRY_PATTERN, '')
    .replace(CEDEX_PATTERN, ' ')
    .replace(BOX_NUMBER_PATTERN, ' ')
    .replace(RANGE_END_PATTERN, '');
  const words = splitText(
    splitText(addressText).join(' ').replace(SEPARATE_SUFFIX_PATTERN, '$1$2')
  ).slice(0, MAX_WORD_COUNT);
  return { words, houseNumber: findHouseNumber(words) };
}
