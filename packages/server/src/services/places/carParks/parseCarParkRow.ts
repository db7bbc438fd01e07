// Reads a row of the BNLS (etalab/schema-stationnement).

import {
  normalizePhone,
  TARIFF_STEP_HOURS,
  type TariffStep,
} from '@voiela/shared';
import type { CsvRow, ValueParser } from '../../imports/csvRow';
import { RowError } from '../../imports/errors';
import {
  parseDecimal,
  parseEuroCents,
  parseIdentifier,
  parseText,
} from '../../imports/parseValues';
import { toNumber } from '../parsing/looseValues';
import { parseHeightCm } from '../parsing/parseHeightCm';
import { parseFrenchFeedPosition } from '../parsing/position';
import { cleanText, parseFlag } from '../parsing/text';
import type { PlaceInput } from '../pipeline/placeInput';

export const CAR_PARK_SOURCE = 'car-parks:bnls';
export const REQUIRED_COLUMNS = ['id', 'nom', 'Xlong', 'Ylat'] as const;
export const OPTIONAL_COLUMNS = [
  'adresse',
  'type_usagers',
  'gratuit',
  'nb_places',
  'hauteur_max',
  ...TARIFF_STEP_HOURS.map(hours => `tarif_${hours}h` as const),
  'tag_accepted',
  'barrier_ref',
  'intercom_phone',
] as const;

const MISSING_VALUE_PATTERN = /^(#?n\/?a|null|-)?$/i;

type Column = (typeof REQUIRED_COLUMNS | typeof OPTIONAL_COLUMNS)[number];
type CarParkRow = CsvRow<Column>;

/** The columns that the operator adds to the public file. */
export interface OperatorFields {
  isTagAccepted: boolean | null;
  barrierRef: string | null;
  intercomPhone: string | null;
}

function parseKnownValue<Value>(
  row: CarParkRow,
  column: Column,
  parser: ValueParser<Value>
): Value | null {
  return MISSING_VALUE_PATTERN.test(row.getText(column))
    ? null
    : row.parse(column, parser);
}

function parseRequiredFlag(text: string): boolean {
  const flag = parseFlag(text);
  if (flag === null) throw new RowError('is not 1 or 0');
  return flag;
}

function parsePhone(text: string): string {
  const phone = normalizePhone(text, 'FR');
  if (!phone) throw new RowError('is not a phone number');
  return phone;
}

/** A column that the file lacks keeps its saved value; an empty field clears it. */
function parseOperatorFields(
  row: CarParkRow,
  saved: OperatorFields | undefined
): OperatorFields {
  const parseColumn = <Value>(
    column: Column,
    parser: ValueParser<Value>,
    savedValue: Value | null = null
  ) =>
    row.hasColumn(column) ? parseKnownValue(row, column, parser) : savedValue;
  return {
    isTagAccepted: parseColumn(
      'tag_accepted',
      parseRequiredFlag,
      saved?.isTagAccepted
    ),
    barrierRef: parseColumn('barrier_ref', parseText, saved?.barrierRef),
    intercomPhone: parseColumn(
      'intercom_phone',
      parsePhone,
      saved?.intercomPhone
    ),
  };
}

/**
 * In a paying car park, 0 is a free first period if a paying step follows it
 * and none precedes it. Anywhere else, publishers use 0 for an unknown price.
 */
function parseTariffSteps(row: CarParkRow, isFree: boolean): TariffStep[] {
  const steps = TARIFF_STEP_HOURS.flatMap(maxHours => {
    const column = `tarif_${maxHours}h` as const;
    const priceCents = parseKnownValue(row, column, parseEuroCents);
    if (priceCents === null) return [];
    if (priceCents < 0) throw new RowError(`${column} is negative`);
    return { maxHours, priceCents };
  });
  const firstPayingIndex = steps.findIndex(step => step.priceCents > 0);
  if (isFree && firstPayingIndex === -1) return steps;
  return steps.filter(
    (step, index) => step.priceCents > 0 || index < firstPayingIndex
  );
}

/** Publishers write words, 0 or 999 where there is no limit. */
function parseMaxHeightCm(text: string): number | null {
  const heightCm = parseHeightCm(text);
  if (heightCm === null && /\d/.test(text) && toNumber(text) === null) {
    throw new RowError('is not a height in centimetres or metres');
  }
  return heightCm;
}

function parseCapacity(text: string): number | null {
  const capacity = toNumber(text.replace(/[\s.,](?=\d{3}$)/, '')) ?? 0;
  return Number.isInteger(capacity) && capacity > 0 ? capacity : null;
}

export function parseCarParkRow(
  row: CarParkRow,
  savedFieldsById: Map<string, OperatorFields>
): PlaceInput {
  const id = row.parse('id', parseIdentifier);
  const { isTagAccepted, barrierRef, intercomPhone } = parseOperatorFields(
    row,
    savedFieldsById.get(id)
  );
  const tagCompatible = isTagAccepted === true;
  const isDeclaredFree = parseFlag(row.getText('gratuit')) === true;
  const tariffSteps = parseTariffSteps(row, isDeclaredFree);
  return {
    kind: 'car_park',
    source: CAR_PARK_SOURCE,
    sourceRef: id,
    name: row.parse('nom', cleanText),
    address: cleanText(row.getText('adresse')),
    ...parseFrenchFeedPosition(
      row.parse('Ylat', parseDecimal),
      row.parse('Xlong', parseDecimal)
    ),
    tagCompatible,
    barrierRef,
    details: {
      brand: null,
      openingHours: null,
      maxHeightCm: row.parseOptional('hauteur_max', parseMaxHeightCm),
      isAccessRestricted: /^abonn/i.test(row.getText('type_usagers')),
      capacity: parseCapacity(row.getText('nb_places')),
      isFree:
        isDeclaredFree && tariffSteps.every(step => step.priceCents === 0),
      tariffSteps,
      intercomPhone,
      hasEntryButton:
        tagCompatible &&
        barrierRef !== null &&
        tariffSteps.some(step => step.maxHours === 24),
    },
  };
}
