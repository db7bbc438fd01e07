import { gzipSync } from 'node:zlib';
import { withTempFile } from '@voiela/server/src/__tests__/support/tempFiles';
import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import {
  buildRoadsXml,
  createRoadsDirectory,
  importTolls,
  TOLL_SET,
} from '@voiela/server/src/__tests__/support/tripFixtures';
import { runAudited } from '@voiela/server/src/services/audit/runAudited';
import { InputError } from '@voiela/server/src/services/imports/errors';
import {
  buildFuelFeed,
  buildLocation,
  buildStationXml,
} from '@voiela/server/src/services/places/__tests__/support/feedFixtures';
import { hasErrorCode } from '@voiela/shared';
import { describe, expect, test, vi } from 'vitest';
import { PARTNER_CAR_PARK, startSuitePartner } from '../../fixtures/partner';
import { generateMutations } from '../support/mutations';
import { SAMPLE_IMPORTS, TAG_NUMBER } from '../support/sampleImports';

// The spy exposes the class of a command's error, which its output does not show.
vi.mock('@voiela/server/src/services/audit/runAudited', { spy: true });

const FILE_KINDS = [
  ...new Set(SAMPLE_IMPORTS.map(({ kind }) => kind)),
  'roads',
  'tolls',
];
const OVERSIZED_ARCHIVE = gzipSync(Buffer.alloc(20 * 1024 ** 2, 'x'));

const partner = await startSuitePartner();
const server = await startSuiteServer({
  ...partner.settings,
  ROADS_DIR: await createRoadsDirectory(),
});
server.setTime('2026-07-01T10:00:00Z');
await server.createSubscriber({ tag_number: TAG_NUMBER, plan_code: 'fixed' });
await server.runOps('bill', '--month', '2025-02');

/** Returns the last command's error, unless it is a deliberate refusal. */
function findUnexpectedError() {
  const { type, value } = vi.mocked(runAudited).mock.settledResults.at(-1);
  const isRefusal =
    value instanceof InputError || hasErrorCode(value, 'invalid_request');
  return type === 'rejected' && !isRefusal ? String(value) : undefined;
}

async function expectMutationsHandled(buildFields, runImport, minDepth = 1) {
  // Without earlier places, the removal guard cannot refuse a file before its merge.
  const deletePlaces = () => server.context.pool.query('delete from places');
  await deletePlaces();
  expect(await runImport(buildFields())).toMatchObject({ exitCode: 0 });
  for (const { mutateInput, description } of generateMutations(
    buildFields(),
    minDepth
  )) {
    await deletePlaces();
    await runImport(mutateInput(buildFields()));
    expect.soft(findUnexpectedError(), description).toBeUndefined();
  }
}

describe('a bad value causes no database or program error in', () => {
  test.each(SAMPLE_IMPORTS)(
    'import $kind',
    ({ kind, buildFields, formatFile }) =>
      expectMutationsHandled(buildFields, fields =>
        server.runImport(kind, formatFile(fields))
      )
  );

  test('import fuel --names', () =>
    expectMutationsHandled(
      () => ({ id: '1', name: 'Relais', brand: 'Carbura' }),
      ({ id, ...station }) =>
        withTempFile(JSON.stringify({ [id]: station }), file =>
          server.runImport(
            'fuel',
            buildFuelFeed(buildStationXml()),
            '--names',
            file
          )
        )
    ));

  test('import ocpi --tariffs', () =>
    expectMutationsHandled(
      () => ({
        id: 'T1',
        currency: 'EUR',
        elements: [
          { price_components: [{ type: 'ENERGY', price: 0.4, vat: 20 }] },
        ],
      }),
      tariff =>
        withTempFile(JSON.stringify([tariff]), file =>
          server.runImport(
            'ocpi',
            JSON.stringify([buildLocation()]),
            '--tariffs',
            file
          )
        )
    ));

  test('import partner', () =>
    expectMutationsHandled(
      () => PARTNER_CAR_PARK,
      carPark => {
        partner.carParks = [carPark];
        return server.runOps('import', 'partner');
      }
    ));

  test('import tolls', () => {
    const { stations, pairs, barriers } = TOLL_SET;
    const cellDepth = 2;
    return expectMutationsHandled(
      () => ({ station: stations[0], pair: pairs[0], barrier: barriers[0] }),
      ({ station, pair, barrier }) =>
        importTolls(server, {
          stations: stations.with(0, station),
          pairs: [pair],
          barriers: [barrier],
        }),
      cellDepth
    );
  });
});

test('every importer is covered by this file', async () => {
  const { output } = await server.runOps('import', '--help');
  const kinds = output.split('Commands:')[1].match(/(?<=^ {2})[\w-]+/gm);
  expect(kinds.toSorted()).toEqual(
    [...FILE_KINDS, 'partner', 'towns', 'help'].toSorted()
  );
});

describe.each(FILE_KINDS)('import %s refuses', kind => {
  test.each([
    ['an empty file', ''],
    ['binary data', Buffer.from('00000004ffd8ff00'.repeat(100), 'hex')],
    ['a truncated archive', OVERSIZED_ARCHIVE.subarray(0, 100)],
    ['an archive that unpacks past its limit', OVERSIZED_ARCHIVE],
    ['deep JSON', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
    [
      'deep XML',
      buildFuelFeed('<pdv>'.repeat(100_000), '</pdv>'.repeat(100_000)),
    ],
  ])('%s', async (_name, content) => {
    const { exitCode } = await server.runImport(
      kind,
      content,
      ...(kind === 'tolls' ? ['--valid-from', '2025-02-01'] : [])
    );
    expect(exitCode).toBe(1);
    expect(findUnexpectedError()).toBeUndefined();
  });
});

test('an archive is refused at its limit even when its content is valid', async () => {
  const content = buildRoadsXml() + '\n'.repeat(20 * 1024 ** 2);
  const { output } = await server.runImport('roads', gzipSync(content));
  expect(output).toContain('unpacks past its limit');
});

test('a CSV line of only delimiters is refused at the length limit', async () => {
  const [{ kind, buildFields, formatFile }] = SAMPLE_IMPORTS;
  const content = formatFile(buildFields()) + ','.repeat(1_000_000);
  const { output } = await server.runImport(kind, content);
  expect(output).toContain('A CSV line exceeds');
});
