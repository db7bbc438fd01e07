import { expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { importPlaces } from '../pipeline/importPlaces';
import {
  buildCarParkRow,
  buildFeatureCollection,
  buildFuelFeed,
  buildIrveRow,
  buildLocation,
  buildPriceXml,
  buildStationXml,
  buildWashFeature,
  DIJON,
  WASH_SERVICE_XML,
} from './support/feedFixtures';
import { startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

const VALID_FILES = Object.entries({
  fuel: buildFuelFeed(buildStationXml(), buildStationXml({ id: 2 })),
  ev: formatCsv([
    buildIrveRow(),
    buildIrveRow({ id_pdc_itinerance: 'FRWATE2' }),
  ]),
  ocpi: JSON.stringify({
    data: [buildLocation()],
    status_message: 'Success, with one location',
  }),
  'car-parks': formatCsv([buildCarParkRow(), buildCarParkRow({ id: 'P-2' })]),
  'car-washes': buildFeatureCollection(
    buildWashFeature(),
    buildWashFeature({ id: 'node/2' })
  ),
});

function importStations(ids: number[], ...options: string[]) {
  const stations = ids.map(id => buildStationXml({ id }));
  return server.runImport('fuel', buildFuelFeed(...stations), ...options);
}

/** xmin changes whenever a row is written. */
async function listRowVersions(): Promise<object[]> {
  const { rows } = await server.context.pool.query<object>(
    'select id, xmin from places order by id'
  );
  return rows;
}

test.each(VALID_FILES)(
  'a repeated %s import writes no place',
  async (command, file) => {
    await server.runImport(command, file);
    const versions = await listRowVersions();

    expect((await server.runImport(command, file)).exitCode).toBe(0);
    expect(await listRowVersions()).toEqual(versions);
  }
);

test.each(VALID_FILES)(
  'a truncated %s file is refused',
  async (command, file) => {
    const result = await server.runImport(
      command,
      Buffer.from(file).subarray(0, -15)
    );

    expect(result.exitCode).toBe(1);
    expect(result.output).toContain('truncated');
    expect(await listRowVersions()).toEqual([]);
  }
);

test.each(VALID_FILES)(
  'an empty or wrong file leaves the %s places',
  async (command, file) => {
    await server.runImport(command, file);
    const versions = await listRowVersions();
    const otherFormats = VALID_FILES.filter(([other]) => other !== command).map(
      ([, content]) => content
    );

    for (const content of [
      '',
      '[]',
      '<pdv_liste/>',
      '<html></html>',
      '['.repeat(5000),
      ...otherFormats,
    ]) {
      expect((await server.runImport(command, content)).exitCode).toBe(1);
    }
    expect(await listRowVersions()).toEqual(versions);
  }
);

test('a place keeps its id when its content changes', async () => {
  await importStations([1]);
  const { id } = await getOnlyPlace('fuel');

  await server.runImport(
    'fuel',
    buildFuelFeed(
      buildStationXml({ lat: 47.33, content: buildPriceXml('1.9') })
    )
  );

  expect(await getOnlyPlace('fuel')).toMatchObject({ id, lat: 47.33 });
});

test('an import may remove half of its source', async () => {
  await importStations([1, 2, 3, 4]);
  await importStations([1, 2]);

  expect(await searchPlaces('fuel')).toHaveLength(2);
});

test('an import that would remove over half of its source is refused', async () => {
  await importStations([1, 2, 3]);

  const result = await importStations([1, 4, 5]);

  expect(result.exitCode).toBe(1);
  expect(result.output).toContain('remove 2 of the 3 places');
});

test('--replace allows the removal of over half', async () => {
  await importStations([1, 2, 3]);
  await importStations([1], '--replace');

  expect(await searchPlaces('fuel')).toHaveLength(1);
});

test('an import leaves the places of another source', async () => {
  await importStations([1, 2]);
  await importStations([3], '--source', 'motorways', '--replace');

  expect(await searchPlaces('fuel')).toHaveLength(3);
});

test('two commands with one source name do not replace each other', async () => {
  await server.runImport(
    'fuel',
    buildFuelFeed(buildStationXml({ lat: 47.4, content: WASH_SERVICE_XML }))
  );
  await server.runImport(
    'car-washes',
    buildFeatureCollection(buildWashFeature()),
    '--source=fuel',
    '--replace'
  );

  expect(await searchPlaces('car_wash')).toHaveLength(2);
});

test('a search during an import returns the old places', async () => {
  await importStations([1]);
  const oldPlace = await getOnlyPlace('fuel');

  await importPlaces(
    server.context,
    { replace: true },
    async ({ stagePlaces }) => {
      await stagePlaces([
        {
          ...oldPlace,
          ...DIJON,
          name: 'New',
          source: 'fuel:fuel',
          sourceRef: '2',
        },
      ]);
      expect(await getOnlyPlace('fuel')).toEqual(oldPlace);
      return { replacedSources: ['fuel:fuel'] };
    }
  );

  expect((await getOnlyPlace('fuel')).name).toBe('New');
});
