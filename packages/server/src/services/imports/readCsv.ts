// The CSV reader that every importer uses.

import { listMissingColumns, mapColumnIndexes } from './csvHeader';
import { CsvRow } from './csvRow';
import { InputError, RowError } from './errors';
import { readCsvRecords } from './readCsvRecords';
import type { Reporter } from './reporter';

const PROGRESS_INTERVAL_ROWS = 10_000;

export interface CsvLayout<Column extends string, Item> {
  requiredColumns: readonly Column[];
  optionalColumns?: readonly Column[];
  /** Accepts a file that has a header but no rows. */
  isEmptyAllowed?: boolean;
  /** Refuses the whole file, not just the row, if its last row lacks fields. */
  refusesTruncatedFile?: boolean;
  /** Throws RowError to reject the row. Returns null to skip it silently. */
  parseRow: (row: CsvRow<Column>) => Item | null;
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}

/** A wrong count means shifted columns, as after an unquoted decimal comma. */
function assertFieldCount(fields: string[], expectedCount: number): void {
  if (fields.length === expectedCount) return;
  if (
    fields.length < expectedCount ||
    !fields.slice(expectedCount).every(isBlank)
  ) {
    throw new RowError(
      `has ${fields.length} fields; the header has ${expectedCount}`
    );
  }
}

/**
 * Yields the parsed rows of `source`. Accepts any of four delimiters, title rows,
 * columns in any order or letter case, unknown columns, blank rows and repeated
 * headers. Throws InputError if the file has no data row. The header selects
 * between `defaultLayout` and `otherLayouts`.
 */
export async function* readCsv<Column extends string, Item>(
  source: string,
  reporter: Reporter,
  defaultLayout: CsvLayout<Column, Item>,
  ...otherLayouts: CsvLayout<Column, Item>[]
): AsyncGenerator<Item> {
  const layouts = [defaultLayout, ...otherLayouts];
  let layout = defaultLayout;
  let headerFields: string[] = [];
  let indexByColumn: Map<string, number> | undefined;
  let rowCount = 0;
  let incompleteLine: number | null = null;

  for await (const { line, fields } of readCsvRecords(
    source,
    layouts.map(({ requiredColumns }) => requiredColumns)
  )) {
    if (!indexByColumn) {
      headerFields = fields.slice(
        0,
        fields.findLastIndex(field => !isBlank(field)) + 1
      );
      layout =
        layouts.find(
          ({ requiredColumns }) =>
            listMissingColumns(fields, requiredColumns).length === 0
        ) ?? defaultLayout;
      indexByColumn = mapColumnIndexes(headerFields, [
        ...layout.requiredColumns,
        ...(layout.optionalColumns ?? []),
      ]);
      continue;
    }
    const isRepeatedHeader = headerFields.every(
      (name, index) => name === fields[index]
    );
    if (isRepeatedHeader || fields.every(isBlank)) continue;

    rowCount += 1;
    incompleteLine = fields.length < headerFields.length ? line : null;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      reporter.reportProgress(rowCount, 'rows read');
    }
    let item: Item | null = null;
    try {
      assertFieldCount(fields, headerFields.length);
      item = layout.parseRow(new CsvRow(line, fields, indexByColumn));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reporter.rejectRow(line, error.message);
    }
    if (item !== null) yield item;
  }
  if (layout.refusesTruncatedFile && incompleteLine !== null) {
    throw new InputError(
      `The file is truncated: its last row, line ${incompleteLine}, has fewer fields than the header.`
    );
  }
  if (rowCount === 0 && !layout.isEmptyAllowed)
    throw new InputError('The file has a header but no rows.');
}
