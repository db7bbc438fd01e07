import { gzipSync } from 'node:zlib';
import polyline from '@mapbox/polyline';
import { requestPlan } from '@voiela/server/src/__tests__/support/tripFixtures';
import { createApp } from '@voiela/server/src/app';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateMutations } from '../support/mutations';
import { prepareRequest, SAMPLE_BUILDERS } from '../support/sampleRequests';
import { createScenario, startConfiguredServer } from '../support/scenario';

const { server } = await startConfiguredServer();
const ROUTES = Object.keys(SAMPLE_BUILDERS);

function listRoutes({ stack = [] }): string[] {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map(
          method => `${method.toUpperCase()} ${route.path}`
        )
      : listRoutes(handle)
  );
}

async function prepareNewRequest(route) {
  return prepareRequest(route, await createScenario(server));
}

test('every route has a request in sampleRequests.ts', () => {
  const appRoutes = listRoutes(createApp(server.context).router);
  expect(ROUTES.toSorted()).toEqual(appRoutes.toSorted());
});

test.each(ROUTES)('%s answers bad input without a 5xx', async route => {
  let request = await prepareNewRequest(route);
  for (const { mutateInput, description } of generateMutations(
    request.sample
  )) {
    await server.context.pool.query(
      'delete from rate_limits; delete from login_attempts'
    );
    const response = await request.sendRequest(
      server.api,
      mutateInput(request.sample)
    );
    expect.soft(response.status, description).toBeLessThan(500);
    // An accepted write consumes the sample's id, token or account.
    if (response.ok && !route.startsWith('GET'))
      request = await prepareNewRequest(route);
  }
  // This proves that the mutations were made from a valid request.
  const response = await request.sendRequest(server.api);
  expect(response.status, response.text).toBeLessThan(300);
});

test.each([
  ['deep nesting', {}, `${'['.repeat(30_000)}${']'.repeat(30_000)}`, 400],
  [
    'an oversized body',
    {},
    JSON.stringify({ message: 'x'.repeat(70_000) }),
    413,
  ],
  [
    'gzip that unpacks past the limit',
    { 'Content-Encoding': 'gzip' },
    gzipSync(Buffer.alloc(10_000_000, ' ')),
    413,
  ],
  ['corrupt gzip', { 'Content-Encoding': 'gzip' }, '{}', 400],
  [
    'an unknown charset',
    { 'Content-Type': 'application/json; charset=x' },
    '{}',
    400,
  ],
  [
    'multipart without a boundary',
    { 'Content-Type': 'multipart/form-data' },
    'x',
    400,
  ],
  [
    'truncated multipart',
    { 'Content-Type': 'multipart/form-data; boundary=x' },
    '--x\r\n',
    400,
  ],
])('%s is refused', async (_name, headers, body, expectedStatus) => {
  const response = await fetch(`${server.url}/tickets`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
  expect(response.status).toBe(expectedStatus);
});

test('a malformed escape in the path is refused', async () => {
  await server.api.get('/places/%E0%80').expect(400);
});

test.each([90, 80, -89.99])(
  'a trip from latitude %d has no road nearby',
  async lat => {
    const { error } = await requestPlan(server, { origin: { lat, lng: 180 } });
    expect(error.code).toBe('no_road_nearby');
  }
);

test('a polyline over a pole or the antimeridian causes no 5xx', async () => {
  const pointArbitrary = fc.tuple(
    fc.constantFrom(50, 50.01, 89.99, 90),
    fc.constantFrom(-180, -179.99, 0, 179.99, 180)
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(pointArbitrary, { minLength: 2, maxLength: 3 }),
      async points => {
        const { status } = await server.api
          .post('/trips/stops')
          .send({ fuel: 'diesel', polyline: polyline.encode(points) });
        expect([200, 400]).toContain(status);
      }
    )
  );
});
