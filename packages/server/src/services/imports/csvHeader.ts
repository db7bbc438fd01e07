// Locates a CSV file's header row and delimiter from the columns it must have.

import { normalizeSearchText } from '@voiela/shared';
import { InputError } from './errors';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;

export interface CsvHeader {
  /** 1-based line number of the header row. */
  line: number;
  delimiter: string;
}

/** Ignores case, accents, spaces and punctuation: "Tag Number" is tag_number. */
function normalizeColumnName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

export function listMissingColumns(
  headerFields: string[],
  columns: readonly string[]
): string[] {
  const names = new Set(headerFields.map(normalizeColumnName));
  return columns.filter(column => !names.has(normalizeColumnName(column)));
}

/** The header is the first row that has all the columns of one of `columnLists`. */
export function findCsvHeader(
  leadingText: string,
  columnLists: (readonly string[])[]
): CsvHeader {
  if (leadingText.trim() === '') throw new InputError('The file is empty.');

  let fewestMissingColumns = columnLists.flat();
  const lines = leadingText.split(/\r\n|\n|\r/, MAX_HEADER_LINE);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      for (const columns of columnLists) {
        const missingColumns = listMissingColumns(
          line.split(delimiter),
          columns
        );
        if (missingColumns.length === 0) return { line: index + 1, delimiter };
        if (missingColumns.length < fewestMissingColumns.length) {
          fewestMissingColumns = missingColumns;
        }
      }
    }
  }
  throw new InputError(
    `No header row in the first ${MAX_HEADER_LINE} lines has the required columns. Missing: ${fewestMissingColumns.join(', ')}.`
  );
}

/** Maps each of `columns` that the header has to its field index. */
export function mapColumnIndexes(
  headerFields: string[],
  columns: readonly string[]
): Map<string, number> {
  const names = headerFields.map(normalizeColumnName);
  const indexByColumn = new Map<string, number>();
  for (const column of columns) {
    const name = normalizeColumnName(column);
    const index = names.indexOf(name);
    if (index !== names.lastIndexOf(name)) {
      throw new InputError(`The header has column ${column} more than once.`);
    }
    if (index >= 0) indexByColumn.set(column, index);
  }
  return indexByColumn;
}
