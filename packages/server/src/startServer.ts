// Starts and stops the HTTP listener and the job worker.

import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { createApp } from './app';
import type { ServerContext } from './context';
import { isDatabaseUnavailable } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { startJobWorker } from './jobs/worker';

const DATABASE_RETRY_DELAY_MS = 2000;
const IDLE_CONNECTION_SWEEP_MS = 100;
// Longer than a proxy's usual 60 s, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Resolves once in-flight requests and jobs have finished. */
  stop: () => Promise<void>;
}

async function waitForDatabase({ pool, logger }: ServerContext): Promise<void> {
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
      await setTimeout(DATABASE_RETRY_DELAY_MS);
    }
  }
}

async function drainConnections(server: Server): Promise<void> {
  const sweepTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_SWEEP_MS
  );
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
}

export async function startServer(
  context: ServerContext
): Promise<RunningServer> {
  await waitForDatabase(context);
  await migrateDatabase(context);

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context)
  );
  await once(server.listen(context.config.PORT), 'listening');
  const jobWorker = await startJobWorker(context);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drainConnections(server), jobWorker.stop()]);
    },
  };
}
