import { InputError, RowError } from './errors';

const MAX_QUOTED_LENGTH = 60;

/** Converts non-empty text, or throws RowError("is not ..."). */
export type ValueParser<Value> = (text: string) => Value;

/** One data row, read by column name. */
export class CsvRow<Column extends string> {
  constructor(
    readonly line: number,
    private readonly fields: string[],
    private readonly indexByColumn: Map<string, number>
  ) {}

  hasColumn(column: Column): boolean {
    return this.indexByColumn.has(column);
  }

  /** Returns the trimmed text; empty if the file lacks an optional column. */
  getText(column: Column): string {
    const index = this.indexByColumn.get(column);
    const text = index === undefined ? '' : (this.fields[index] ?? '');
    if (text.includes('\0')) throw new RowError(`${column} contains NUL`);
    return text.trim();
  }

  /** Returns null for an empty field. */
  parseOptional<Value>(
    column: Column,
    parser: ValueParser<Value>
  ): Value | null {
    return this.getText(column) === '' ? null : this.parse(column, parser);
  }

  /** Prefixes the parser's error with the column and the value. */
  parse<Value>(column: Column, parser: ValueParser<Value>): Value {
    const text = this.getText(column);
    if (text === '') throw new RowError(`${column} is empty`);
    try {
      return parser(text);
    } catch (error) {
      const subject = `${column} ${JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH))}`;
      if (error instanceof RowError) {
        error.message = `${subject} ${error.message}`;
      } else if (error instanceof InputError) {
        error.message = `Line ${this.line}: ${subject} ${error.message}`;
      }
      throw error;
    }
  }
}
