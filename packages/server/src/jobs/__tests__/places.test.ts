import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startIsolatedServer } from '../../__tests__/support/testServer';
import { parseConfig } from '../../config/config';
import {
  buildFuelFeed,
  buildStationXml,
  DIJON,
} from '../../services/places/__tests__/support/feedFixtures';
import { enqueueJob } from '../../services/queue/enqueueJob';
import { PLACES_JOBS } from '../places';

async function serveFeed(content: Buffer): Promise<string> {
  const feedServer = createServer((_, response) => response.end(content));
  await once(feedServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => feedServer.close().closeAllConnections());
  return `http://127.0.0.1:${(feedServer.address() as AddressInfo).port}`;
}

test('no feed is refreshed by default', () => {
  const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });

  expect(PLACES_JOBS.filter(job => job.isEnabled?.(config) ?? true)).toEqual(
    []
  );
});

test('the job imports the feed at its configured address', async () => {
  const server = await startIsolatedServer({
    FUEL_FEED_URL: await serveFeed(buildFuelFeed(buildStationXml())),
  });

  await enqueueJob(server.context.db, 'refresh_fuel', {});
  await server.runQueuedJobs();

  const response = await server.api
    .get('/places')
    .query({ kind: 'fuel', ...DIJON });
  expect(response.body).toMatchObject({ items: [DIJON] });
});
