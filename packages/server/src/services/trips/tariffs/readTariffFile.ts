// The parts that the tariff layouts have in common.

import path from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { CsvRow } from '../../imports/csvRow';
import { InputError, RowError } from '../../imports/errors';
import { parseEuroCents } from '../../imports/parseValues';
import { readCsv, type CsvLayout } from '../../imports/readCsv';
import type { Reporter } from '../../imports/reporter';

const MAX_TOLL_CENTS = 200_000;

export interface TariffRow {
  entryStationId: string;
  /** Equal to `entryStationId` for an open barrier. */
  exitStationId: string;
  pricesCents: (number | null)[];
}

/** The tariffs of one import, with one row for each pair or barrier. */
export class TariffSet {
  private readonly rowByStationIds = new Map<string, TariffRow>();

  /** Ignores an exact duplicate, and throws RowError for a conflicting one. */
  addRow(row: TariffRow): void {
    const key = `${row.entryStationId} ${row.exitStationId}`;
    const earlierPrices = this.rowByStationIds.get(key)?.pricesCents;
    if (earlierPrices && earlierPrices.join() !== row.pricesCents.join()) {
      throw new RowError('repeats an earlier row with different prices');
    }
    this.rowByStationIds.set(key, row);
  }

  listRows(): TariffRow[] {
    return [...this.rowByStationIds.values()];
  }
}

function parseTollCents(text: string): number {
  const cents = parseEuroCents(text);
  if (cents < 0 || cents > MAX_TOLL_CENTS) {
    throw new RowError(`is not from 0 to ${MAX_TOLL_CENTS / 100} euros`);
  }
  return cents;
}

/** A blank price is not known, which differs from a published 0. */
export function parsePrices<Column extends string>(
  row: CsvRow<Column>,
  priceColumns: readonly Column[]
): (number | null)[] {
  return priceColumns.map(column => row.parseOptional(column, parseTollCents));
}

/** Calls `handleRow` on each row of a CSV file, naming the file in any error. */
export async function readTariffFile<Column extends string>(
  filePath: string,
  reporter: Reporter,
  layout: Omit<CsvLayout<Column, void>, 'parseRow'>,
  handleRow: (row: CsvRow<Column>) => void
): Promise<void> {
  const fileName = path.basename(filePath);
  const fileReporter: Reporter = {
    ...reporter,
    rejectRow: (line, reason) =>
      reporter.rejectRow(`line ${line} of ${fileName}`, reason),
  };
  const rows = readCsv(filePath, fileReporter, {
    ...layout,
    refusesTruncatedFile: true,
    parseRow: handleRow,
  });
  try {
    await finished(Readable.from(rows).resume());
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    throw new InputError(`${fileName}: ${error.message}`, { cause: error });
  }
}
