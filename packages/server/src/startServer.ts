// Starts and stops the HTTP listener and the job worker.

import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { ServerContext } from './context';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import { waitForDatabase } from './db/waitForDatabase';
import { startJobWorker } from './jobs/worker';

const IDLE_CONNECTION_SWEEP_MS = 100;
// Longer than a proxy's usual 60 s, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Resolves once in-flight requests and jobs have finished. */
  stop: () => Promise<void>;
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
  const { config, logger } = context;
  await waitForDatabase(context.pool, logger);
  await migrateDatabase(context);

  // Requests have their own pool: it has a timeout, and jobs cannot exhaust it.
  const requestPool = createPool(config, logger, {
    queryTimeoutMs: config.DATABASE_TIMEOUT_MS,
  });
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({
      ...context,
      pool: requestPool,
      db: createDatabase(requestPool),
    })
  );
  await once(server.listen(config.PORT), 'listening');
  const jobWorker = startJobWorker(context);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drainConnections(server), jobWorker.stop()]);
      await requestPool.end();
    },
  };
}
