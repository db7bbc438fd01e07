import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import {
  buildRoadsXml,
  buildVehicle,
  createRoadsDirectory,
  requestPlan,
} from '@voiela/server/src/__tests__/support/tripFixtures';
import { DAY_MS } from '@voiela/shared';
import { describe, expect, test } from 'vitest';
import { importFuelStations } from '../../dev/demo/places/fuelFeed';

const NOW = Date.parse('2026-06-10T12:00Z');

function buildStation(
  name: string,
  lat: number,
  pricesMilliEuro: object,
  overrides = {}
) {
  const address = { brand: '', street: '1 rue Haute', town: 'Ville' };
  return {
    ...address,
    id: name,
    name,
    lat,
    lng: 3.001,
    pricesMilliEuro,
    updatedAt: new Date(NOW - DAY_MS),
    ...overrides,
  };
}

function buildCharger(name: string, latitude: number, powerKw: number) {
  const connector = {
    id: '1',
    standard: 'IEC_62196_T2_COMBO',
    power_type: 'DC',
    max_electric_power: powerKw * 1000,
  };
  return {
    id: name,
    name,
    country_code: 'FR',
    party_id: 'TST',
    coordinates: { latitude: String(latitude), longitude: '3.001' },
    evses: [{ uid: name, status: 'AVAILABLE', connectors: [connector] }],
  };
}

const server = await startSuiteServer({
  ROADS_DIR: await createRoadsDirectory(),
});
server.setTime(NOW);
await server.runImport('roads', buildRoadsXml());
await importFuelStations(
  server.context,
  [
    buildStation('cheap', 46.02, { diesel: 1600, sp95: 1900 }),
    buildStation('dear', 46.05, { diesel: 1700 }),
    buildStation(
      'outdated',
      46.06,
      { diesel: 1400, lpg: 900 },
      { updatedAt: new Date(NOW - 8 * DAY_MS) }
    ),
    buildStation('motorway', 46.65, { diesel: 1950 }, { isOnMotorway: true }),
    buildStation('distant', 46.9, { diesel: 1500 }, { lng: 3.2 }),
  ],
  'test'
);
await server.runImport(
  'ocpi',
  JSON.stringify([
    buildCharger('fast', 46.1, 50),
    buildCharger('faster', 46.2, 150),
    buildCharger('slow', 46.6, 22),
  ])
);

async function requestStops(fuel: string) {
  const { polyline } = await requestPlan(server);
  return (
    await server.api.post('/trips/stops').send({ polyline, fuel }).expect(200)
  ).body;
}

test.each([
  ['diesel', 'the mean of recent prices near the origin', 1650, 'nearby'],
  ['hybrid', 'SP95 where no E10 is sold', 1900, 'nearby'],
  ['lpg', 'the default without a recent price', 1000, 'default'],
  ['electric', 'the default', 450, 'default'],
])(
  'the price for %s is %s',
  async (fuel, _, unitPriceMilliEuro, unitPriceSource) => {
    expect(
      await requestPlan(server, { vehicle: buildVehicle({ fuel }) })
    ).toMatchObject({
      unitPriceMilliEuro,
      unitPriceSource,
    });
  }
);

describe('stops', () => {
  test('are the cheapest recent station of each part of the route', async () => {
    const { items } = await requestStops('diesel');
    expect(items.map(stop => stop.priceMilliEuro)).toEqual([1600, 1950]);
  });

  test("show the saving against the motorway's stations", async () => {
    const { items } = await requestStops('diesel');
    expect(items.map(stop => stop.savingMilliEuro)).toEqual([350, null]);
  });

  test('claim no saving without a motorway price', async () => {
    expect(await requestStops('petrol')).toMatchObject({
      grade: 'sp95',
      items: [{ savingMilliEuro: null }],
    });
  });

  test('are the most powerful fast chargers for an electric vehicle', async () => {
    const { items } = await requestStops('electric');
    expect(items.map(stop => stop.details.maxPowerKw)).toEqual([150]);
  });

  test.each(['??', 'a b', '~~~~~~@?'.repeat(9)])(
    'are refused for the polyline %s',
    async polyline => {
      await server.api
        .post('/trips/stops')
        .send({ polyline, fuel: 'diesel' })
        .expect(400);
    }
  );
});
