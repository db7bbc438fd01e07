import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';
import {
  startIsolatedServer,
  startSuiteServer,
} from '../../__tests__/support/testServer';
import {
  ALPHA_BOOTH,
  BETA_TOWN,
  buildRoadsXml,
  buildVehicle,
  createRoadsDirectory,
  DELTA_GANTRY,
  GAMMA_BOOTH,
  importTolls,
  NORTH,
  requestPlan,
  SOUTH,
} from '../../__tests__/support/tripFixtures';

const roadsDirectory = await createRoadsDirectory();
const spareDirectory = await createRoadsDirectory();
const server = await startSuiteServer({ ROADS_DIR: roadsDirectory });
await server.runImport('roads', buildRoadsXml());
await importTolls(server);

async function listSections(overrides = {}) {
  const { tollSections } = await requestPlan(server, overrides);
  return tollSections.map(({ name, amountCents }) => [name, amountCents]);
}

describe('tolls', () => {
  test.each([
    [1, 710, 150],
    [2, 1120, 250],
    [3, 1630, 350],
    [4, 2240, 450],
    [5, 450, 50],
  ])(
    'class %i pays the pair and the gantry',
    async (vehicleClass, pairCents, gantryCents) => {
      expect(
        await listSections({ vehicle: buildVehicle({ vehicleClass }) })
      ).toEqual([
        ['Alpha → Gamma', pairCents],
        ['Delta', gantryCents],
      ]);
    }
  );

  test('the way back has its own price', async () => {
    expect(await listSections({ origin: NORTH, destination: SOUTH })).toEqual([
      ['Delta', 150],
      ['Gamma → Alpha', 730],
    ]);
  });

  test('a published 0 is free', async () => {
    expect(
      await requestPlan(server, { origin: BETA_TOWN, destination: SOUTH })
    ).toMatchObject({
      tollCents: 0,
      tollsComplete: true,
    });
  });

  test('a blank price is not known', async () => {
    const vehicle = buildVehicle({ vehicleClass: 2 });
    expect(await listSections({ destination: BETA_TOWN, vehicle })).toEqual([
      ['Alpha → Beta', null],
    ]);
  });

  test('a start inside a closed section does not spoil the next section', async () => {
    expect(await listSections({ origin: { lat: 46.55, lng: 3 } })).toEqual([
      ['Gamma', null],
      ['Delta', 150],
    ]);
  });

  test('a start just past a gantry is not charged for it', async () => {
    const origin = { ...DELTA_GANTRY, lat: DELTA_GANTRY.lat + 0.0003 };
    expect(await listSections({ origin })).toEqual([['A99', null]]);
  });

  test('a trip from one booth to another pays their pair', async () => {
    expect(
      await listSections({ origin: ALPHA_BOOTH, destination: GAMMA_BOOTH })
    ).toEqual([['Alpha → Gamma', 710]]);
  });
});

describe('routes', () => {
  test('the polyline has precision 5', async () => {
    const points = polyline.decode((await requestPlan(server)).polyline);
    expect([points[0], points.at(-1)]).toEqual([
      [46, 3],
      [47, 3],
    ]);
  });

  test('avoidTolls does not start on a toll road', async () => {
    expect(
      await listSections({ origin: { lat: 46.12, lng: 3 }, avoidTolls: true })
    ).toEqual([]);
  });

  test('a lorry is not routed through a low tunnel', async () => {
    const vehicle = buildVehicle({ vehicleClass: 3 });
    const { error } = await requestPlan(server, { vehicle, avoidTolls: true });
    expect(error.code).toBe('no_route');
  });

  test('a lorry averages at most 90 km/h', async () => {
    const plan = await requestPlan(server, {
      vehicle: buildVehicle({ vehicleClass: 4 }),
    });
    expect(plan.durationMin).toBeGreaterThanOrEqual(
      Math.floor((plan.distanceKm / 90) * 60)
    );
  });

  test('a point 20 km from any road is named in the error', async () => {
    const { error } = await requestPlan(server, {
      origin: { lat: 45.82, lng: 3 },
    });
    expect(error).toMatchObject({
      code: 'no_road_nearby',
      fields: { origin: 'invalid' },
    });
  });

  test('32 concurrent plans are all answered', async () => {
    const plans = await Promise.all(
      Array.from({ length: 32 }, () => requestPlan(server))
    );
    expect(new Set(plans.map(plan => plan.tollCents))).toEqual(new Set([860]));
  });

  test.each([undefined, path.join(spareDirectory, 'empty')])(
    'planning without roads is not_configured (case %#)',
    async directory => {
      const emptyServer = await startIsolatedServer({ ROADS_DIR: directory });
      expect((await requestPlan(emptyServer)).error.code).toBe(
        'not_configured'
      );
    }
  );
});

describe('import roads', () => {
  test('the same extract, gzipped, changes nothing', async () => {
    const namesBefore = await readdir(roadsDirectory);
    const { exitCode } = await server.runImport(
      'roads',
      gzipSync(buildRoadsXml())
    );
    expect(exitCode).toBe(0);
    expect(await readdir(roadsDirectory)).toEqual(namesBefore);
  });

  test.each([
    ['truncated', buildRoadsXml().slice(0, -200)],
    ['roadless', '<osm version="0.6"></osm>'],
    ['corrupt PBF', new Uint8Array([0, 0, 0, 13, 1, 2, 3])],
  ])('a %s extract leaves the old roads in use', async (_, content) => {
    expect((await server.runImport('roads', content)).exitCode).toBe(1);
    expect((await requestPlan(server)).tollCents).toBe(860);
  });

  test('a running server uses newly imported roads', async () => {
    const otherServer = await startIsolatedServer({
      ROADS_DIR: spareDirectory,
    });
    await otherServer.runImport('roads', buildRoadsXml({ hasFreeRoad: false }));
    expect(
      (await requestPlan(otherServer, { avoidTolls: true })).error.code
    ).toBe('no_route');

    await otherServer.runImport('roads', buildRoadsXml());
    expect(
      (await requestPlan(otherServer, { avoidTolls: true })).tollSections
    ).toEqual([]);
  });
});
