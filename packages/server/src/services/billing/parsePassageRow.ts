// Validates one row of the passage file.

import { DAY_MS, formatCents } from '@voiela/shared';
import type { CopyRow } from '../../db/bulkTransaction';
import type { CsvRow } from '../imports/csvRow';
import { RowError } from '../imports/errors';
import { parseInstant } from '../imports/parseDates';
import {
  parseEuroCents,
  parseIdentifier,
  parseTagNumber,
  parseText,
  parseVehicleClass,
} from '../imports/parseValues';

export const PASSAGE_COLUMNS = [
  'passage_id',
  'tag_number',
  'occurred_at',
  'entry_station',
  'exit_station',
  'vehicle_class',
  'amount_eur',
] as const;

const MAX_PASSAGE_CENTS = 100_000;
const MIN_PASSAGE_YEAR = 2000;
// A booth's clock or time zone may be ahead of the server's.
const MAX_CLOCK_SKEW_MS = DAY_MS;

/** Keeps the letter case, since the API returns the operator's own id. */
function parsePassageId(text: string): string {
  parseIdentifier(text);
  if (/[^!-~]/.test(text)) {
    throw new RowError('contains a space or a non-ASCII character');
  }
  return text;
}

function parseStation(text: string): string {
  const name = parseText(text);
  if (/\p{Cc}/u.test(name)) throw new RowError('contains a control character');
  return name;
}

function parseAmountCents(text: string): number {
  const cents = parseEuroCents(text);
  if (cents < 0) throw new RowError('is negative; use "ops credit" to refund');
  if (cents > MAX_PASSAGE_CENTS) {
    throw new RowError(`is above ${formatCents(MAX_PASSAGE_CENTS, 'en')}`);
  }
  return cents;
}

function parsePassageTime(text: string, currentTime: Date): Date {
  const time = parseInstant(text);
  if (time.getTime() > currentTime.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new RowError('is over 24 hours in the future');
  }
  if (time.getUTCFullYear() < MIN_PASSAGE_YEAR) {
    throw new RowError(`is before the year ${MIN_PASSAGE_YEAR}`);
  }
  return time;
}

/** Returns the line number, then the values of PASSAGE_COLUMNS in order. */
export function parsePassageRow(
  row: CsvRow<(typeof PASSAGE_COLUMNS)[number]>,
  currentTime: Date
): CopyRow {
  return [
    row.line,
    row.parse('passage_id', parsePassageId),
    row.parse('tag_number', parseTagNumber),
    row.parse('occurred_at', text => parsePassageTime(text, currentTime)),
    row.parseOptional('entry_station', parseStation) ?? '',
    row.parse('exit_station', parseStation),
    row.parse('vehicle_class', parseVehicleClass),
    row.parse('amount_eur', parseAmountCents),
  ];
}
