import { expect, test } from 'vitest';
import {
  buildFeatureCollection,
  buildFuelFeed,
  buildStationXml,
  buildWashFeature,
  WASH_SERVICE_XML,
} from './support/feedFixtures';
import { startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

function importFeatures(...overrides: object[]) {
  return server.runImport(
    'car-washes',
    buildFeatureCollection(...overrides.map(buildWashFeature))
  );
}

function importStationWash(lat: number) {
  return server.runImport(
    'fuel',
    buildFuelFeed(buildStationXml({ lat, content: WASH_SERVICE_XML }))
  );
}

test('reads the OpenStreetMap tags', async () => {
  const tags = {
    amenity: 'car_wash',
    brand: 'Lustrala',
    automated: 'yes',
    maxheight: '2.3',
    opening_hours: '24/7',
  };
  await importFeatures({ properties: tags });

  expect((await getOnlyPlace('car_wash')).details).toEqual({
    brand: 'Lustrala',
    washTypes: ['automatic'],
    maxHeightCm: 230,
    openingHours: { type: 'always' },
  });
});

test('places a building at its centre', async () => {
  const ring = [
    [5, 47.3],
    [5.002, 47.3],
    [5.002, 47.302],
    [5, 47.3],
  ];
  await importFeatures({ geometry: { type: 'Polygon', coordinates: [ring] } });

  expect(await getOnlyPlace('car_wash')).toMatchObject({
    lat: 47.301,
    lng: 5.001,
  });
});

test('skips other amenities', async () => {
  await importFeatures({}, { id: 'node/2', properties: { amenity: 'bench' } });

  expect(await searchPlaces('car_wash')).toHaveLength(1);
});

test('rejects a feature without a geometry', async () => {
  const { output } = await importFeatures({}, { id: 'node/2', geometry: null });

  expect(output).toContain('item 2: has no position');
});

test('a name with quotes and control characters stays text', async () => {
  await importFeatures({
    properties: { amenity: 'car_wash', name: '"A\\B"\0\ud800<b>' },
  });

  expect((await getOnlyPlace('car_wash')).name).toBe('"A\\B" <b>');
});

test("a mapped wash hides a fuel station's wash 30 m away", async () => {
  await importFeatures({});
  await importStationWash(47.3203);

  expect((await getOnlyPlace('car_wash')).name).toBe('Lustrala');
});

test("a fuel station's wash hides a mapped wash without details", async () => {
  await importStationWash(47.3203);
  await importFeatures({ properties: { amenity: 'car_wash' } });

  expect((await getOnlyPlace('car_wash')).name).toBe('Station Dijon');
});

test('washes of two sources 200 m apart are two places', async () => {
  await importFeatures({});
  await importStationWash(47.3218);

  expect(await searchPlaces('car_wash')).toHaveLength(2);
});
