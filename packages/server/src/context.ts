// The dependencies handed to the app factory, services, jobs and commands.

import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import { createLogger } from './config/logger';
import { createDatabase, createPool, type Database } from './db/database';

export interface ServerContext {
  config: Config;
  pool: Pool;
  db: Database;
  logger: Logger;
  /** The clock for every business rule. Do not use `new Date()` or `now()`. */
  getCurrentTime: () => Date;
}

export function createContext(config: Config): ServerContext {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config, logger);
  return {
    config,
    pool,
    db: createDatabase(pool),
    logger,
    getCurrentTime: () => new Date(),
  };
}
