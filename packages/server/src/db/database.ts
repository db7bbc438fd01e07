import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

/** The query builder, or a transaction on it. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

// Counts and sums of cents fit a double. A `date` has no time zone, so it stays text.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(
  connectionString: string,
  maxConnections: number,
  logger: Logger
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'voiela',
    types: typeParsers,
  });
  // Without both listeners, a dropped connection terminates the process.
  const logError = (err: Error) => logger.warn({ err }, 'connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** Identifiers and result keys are camelCase; raw SQL text is snake_case. */
export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
