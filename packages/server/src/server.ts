// The production entry point.

import { once } from 'node:events';
import { parseConfig } from './config/config';
import { loadEnvironment } from './config/loadEnvironment';
import { createContext } from './context';
import { startServer } from './startServer';

try {
  const context = createContext(parseConfig(loadEnvironment()));
  const server = await startServer(context);
  context.logger.info({ port: server.port }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
  await context.pool.end();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
