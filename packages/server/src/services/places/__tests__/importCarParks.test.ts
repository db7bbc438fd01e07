import { expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { getPlaceRecord } from '../getPlace';
import { buildCarParkRow } from './support/feedFixtures';
import { startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

const OPERATOR_COLUMNS = {
  tag_accepted: '1',
  barrier_ref: 'GATE-7',
  intercom_phone: '01 99 00 12 34',
};

function importCarPark(overrides: Record<string, string> = {}) {
  return server.runImport(
    'car-parks',
    formatCsv([buildCarParkRow(overrides)], ';')
  );
}

async function importDetails(overrides: Record<string, string> = {}) {
  await importCarPark(overrides);
  return (await getOnlyPlace('car_park')).details;
}

test('reads capacity, height and the published tariff steps', async () => {
  expect(await importDetails()).toMatchObject({
    capacity: 250,
    maxHeightCm: 190,
    tariffSteps: [
      { maxHours: 1, priceCents: 150 },
      { maxHours: 24, priceCents: 1200 },
    ],
  });
});

test("the public file keeps the operator's columns", async () => {
  await importCarPark(OPERATOR_COLUMNS);
  await importCarPark({ nom: 'Halles Nord' });

  const { id } = await getOnlyPlace('car_park');
  expect(await getPlaceRecord(server.context, id)).toMatchObject({
    barrierRef: 'GATE-7',
    place: {
      name: 'Halles Nord',
      tagCompatible: true,
      details: { intercomPhone: '+33199001234', hasEntryButton: true },
    },
  });
});

test('an import removes no car park', async () => {
  await importCarPark();
  await importCarPark({ id: '21231-P-002' });

  expect(await searchPlaces('car_park')).toHaveLength(2);
});

test.each<Record<string, string>>([
  { barrier_ref: '' },
  { tag_accepted: '0' },
  { tarif_24h: '' },
  { tarif_24h: '0' },
])('there is no button with %o', async overrides => {
  await importCarPark(OPERATOR_COLUMNS);

  const details = await importDetails({ ...OPERATOR_COLUMNS, ...overrides });

  expect(details.hasEntryButton).toBe(false);
});

test('a paying car park with only zeros has no known tariff', async () => {
  expect(await importDetails({ tarif_1h: '0', tarif_24h: '0' })).toMatchObject({
    isFree: false,
    tariffSteps: [],
  });
});

test('keeps a free first hour', async () => {
  const { tariffSteps } = await importDetails({ tarif_1h: '0' });

  expect(tariffSteps[0]).toEqual({ maxHours: 1, priceCents: 0 });
});

test('rejects a row whose tariff is not an amount', async () => {
  expect((await importCarPark({ tarif_1h: 'cher' })).output).toContain(
    'line 2: tarif_1h "cher"'
  );
});

test('the API never shows the barrier reference', async () => {
  await importCarPark(OPERATOR_COLUMNS);
  const place = await getOnlyPlace('car_park');

  const response = await server.api.get(`/places/${place.id}`).expect(200);

  expect(JSON.stringify(place) + response.text).not.toContain('GATE-7');
});
