import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import polyline from '@mapbox/polyline';
import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import {
  buildTicketRequest,
  PNG_BYTES,
} from '@voiela/server/src/__tests__/support/ticketFixtures';
import {
  buildRoadsXml,
  createRoadsDirectory,
  NORTH,
  SOUTH,
} from '@voiela/server/src/__tests__/support/tripFixtures';
import { MAX_PENDING_COUNT_PER_CLIENT } from '@voiela/server/src/middleware/concurrencyLimiting';
import { UPLOAD_LIMIT } from '@voiela/server/src/middleware/uploadLimiting';
import { beforeEach, describe, expect, test } from 'vitest';
import { lockTable } from '../support/lockTable';
import { waitUntil } from '../support/waitUntil';

// Above UPLOAD_LIMIT.maxRunning, so that the pool is not what bounds uploads.
const POOL_SIZE = 15;

const server = await startSuiteServer({
  DATABASE_POOL_SIZE: String(POOL_SIZE),
  ROADS_DIR: await createRoadsDirectory(),
});
const { pool } = server.context;
await server.runImport('roads', buildRoadsXml());
const subscriber = await server.createSubscriber();

beforeEach(() => pool.query('delete from rate_limits'));

/** The general rate limiter counts each request just before its route runs. */
function waitForRoutedRequests(requestCount) {
  return waitUntil(async () => {
    const { rows } = await pool.query(
      `select sum(points) from rate_limits where key like 'requests:%'`
    );
    return rows[0].sum >= requestCount;
  });
}

/** Returns a promise of each response, once every request has reached its route. */
async function startRequests(requestCount, sendRequest) {
  const responses = Array.from({ length: requestCount }, (_, index) =>
    Promise.resolve(sendRequest(index))
  );
  await waitForRoutedRequests(requestCount);
  return responses;
}

function requestStops() {
  const points = [SOUTH, NORTH].map(({ lat, lng }) => [lat, lng]);
  return server.api
    .post('/trips/stops')
    .send({ fuel: 'diesel', polyline: polyline.encode(points) });
}

test.each([
  [
    'address searches',
    'geocoding_words',
    () => server.api.get('/geocode?q=xqzw+vbnk'),
  ],
  [
    'trip plans',
    'places',
    () =>
      server.api
        .post('/trips/plan')
        .send({ origin: SOUTH, destination: NORTH }),
  ],
  ['trip stops', 'places', requestStops],
  [
    'reports',
    'charges',
    () =>
      subscriber.api.get(
        '/consumption/report?from=2025-03-01&to=2025-03-31&format=csv'
      ),
  ],
])(
  'slow %s leave connections for other routes',
  async (_name, tableName, sendRequest) => {
    const lock = await lockTable(server, tableName);
    const responses = await startRequests(2 * POOL_SIZE, () =>
      sendRequest().expect(200)
    );
    await lock.waitForBlockedQueries();
    await subscriber.api.get('/tags').expect(200);
    expect(await lock.countBlockedQueries()).toBeLessThan(POOL_SIZE / 2);
    await lock.release();
    await Promise.all(responses);
  }
);

test("a request past a client's queue is refused without waiting", async () => {
  const lock = await lockTable(server, 'places');
  const responses = await startRequests(
    MAX_PENDING_COUNT_PER_CLIENT + 1,
    requestStops
  );
  expect((await Promise.race(responses)).status).toBe(503);
  await lock.release();
  await Promise.all(responses);
});

describe('uploads', () => {
  const UPLOAD_COUNT = UPLOAD_LIMIT.maxRunning + 2;
  const buildClientHeaders = clientIndex => ({
    'X-Forwarded-For': `192.0.2.${clientIndex}`,
  });

  function uploadTicket(clientIndex) {
    return server.api
      .post('/tickets')
      .set(buildClientHeaders(clientIndex))
      .field(buildTicketRequest())
      .attach('attachment', PNG_BYTES, 'photo.png')
      .expect(200);
  }

  /** Starts uploads whose bodies never end. Returns a function that aborts them. */
  async function startStalledUploads(clientIndex) {
    const uploads = Array.from({ length: UPLOAD_COUNT }, () =>
      createHttpRequest(`${server.url}/tickets`, {
        method: 'POST',
        headers: {
          ...buildClientHeaders(clientIndex),
          'Content-Type': 'multipart/form-data; boundary=x',
        },
      })
    );
    uploads.forEach(upload => upload.write('--x\r\n'));
    await waitForRoutedRequests(UPLOAD_COUNT);
    return () =>
      Promise.all(uploads.map(upload => once(upload.destroy(), 'error')));
  }

  test('past the limit wait for their turn', async () => {
    const lock = await lockTable(server, 'tickets');
    const responses = await startRequests(UPLOAD_COUNT, uploadTicket);
    await lock.waitForBlockedQueries(UPLOAD_LIMIT.maxRunning);
    await server.api.get('/health').expect(200);
    expect(await lock.countBlockedQueries()).toBe(UPLOAD_LIMIT.maxRunning);
    await lock.release();
    await Promise.all(responses);
  });

  test('that stall do not block another client', async () => {
    const abortUploads = await startStalledUploads(1);
    await uploadTicket(2);
    await abortUploads();
  });

  test('that are aborted give up their turn', async () => {
    const abortUploads = await startStalledUploads(1);
    await abortUploads();
    await uploadTicket(1);
  });
});
