import { randomUUID } from 'node:crypto';
import { computeDistanceM, MAX_SEARCH_RADIUS_M } from '@voiela/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { getMeanFuelPrice } from '../getMeanFuelPrice';
import { searchPlacesAlongRoute } from '../searchPlacesAlongRoute';
import {
  buildCarParkRow,
  buildFuelFeed,
  buildIrveRow,
  buildPriceXml,
  buildStationXml,
  DIJON,
} from './support/feedFixtures';
import { startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

function importStations(stations: Parameters<typeof buildStationXml>[0][]) {
  const elements = stations.map((station, index) =>
    buildStationXml({ id: index + 1, ...station })
  );
  return server.runImport('fuel', buildFuelFeed(...elements));
}

describe('GET /places', () => {
  test('agrees with a haversine scan for any centre, radius and limit', async () => {
    const positions = Array.from({ length: 100 }, (_, index) => ({
      lat: 46.8 + Math.floor(index / 10) * 0.11,
      lng: 4.3 + (index % 10) * 0.17,
    }));
    await importStations(positions);
    const queries = fc.record({
      lat: fc.double({ min: 46.5, max: 48, noNaN: true }),
      lng: fc.double({ min: 4, max: 6, noNaN: true }),
      radius: fc.integer({ min: 1, max: 50_000 }),
      limit: fc.integer({ min: 1, max: 60 }),
    });

    await fc.assert(
      fc.asyncProperty(queries, async query => {
        const expectedDistances = positions
          .map(position => computeDistanceM(query, position))
          .filter(distanceM => distanceM <= query.radius)
          .sort((first, second) => first - second)
          .slice(0, query.limit);
        const places = await searchPlaces('fuel', query);
        expect(places.map(place => place.distanceM)).toEqual(
          expectedDistances.map(Math.round)
        );
      }),
      { numRuns: 30 }
    );
  });

  test.each([
    [1, true],
    [2, false],
  ])(
    'with limit %i of 2 matches, truncated is %s',
    async (limit, truncated) => {
      await importStations([{}, {}, { lat: 48 }]);

      const response = await server.api
        .get('/places')
        .query({ kind: 'fuel', ...DIJON, limit });

      expect(response.body).toMatchObject({ truncated });
    }
  );

  test('sort=price finds the cheapest of the whole radius', async () => {
    await importStations([
      {},
      { lat: 47.33 },
      { lat: 47.7, content: buildPriceXml('1.6') },
      { lat: 47.78, content: buildPriceXml('1.5') },
    ]);

    expect(
      await searchPlaces('fuel', { grade: 'diesel', sort: 'price', limit: 2 })
    ).toMatchObject([{ lat: 47.7 }, DIJON]);
  });

  test('sort=price agrees with a full scan across degrees of latitude', async () => {
    const stations = Array.from({ length: 60 }, (_, index) => ({
      lat: 45.7 + index * 0.05,
      lng: 5,
      priceMilliEuro: 1500 + ((index * 37) % 60),
    }));
    await importStations(
      stations.map(({ priceMilliEuro, ...position }) => ({
        ...position,
        content: buildPriceXml((priceMilliEuro / 1000).toFixed(3)),
      }))
    );

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 4600, max: 4800 }),
        async hundredths => {
          const query = {
            lat: hundredths / 100,
            lng: 5,
            radius: MAX_SEARCH_RADIUS_M,
            limit: 10,
          };
          const expectedPrices = stations
            .filter(station => computeDistanceM(query, station) <= query.radius)
            .map(station => station.priceMilliEuro)
            .sort((first, second) => first - second)
            .slice(0, query.limit);
          const places = await searchPlaces('fuel', {
            ...query,
            grade: 'diesel',
            sort: 'price',
          });
          expect(
            places.map(place => place.details.fuelPrices[0].priceMilliEuro)
          ).toEqual(expectedPrices);
        }
      ),
      { numRuns: 30 }
    );
  });

  test('grade keeps the stations that have its price', async () => {
    await importStations([
      {},
      { lat: 47.4, content: buildPriceXml('0.8', { name: 'E85' }) },
    ]);

    expect(await searchPlaces('fuel', { grade: 'e85' })).toMatchObject([
      { lat: 47.4 },
    ]);
  });

  test.each([
    [{ minPowerKw: 150 }, 1],
    [{ connector: 'ccs', minPowerKw: 150 }, 1],
    [{ connector: 'type2', minPowerKw: 50 }, 0],
    [{ connector: 'chademo' }, 0],
  ])(
    'the filter %o matches %i mixed charging place',
    async (filter, expectedCount) => {
      const fastPoint = {
        id_pdc_itinerance: 'FRWATE2',
        prise_type_2: '0',
        prise_type_combo_ccs: '1',
        puissance_nominale: '150',
      };
      await server.runImport(
        'ev',
        formatCsv([buildIrveRow(), buildIrveRow(fastPoint)])
      );

      expect(await searchPlaces('ev', filter)).toHaveLength(expectedCount);
    }
  );

  test.each([
    [{ tagAccepted: true }, ['Low']],
    [{ heightCm: 190 }, ['Low', 'Open air']],
    [{ heightCm: 191 }, ['Open air']],
  ])('the filter %o keeps the car parks %j', async (filter, expectedNames) => {
    const rows = [
      buildCarParkRow({ nom: 'Low', tag_accepted: '1' }),
      buildCarParkRow({
        id: 'P-2',
        nom: 'Open air',
        Ylat: '47.4',
        hauteur_max: 'N/A',
      }),
    ];
    await server.runImport('car-parks', formatCsv(rows));

    const places = await searchPlaces('car_park', filter);

    expect(places.map(place => place.name)).toEqual(expectedNames);
  });

  test.each([
    ['kind', 'castle'],
    ['lat', '91'],
    ['lng', 'NaN'],
    ['radius', '50001'],
    ['limit', '501'],
    ['heightCm', '1.5'],
    ['sort', 'price'],
  ])('refuses %s=%s', async (name, value) => {
    const response = await server.api
      .get('/places')
      .query({ kind: 'fuel', ...DIJON, [name]: value })
      .expect(400);

    expect(response.body).toHaveProperty(['error', 'fields', name]);
  });

  test('accepts a coordinate too small for floating-point products', async () => {
    expect(
      await searchPlaces('fuel', { lat: '5e-324', lng: '5e-324' })
    ).toEqual([]);
  });
});

