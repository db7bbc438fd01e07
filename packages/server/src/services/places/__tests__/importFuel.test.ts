import { expect, test } from 'vitest';
import { withTempFile } from '../../../__tests__/support/tempFiles';
import {
  buildFuelFeed,
  buildPriceXml,
  buildStationXml,
  DIJON,
  WASH_SERVICE_XML,
} from './support/feedFixtures';
import { startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

async function importStationDetails(content: string) {
  await server.runImport('fuel', buildFuelFeed(buildStationXml({ content })));
  return (await getOnlyPlace('fuel')).details;
}

function importWithNames(names: object) {
  return withTempFile(JSON.stringify(names), file =>
    server.runImport('fuel', buildFuelFeed(buildStationXml()), '--names', file)
  );
}

test('decodes the encoding that the file declares', async () => {
  await server.runImport('fuel', buildFuelFeed(buildStationXml()));

  expect((await getOnlyPlace('fuel')).address).toBe(
    '1 allée du Pré, 21000 Dijon'
  );
});

test.each(['1.815', '1815'])(
  'reads the price %s with its Paris time',
  async value => {
    const { fuelPrices } = await importStationDetails(buildPriceXml(value));

    expect(fuelPrices).toEqual([
      {
        grade: 'diesel',
        priceMilliEuro: 1815,
        updatedAt: '2026-07-01T06:00:00.000Z',
      },
    ]);
  }
);

test.each(['0.001', '7.9', '', 'abc'])(
  'drops the price "%s" and keeps the station',
  async value => {
    const { fuelPrices } = await importStationDetails(buildPriceXml(value));

    expect(fuelPrices).toEqual([]);
  }
);

test('takes the latest price of a yearly history', async () => {
  const { fuelPrices } = await importStationDetails(
    buildPriceXml('1.7') + buildPriceXml('1.6', { time: '2026-01-05T09:00:00' })
  );

  expect(fuelPrices).toMatchObject([{ priceMilliEuro: 1700 }]);
});

test.each([
  [
    'a temporary shortage',
    'debut="2026-07-01 09:00:00" fin="" type="temporaire"',
    0,
    ['diesel'],
  ],
  [
    'a grade no longer sold',
    'debut="2026-07-01 09:00:00" fin="" type="definitive"',
    0,
    [],
  ],
  [
    'an ended shortage',
    'debut="2026-07-01 09:00:00" fin="2026-07-01 19:00:00"',
    1,
    [],
  ],
  [
    'a shortage older than the price',
    'debut="2026-06-01 09:00:00" fin=""',
    1,
    [],
  ],
])('reads %s', async (_, attributes, priceCount, outOfStockGrades) => {
  const details = await importStationDetails(
    `${buildPriceXml('1.8')}<rupture nom="Gazole" ${attributes}/>`
  );

  expect(details.fuelPrices).toHaveLength(priceCount);
  expect(details.outOfStockGrades).toEqual(outOfStockGrades);
});

test('ignores unknown elements, grades and services', async () => {
  const details = await importStationDetails(
    `<note>x</note>${buildPriceXml('2', { name: 'HVO' })}<services><service>Piscine</service><service>Wifi</service></services>`
  );

  expect(details).toMatchObject({ fuelPrices: [], services: ['wifi'] });
});

test('leaves out the days whose hours are a placeholder', async () => {
  const { openingHours } =
    await importStationDetails(`<horaires automate-24-24="">
    <jour id="1" ferme=""><horaire ouverture="07.00" fermeture="19.30"/></jour>
    <jour id="2" ferme=""><horaire ouverture="01.00" fermeture="01.00"/></jour>
    <jour id="7" ferme="1"/></horaires>`);

  expect(openingHours).toEqual({
    type: 'weekly',
    rules: [
      {
        firstDay: 1,
        lastDay: 1,
        periods: [{ opens: '07:00', closes: '19:30' }],
      },
      { firstDay: 7, lastDay: 7, periods: [] },
    ],
  });
});

test('skips a closed station', async () => {
  const closedStation = buildStationXml({
    id: 2,
    content: '<fermeture type="D" debut="2026-01-01T00:00:00" fin=""/>',
  });
  await server.runImport(
    'fuel',
    buildFuelFeed(buildStationXml(), closedStation)
  );

  expect(await searchPlaces('fuel')).toHaveLength(1);
});

test('rejects a station without a position, with its line', async () => {
  const result = await server.runImport(
    'fuel',
    buildFuelFeed(buildStationXml(), buildStationXml({ id: 2, lat: 0, lng: 0 }))
  );

  expect(result.exitCode).toBe(2);
  expect(result.output).toContain('line 4: station 2 has no position');
});

test('a station with a wash is also a car wash', async () => {
  await importStationDetails(WASH_SERVICE_XML);

  expect(await getOnlyPlace('car_wash')).toMatchObject({
    ...DIJON,
    details: { washTypes: ['automatic'] },
  });
});

test('names outlast an import without --names', async () => {
  await importWithNames({ 1: { name: 'Octalis Gare', brand: 'Octalis' } });
  await server.runImport('fuel', buildFuelFeed(buildStationXml()));

  expect(await getOnlyPlace('fuel')).toMatchObject({
    name: 'Octalis Gare',
    details: { brand: 'Octalis' },
  });
});

test('refuses a --names file without names', async () => {
  expect((await importWithNames({ data: [] })).exitCode).toBe(1);
});
