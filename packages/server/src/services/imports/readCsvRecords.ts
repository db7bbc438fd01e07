// Streams the raw records of a CSV file, starting at its header row.

import { Readable } from 'node:stream';
import { CsvError, Parser } from 'csv-parse';
import { findCsvHeader } from './csvHeader';
import { InputError } from './errors';
import { readText } from './readText';

const HEADER_SEARCH_LENGTH = 64 * 1024;
const MAX_RECORD_LENGTH = 256 * 1024;

export interface CsvRecord {
  /** 1-based number of the line on which the record starts. */
  line: number;
  fields: string[];
}

async function readLeadingText(
  chunks: AsyncIterator<string, void>
): Promise<string> {
  let text = '';
  while (text.length < HEADER_SEARCH_LENGTH) {
    const result = await chunks.next();
    if (result.done) break;
    text += result.value;
  }
  return text;
}

async function* prependChunk(first: string, rest: AsyncIterable<string>) {
  yield first;
  yield* rest;
}

/** csv-parse's `max_record_size` does not count delimiters, so empty fields evade it. */
async function* limitLineLength(chunks: AsyncIterable<string>) {
  let lineLength = 0;
  for await (const chunk of chunks) {
    lineLength = /[\r\n]/.test(chunk) ? 0 : lineLength + chunk.length;
    if (lineLength > MAX_RECORD_LENGTH) {
      throw new InputError(
        `A CSV line exceeds ${MAX_RECORD_LENGTH} characters.`
      );
    }
    yield chunk;
  }
}

function countEmbeddedLineBreaks(fields: string[]): number {
  let count = 0;
  for (const field of fields) {
    if (field.includes('\n')) count += field.split('\n').length - 1;
  }
  return count;
}

export async function* readCsvRecords(
  source: string,
  columnLists: (readonly string[])[]
): AsyncGenerator<CsvRecord> {
  const chunks = readText(source);
  try {
    const leadingText = await readLeadingText(chunks);
    const header = findCsvHeader(leadingText, columnLists);
    const parser = new Parser({
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: header.line,
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_RECORD_LENGTH,
    });
    Readable.from(limitLineLength(prependChunk(leadingText, chunks)))
      .on('error', error => parser.destroy(error))
      .pipe(parser);

    let line = header.line;
    for await (const fields of parser as AsyncIterable<string[]>) {
      yield { line, fields };
      line += 1 + countEmbeddedLineBreaks(fields);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `The CSV file is truncated or malformed. ${error.message}`,
      { cause: error }
    );
  } finally {
    await chunks.return();
  }
}
