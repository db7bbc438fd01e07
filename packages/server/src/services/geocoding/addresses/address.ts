// What the BAN and BeST layouts have in common.

import type { Coordinates } from '@voiela/shared';
import type { Names } from '../../../db/tables/geocoding';
import type { ValueParser } from '../../imports/csvRow';
import { RowError } from '../../imports/errors';
import { parseDecimal, parseText } from '../../imports/parseValues';
import { splitText } from '../words';

const MAX_NAME_LENGTH = 200;
const MAX_HOUSE_NUMBER_LENGTH = 30;

export interface Address extends Coordinates {
  /** The id that the municipality has, or would have, in `towns`. */
  municipalityId: string;
  municipalityNames: Names;
  /** A former commune, or a Belgian postal locality. */
  localityNames: string[];
  postcode: string;
  streetNames: Names;
  /** A key such as "12bis". Empty for a place with no numbers. */
  houseNumber: string;
}

export function parseName(text: string): string {
  return parseText(text, MAX_NAME_LENGTH);
}

/** A spreadsheet or data frame can write 12 as "12.0". */
function removeZeroFraction(text: string): string {
  return text.replace(/[.,]00?$/, '');
}

export function parseHouseNumberKey(text: string): string {
  const words = splitText(
    parseText(removeZeroFraction(text), MAX_HOUSE_NUMBER_LENGTH)
  );
  // Digits stay apart, so that "12/1" is not number 121.
  return words
    .join(' ')
    .replace(/ (?=[a-z])/g, '')
    .replace(/^0+(?=\d)/, '');
}

export function createDegreesParser(
  min: number,
  max: number
): ValueParser<number> {
  return text => {
    const degrees = parseDecimal(text);
    if (degrees < min || degrees > max) {
      throw new RowError(`is not between ${min} and ${max} degrees`);
    }
    return degrees;
  };
}

/** `description` completes "is not ...". */
export function createCodeParser(
  pattern: RegExp,
  description: string
): ValueParser<string> {
  return text => {
    const code = removeZeroFraction(text).toUpperCase();
    if (!pattern.test(code)) throw new RowError(`is not ${description}`);
    return code;
  };
}
