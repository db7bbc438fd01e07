import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from './errors';

const RETRY_DELAY_MS = 2000;

export async function waitForDatabase(
  pool: Pool,
  logger: Logger
): Promise<void> {
  for (;;) {
    try {
      await pool.query('select 1');
      return;
    } catch (err) {
      if (!isDatabaseUnavailable(err)) throw err;
      logger.warn(
        { err },
        'PostgreSQL is unreachable at DATABASE_URL; retrying'
      );
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}