describe('GET /places/:id', () => {
  test('gives a visitor and a subscriber the place that a search lists', async () => {
    await importStations([{}]);
    const place = await getOnlyPlace('fuel');
    const subscriber = await server.createSubscriber();

    for (const api of [server.api, subscriber.api]) {
      const response = await api.get(`/places/${place.id}`);
      expect(response.body).toEqual({ ...place, distanceM: undefined });
    }
  });

  test('answers 404 for an unknown or malformed id', async () => {
    for (const id of [randomUUID(), 'abc']) {
      expect((await server.api.get(`/places/${id}`)).status).toBe(404);
    }
  });
});

describe('getMeanFuelPrice', () => {
  test('averages only the fresh prices within the radius', async () => {
    await importStations([
      { content: buildPriceXml('1.7') },
      { content: buildPriceXml('1.9') },
      { content: buildPriceXml('1.1', { time: '2026-06-20 08:00:00' }) },
      { content: buildPriceXml('1.2'), lat: 47.78 },
    ]);

    expect(await getMeanFuelPrice(server.context, 'diesel', DIJON)).toEqual({
      priceMilliEuro: 1800,
      stationCount: 2,
    });
  });

  test.each([
    [DIJON.lat, 1700],
    [DIJON.lat + 0.3, 1900],
  ])(
    'widens only until it has a price: from latitude %d, %i',
    async (lat, priceMilliEuro) => {
      await importStations([
        { content: buildPriceXml('1.7'), lat },
        { content: buildPriceXml('2.1'), lat: DIJON.lat + 0.4 },
      ]);

      expect(
        await getMeanFuelPrice(server.context, 'diesel', DIJON)
      ).toMatchObject({ priceMilliEuro });
    }
  );

  test('returns null where the grade is not sold', async () => {
    await importStations([{}]);

    expect(await getMeanFuelPrice(server.context, 'lpg', DIJON)).toBeNull();
  });
});

describe('searchPlacesAlongRoute', () => {
  const search = {
    kind: 'fuel' as const,
    points: [
      { lat: 47, lng: 5 },
      { lat: 48, lng: 5 },
    ],
    corridorWidthM: 1_000,
  };

  test('lists the corridor in driving order, also between distant vertices', async () => {
    await importStations([
      { lat: 47.9, lng: 5 },
      { lat: 47.5, lng: 5.01 },
      { lat: 47.5, lng: 5.02 },
      { lat: 48.02, lng: 5 },
    ]);

    expect(await searchPlacesAlongRoute(server.context, search)).toMatchObject([
      { lat: 47.5, distanceM: 751, routeOffsetM: 55_598 },
      { lat: 47.9, distanceM: 0, routeOffsetM: 100_076 },
    ]);
  });

  test('spreads a limited result over the route', async () => {
    await importStations(
      [47.1, 47.3, 47.6, 47.9].map(lat => ({ lat, lng: 5 }))
    );

    expect(
      await searchPlacesAlongRoute(server.context, { ...search, limit: 2 })
    ).toMatchObject([{ lat: 47.1 }, { lat: 47.6 }]);
  });
});
