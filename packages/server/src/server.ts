// The production entry point.

import { parseConfig } from './config/config';
import { loadEnvironment } from './config/loadEnvironment';
import { createContext } from './context';
import { startDocumentWorkers } from './services/billing/documents/renderInWorker';
import { startServer } from './startServer';

// Added to BARRIER_TIMEOUT_MS, since Enter and Exit are the longest requests.
const SHUTDOWN_MARGIN_MS = 5000;

/**
 * The listeners stay installed. A signal sent to the process group of
 * `npm start` arrives twice, because npm also forwards it.
 */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

try {
  const context = createContext(parseConfig(loadEnvironment()));
  const { config, logger } = context;
  await startDocumentWorkers();
  // graphile-worker can leave one when a connection drops as a runner stops. The
  // default would end the requests in flight and print the error's message.
  process.on('unhandledRejection', err =>
    logger.error({ err }, 'unhandled rejection')
  );
  const server = await startServer(context);
  const stopSignal = waitForStopSignal();
  logger.info({ port: server.port }, 'listening');

  logger.info({ signal: await stopSignal }, 'stopping');
  setTimeout(() => {
    logger.error('shutdown timed out with requests or jobs in progress');
    process.exit(1);
  }, config.BARRIER_TIMEOUT_MS + SHUTDOWN_MARGIN_MS);
  await server.stop();
  await context.pool.end();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
