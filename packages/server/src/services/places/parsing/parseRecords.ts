import { RowError } from '../../imports/errors';
import type { Reporter } from '../../imports/reporter';

/** A record of a file, with its line number or a label such as "item 3". */
export interface LocatedRecord<Value> {
  location: number | string;
  value: Value;
}

/** Yields the items of each record, and reports those that throw RowError. */
export async function* parseRecords<Value, Item>(
  records: AsyncIterable<LocatedRecord<Value>> | LocatedRecord<Value>[],
  reporter: Reporter,
  parseRecord: (value: Value) => Item[]
): AsyncGenerator<Item> {
  let recordCount = 0;
  for await (const { location, value } of records) {
    reporter.reportProgress(++recordCount, 'records read');
    try {
      yield* parseRecord(value);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      reporter.rejectRow(location, error.message);
    }
  }
}
