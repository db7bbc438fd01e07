import { expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { geocodeText } from '../search/geocodeText';
import { listTowns } from '../towns/listTowns';
import { buildBanRow, buildBestRow } from './addressFixtures';

const server = await startSuiteServer();
const { db } = server.context;
const importRows = (...rows: object[]) =>
  server.runImport('addresses', formatCsv(rows, ';'));
const findFirst = async (q: string) => (await geocodeText(db, { q }))[0];

const NANTES = {
  code_insee: '44109',
  code_postal: '44000',
  nom_commune: 'Nantes',
};
/** A commune that GeoNames lacks. */
const ROCHEFOURCHAT = {
  code_insee: '26274',
  code_postal: '26340',
  nom_commune: 'Rochefourchat',
  lat: 44.599,
  lon: 5.248,
};

await importRows(buildBanRow(), buildBanRow(ROCHEFOURCHAT));

test('the first address import loads the packaged towns', async () => {
  const [largestTown] = await listTowns(db);
  expect(largestTown).toMatchObject({ name: 'Paris', postcode: '75001' });
});

test('addresses position a commune that the packages cannot', async () => {
  expect(await findFirst('Rochefourchat')).toMatchObject({
    label: 'Rochefourchat, Drôme',
    lat: 44.599,
    lng: 5.248,
  });
});

test('a repeated town import keeps every town as it is', async () => {
  const { output } = await server.runOps('import', 'towns');
  expect(output).toContain('towns written: 0');
  expect(await findFirst('Rochefourchat')).toMatchObject({ kind: 'town' });
});

test('a repeated address import writes nothing', async () => {
  const { output } = await importRows(buildBanRow(ROCHEFOURCHAT));
  expect(output).toContain('streets written: 0, towns written: 0');
});

test("a file leaves other municipalities' addresses", async () => {
  await importRows(buildBanRow(NANTES));
  expect(await findFirst('12 rue Victor Hugo Lyon')).toMatchObject({
    label: '12 Rue Victor Hugo, 69002 Lyon',
  });
});

test("a file replaces its own municipalities' addresses", async () => {
  await importRows(buildBanRow({ ...NANTES, nom_voie: 'Rue Crébillon' }));
  await importRows(buildBanRow({ ...NANTES, nom_voie: 'Allée Crébillon' }));
  const results = await geocodeText(db, { q: 'crebillon nantes' });
  expect(results.map(result => result.name)).toEqual(['Allée Crébillon']);
});

test('a file cut off inside a row is refused, and changes nothing', async () => {
  const rows = [buildBanRow({ nom_voie: 'Rue Sala' }), buildBanRow()];
  const content = formatCsv(rows, ';').slice(0, -12);
  const { exitCode, output } = await server.runImport('addresses', content);
  expect(exitCode).toBe(1);
  expect(output).toContain('truncated');
  expect(await findFirst('12 rue Victor Hugo Lyon')).toMatchObject({
    kind: 'address',
  });
});

test.each([
  ['another layout', { name: 'Lyon' }, 'required columns'],
  ['no valid row', buildBanRow({ lat: '' }), 'no valid, current address'],
])('a file with %s is refused', async (_name, row, message) => {
  const { exitCode, output } = await importRows(row);
  expect(exitCode).toBe(1);
  expect(output).toContain(message);
});

test('a swapped position is rejected with its line', async () => {
  const { exitCode, output } = await importRows(
    buildBanRow({ lat: 4.83, lon: 45.75 }),
    buildBanRow()
  );
  expect(exitCode).toBe(2);
  expect(output).toContain('line 2: lat "4.83"');
});

test('restores the leading zeros that a spreadsheet strips', async () => {
  await importRows(
    buildBanRow({ code_insee: 1283, code_postal: 1100, nom_commune: 'Oyonnax' })
  );
  expect(await findFirst('rue victor hugo oyonnax')).toMatchObject({
    area: '01100 Oyonnax',
  });
});

test("a street's rows need not be adjacent", async () => {
  const { output } = await importRows(
    buildBanRow({ ...NANTES, numero: 1 }),
    buildBanRow({ ...NANTES, nom_voie: 'Rue Scribe' }),
    buildBanRow({ ...NANTES, numero: 2 })
  );
  expect(output).toContain('streets written: 2');
});

test('a retired Belgian address is skipped', async () => {
  const { exitCode } = await importRows(
    buildBestRow(),
    buildBestRow({ house_number: '18', status: 'retired' })
  );
  expect(exitCode).toBe(0);
  expect(await findFirst('Wetstraat 18')).toMatchObject({ kind: 'street' });
});

test('a Belgian file supplies its postcodes', async () => {
  await importRows(buildBestRow({ postcode: '1020', 'EPSG:4326_lat': 50.88 }));
  expect(await findFirst('1020 Bruxelles')).toMatchObject({
    label: 'Bruxelles, Belgique',
    lat: 50.88,
  });
});
