import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import { enforceCheckoutTimeout } from './checkoutTimeout';
import type { Tables } from './tables';

/** The query builder, or a transaction on it. */
export type Database = Kysely<Tables>;

interface PoolOptions {
  maxConnections?: number;
  /** Bounds each query or transaction. Imports and billing runs have no bound. */
  queryTimeoutMs?: number;
}

// The system's default would take two hours to detect a vanished host.
const KEEP_ALIVE_DELAY_MS = 10_000;

// Counts and sums of cents fit a double. A `date` has no time zone, so it stays text.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(
  config: Config,
  logger: Logger,
  {
    maxConnections = config.DATABASE_POOL_SIZE,
    queryTimeoutMs,
  }: PoolOptions = {}
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: maxConnections,
    connectionTimeoutMillis: config.DATABASE_TIMEOUT_MS,
    // These free PostgreSQL's side of a connection that the client gave up on.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'voiela',
    types: typeParsers,
  });
  // Without both listeners, a dropped connection terminates the process.
  const logError = (err: Error) => logger.warn({ err }, 'connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  if (queryTimeoutMs) enforceCheckoutTimeout(pool, queryTimeoutMs);
  return pool;
}

/** Identifiers and result keys are camelCase; raw SQL text is snake_case. */
export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
