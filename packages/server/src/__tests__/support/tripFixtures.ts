// A motorway due north along longitude 3, beside a slower free road:
//
//   SOUTH - Alpha = ramp to Beta = Gamma - Delta (free-flow gantry) - NORTH

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { formatOsmXml, withTollDirectory, type TollSet } from './roadFiles';
import type { TestServer } from './testServer';

export const SOUTH = { lat: 46, lng: 3 };
export const NORTH = { lat: 47, lng: 3 };
export const BETA_TOWN = { lat: 46.4, lng: 3.02 };
export const ALPHA_BOOTH = { lat: 46.1, lng: 3 };
export const GAMMA_BOOTH = { lat: 46.7, lng: 3 };
export const DELTA_GANTRY = { lat: 46.85, lng: 3 };

export const TOLL_SET: TollSet = {
  stations: [
    ['ALPHA', 'Alpha', 10, '[2]', 'close'],
    ['BETA', 'Beta', 11, '[9, 900]', 'close'],
    ['GAMMA', 'Gamma', 12, '[4]', 'close'],
    ['DELTA', 'Delta', '', '[6]', 'open'],
  ],
  pairs: [
    ['ALPHA', 'GAMMA', '7.10', '11.20', '16.30', '22.40', '4.50'],
    ['GAMMA', 'ALPHA', '7.30', '11.20', '16.30', '22.40', '4.50'],
    ['ALPHA', 'BETA', '3.40', '', '', '', ''],
    ['BETA', 'ALPHA', 0, 0, 0, 0, 0],
  ],
  barriers: [['DELTA', '1,5', '2,5', '3,5', '4,5', '0,5']],
};

/** The free road has a 3 m height limit. */
export function buildRoadsXml({ hasFreeRoad = true } = {}): string {
  const boothTags = (name: string) => ({ barrier: 'toll_booth', name });
  const south = { id: 1, ...SOUTH };
  const alpha = { id: 2, ...ALPHA_BOOTH, tags: boothTags('Alpha') };
  const junction = { id: 3, lat: 46.4, lng: 3 };
  const gamma = { id: 4, ...GAMMA_BOOTH, tags: boothTags('Gamma') };
  const bridgeStart = { id: 5, lat: 46.8, lng: 3 };
  const delta = {
    id: 6,
    ...DELTA_GANTRY,
    tags: { highway: 'toll_gantry', name: 'Delta' },
  };
  const bridgeEnd = { id: 7, lat: 46.9, lng: 3 };
  const north = { id: 8, ...NORTH };
  // 40 m from the motorway.
  const beta = { id: 9, lat: 46.4, lng: 3.0005, tags: boothTags('Beta') };

  const motorway = {
    highway: 'motorway',
    oneway: 'no',
    ref: 'A99',
    maxspeed: '130',
  };
  const tunnelStart = { id: 11, lat: 46.5, lng: 2.7 };
  const tunnelEnd = { id: 12, lat: 46.51, lng: 2.7 };
  const road = { highway: 'primary', maxspeed: '50' };
  const freeRoad = [
    { nodes: [south, tunnelStart], tags: road },
    { nodes: [tunnelStart, tunnelEnd], tags: { ...road, maxheight: '3' } },
    { nodes: [tunnelEnd, north], tags: road },
  ];
  return formatOsmXml([
    { nodes: [south, alpha], tags: motorway },
    { nodes: [alpha, junction, gamma], tags: { ...motorway, toll: 'yes' } },
    { nodes: [gamma, bridgeStart], tags: motorway },
    {
      nodes: [bridgeStart, delta, bridgeEnd],
      tags: { ...motorway, toll: 'yes' },
    },
    { nodes: [bridgeEnd, north], tags: motorway },
    { nodes: [junction, beta], tags: { highway: 'primary', toll: 'yes' } },
    { nodes: [beta, { id: 10, ...BETA_TOWN }], tags: { highway: 'primary' } },
    ...(hasFreeRoad ? freeRoad : []),
  ]);
}

/** Creates a ROADS_DIR for a whole test file. Await it at the top level. */
export async function createRoadsDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'voiela-roads-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}

export function importTolls(
  server: TestServer,
  overrides: Partial<TollSet> = {},
  validFrom = '2020-02-01'
) {
  return withTollDirectory({ ...TOLL_SET, ...overrides }, directory =>
    server.runOps('import', 'tolls', directory, '--valid-from', validFrom)
  );
}

/** Plans from SOUTH to NORTH unless `overrides` says otherwise, and returns the body. */
export async function requestPlan(
  { api }: Pick<TestServer, 'api'>,
  overrides = {}
) {
  const response = await api
    .post('/trips/plan')
    .send({ origin: SOUTH, destination: NORTH, ...overrides });
  return response.body;
}

export function buildVehicle(overrides = {}) {
  return {
    vehicleClass: 1,
    fuel: 'diesel',
    consumptionPer100: 6,
    ...overrides,
  };
}
