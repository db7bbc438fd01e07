// A transaction that can also stream rows in with COPY.

import { pipeline } from 'node:stream/promises';
import type { Pool, PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { createDatabase, type Database } from './database';

type CopyValue = string | number | boolean | Date | null;
export type CopyRow = readonly CopyValue[];
type CopyRows = AsyncIterable<CopyRow> | Iterable<CopyRow>;

export interface BulkTransaction {
  db: Database;
  /** `target` is trusted SQL: a table and its optional column list. */
  copyRows: (target: string, rows: CopyRows) => Promise<number>;
}

const COPY_CHUNK_LENGTH = 64 * 1024;
const COPY_SPECIAL_CHARACTERS = /[\\\t\n\r]/g;
const COPY_ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

function encodeCopyValue(value: CopyValue): string {
  if (typeof value === 'string') {
    // A search is several times faster than a replacement that finds nothing.
    if (value.search(COPY_SPECIAL_CHARACTERS) === -1) return value;
    return value.replace(
      COPY_SPECIAL_CHARACTERS,
      character => COPY_ESCAPES[character] ?? character
    );
  }
  if (value === null) return '\\N';
  return value instanceof Date ? value.toISOString() : String(value);
}

async function* encodeCopyRows(rows: CopyRows): AsyncGenerator<string> {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${row.map(encodeCopyValue).join('\t')}\n`;
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}

function createBulkTransaction(client: PoolClient): BulkTransaction {
  const connection = { query: client.query.bind(client), release: () => {} };
  return {
    db: createDatabase({
      connect: () => Promise.resolve(connection),
      end: () => Promise.resolve(),
    }),
    async copyRows(target, rows) {
      const copyStream = client.query(copyFrom(`copy ${target} from stdin`));
      await pipeline(encodeCopyRows(rows), copyStream);
      return copyStream.rowCount;
    },
  };
}

/** Runs `callback` atomically. Callers with one `lockName` run in turn. */
export async function runBulkTransaction<Result>(
  pool: Pool,
  lockName: string,
  callback: (transaction: BulkTransaction) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query('select pg_advisory_xact_lock(hashtext($1))', [
      lockName,
    ]);
    const result = await callback(createBulkTransaction(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back from any state, including mid-COPY.
    client.release(true);
    throw error;
  }
}
