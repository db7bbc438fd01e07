// Parsers for field text as people and spreadsheets write it.

import {
  monthSchema,
  VEHICLE_CLASSES,
  type VehicleClass,
} from '@voiela/shared';
import type { Schema } from 'yup';
import type { ValueParser } from './csvRow';
import { RowError } from './errors';

const MAX_EURO_DIGITS = 7;
const PLAIN_AMOUNT_PATTERN = /^(-?)(\d*)(?:[.,](\d{1,2})|[.,](\d{2})0{2,})?$/;
const SCIENTIFIC_AMOUNT_PATTERN = /^-?\d(?:[.,](\d+))?E([+-]\d\d)$/i;
const PLACEHOLDER_PATTERN = /^(N\/A|NAN|NULL|NONE|UNDEFINED)$/;
const GROUPED_AMOUNT_PATTERNS = [
  /^-?\d{1,3}(,\d{3})+\.\d{1,2}$/,
  /^-?\d{1,3}(\.\d{3})+,\d{1,2}$/,
];

/** Collapses white space and composes accents. */
export function parseText(text: string, maxLength = 100): string {
  if (text.length > maxLength) {
    throw new RowError(`is longer than ${maxLength} characters`);
  }
  return text.replace(/\s{2,}|[^\S ]/g, ' ').normalize('NFC');
}

/** Upper-cases a reference and removes its spaces. */
export function parseIdentifier(text: string): string {
  const identifier = text.replace(/\s/g, '').toUpperCase();
  if (/^\d+([.,]\d+E\+?\d+|E\+\d+|[.,]0+)$/.test(identifier)) {
    throw new RowError(
      'was converted to a number by a spreadsheet; format the column as text'
    );
  }
  if (!/^[A-Z0-9][\w./:-]{0,63}$/.test(identifier)) {
    throw new RowError(
      'is not an identifier of 1 to 64 letters, digits or _ . / : -'
    );
  }
  if (PLACEHOLDER_PATTERN.test(identifier)) {
    throw new RowError('is a placeholder for a missing value');
  }
  return identifier;
}

/** An identifier with a digit and no point. Spaces may only separate digits. */
export function parseTagNumber(text: string): string {
  const tagNumber = parseIdentifier(text);
  if (!/\d/.test(text) || /\.|[^\d\s]\s|\s[^\d\s]/.test(text)) {
    throw new RowError(
      'is not a tag number: it needs digits, and no point or separate word'
    );
  }
  return tagNumber;
}

/** Reads a decimal point or comma. There is no thousands separator. */
export function parseDecimal(text: string): number {
  if (
    text.length > 40 ||
    !/^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(text)
  ) {
    throw new RowError('is not a number');
  }
  return Number(text.replace(',', '.'));
}

/** A spreadsheet shows 12.35 as "1.24E+01", so the digits must reach the cents. */
function expandScientificAmount(amount: string): string {
  const [, fraction = '', exponent] =
    SCIENTIFIC_AMOUNT_PATTERN.exec(amount) ?? [];
  if (!exponent) return amount;
  if (fraction.length - Number(exponent) < 2) {
    throw new RowError(
      'is in scientific notation, which has dropped its cents; write two decimals'
    );
  }
  return String(parseDecimal(amount));
}

/** Reads "4.30", "4,3", "1 234,50 €" or "1,234.50" as exact, signed cents. */
export function parseEuroCents(text: string): number {
  let amount = expandScientificAmount(
    text.replace(/\s|€|EUR|^\+/gi, '').replace('−', '-')
  );
  if (GROUPED_AMOUNT_PATTERNS.some(pattern => pattern.test(amount))) {
    amount = amount.replace(/[.,](?=\d{3})/g, '');
  }
  const match = PLAIN_AMOUNT_PATTERN.exec(amount);
  if (!match || !/\d/.test(amount)) {
    throw new RowError(
      /^-?\d+[.,]\d{3}$/.test(amount)
        ? 'is ambiguous (thousands or decimals); write two decimals'
        : 'is not an amount in euros with at most two decimals'
    );
  }
  const euros = match[2] ?? '';
  if (euros.length > MAX_EURO_DIGITS) throw new RowError('is too large');
  const fraction = match[3] ?? match[4] ?? '';
  const cents = Number(euros) * 100 + Number(fraction.padEnd(2, '0'));
  return match[1] ? 0 - cents : cents;
}

export const parseMonth = createSchemaParser(monthSchema, 'a month');

export function parseVehicleClass(text: string): VehicleClass {
  const value = parseDecimal(text);
  const vehicleClass = VEHICLE_CLASSES.find(candidate => candidate === value);
  if (!vehicleClass) throw new RowError('is not a vehicle class from 1 to 5');
  return vehicleClass;
}

/** Adapts a shared yup schema. `description` completes "is not ...". */
export function createSchemaParser<Value>(
  schema: Schema<Value>,
  description: string
): ValueParser<Value> {
  return text => {
    try {
      return schema.validateSync(text, { disableStackTrace: true });
    } catch (error) {
      throw new RowError(`is not ${description}`, { cause: error });
    }
  };
}
