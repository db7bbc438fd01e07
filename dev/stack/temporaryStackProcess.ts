// The child process of forkTemporaryStack. It runs until its parent disconnects.

import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '@voiela/server/src/__tests__/support/databaseAdmin';
import { findFreePort } from './ports';
import { getRoadsCacheDirectory } from './roadsCache';
import { startStack } from './startStack';

const stopSignal = Promise.race([
  once(process, 'disconnect'),
  once(process, 'SIGINT'),
]);
const databaseName = generateDatabaseName('e2e');
const databaseUrl = getDatabaseUrl(databaseName);
await createDatabase(databaseName);
try {
  const stack = await startStack({
    databaseUrl,
    apiPort: await findFreePort(),
    webPort: await findFreePort(),
    isPreviewBuilt: true,
  });
  process.send?.(stack.previewUrl);
  await stopSignal;
  await stack.stop();
} finally {
  await dropDatabase(databaseName);
  await rm(getRoadsCacheDirectory(databaseUrl), {
    recursive: true,
    force: true,
  });
}
process.exit(0);
