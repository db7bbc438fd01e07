import { rm } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { withTollDirectory } from '../../../__tests__/support/roadFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import {
  buildRoadsXml,
  createRoadsDirectory,
  importTolls,
  requestPlan,
  TOLL_SET,
} from '../../../__tests__/support/tripFixtures';

const OPERATOR_HEADER =
  'id_gare_entree,libelle_gare_entree,id_gare_sortie,libelle_gare_sortie,distance_tarifaire_km,tarif_classe_1,tarif_classe_2,tarif_classe_3,tarif_classe_4,tarif_classe_5';

const server = await startSuiteServer({
  ROADS_DIR: await createRoadsDirectory(),
});
await server.runImport('roads', buildRoadsXml());

beforeEach(async () => {
  server.setTime('2026-06-01T12:00Z');
  await server.context.pool.query('truncate toll_stations cascade');
  await importTolls(server);
});

function buildPair(price: string, entryName = 'ALPHA') {
  return [entryName, 'GAMMA', price, '', '', '', ''];
}

async function listAmounts() {
  return (await requestPlan(server)).tollSections.map(
    section => section.amountCents
  );
}

function importOperatorRow(row: string) {
  return server.runImport(
    'tolls',
    `${OPERATOR_HEADER}\n${row}\n`,
    '--valid-from',
    '2026-02-01'
  );
}

describe('OpenTollData', () => {
  test('a second import changes nothing', async () => {
    expect(await importTolls(server)).toEqual({
      exitCode: 0,
      output: 'Done. stations: 4, tariffs: 5, added or changed: 0',
    });
  });

  test.each([
    ['2026-01-31T22:59Z', [710, 150]],
    ['2026-01-31T23:00Z', [800, 150]],
  ])(
    'at %s, each section has its newest tariff in force in Paris',
    async (time, amounts) => {
      await importTolls(
        server,
        { pairs: [buildPair('8')], barriers: [] },
        '2026-02-01'
      );
      server.setTime(time);
      expect(await listAmounts()).toEqual(amounts);
    }
  );

  test('an older set loaded later does not replace a newer one', async () => {
    await importTolls(server, { pairs: [buildPair('6')] }, '2019-02-01');
    expect(await listAmounts()).toEqual([710, 150]);
  });

  test('a barrier that joins a closed system loses its older price', async () => {
    await importTolls(
      server,
      {
        stations: [
          ['GAMMA', 'Gamma', 12, '[4]', 'close'],
          ['ALPHA', 'Alpha', 10, '[2]', 'close'],
          ['DELTA', 'Delta', '', '[6]', 'close'],
        ],
        pairs: [['ALPHA', 'DELTA', '12', '', '', '', '']],
        barriers: [],
      },
      '2026-02-01'
    );
    expect(await listAmounts()).toEqual([1200]);
  });

  test('the same start date corrects a price', async () => {
    await importTolls(server, { pairs: [buildPair('7,2')] });
    expect(await listAmounts()).toEqual([720, 150]);
  });

  test('a booth listed under two names takes the price of its own name', async () => {
    await importTolls(server, {
      stations: [
        ['ALPHA OUEST', 'Alpha', 10, '[2]', 'close'],
        ...TOLL_SET.stations,
      ],
      pairs: [buildPair('5', 'ALPHA OUEST')],
    });
    expect(await listAmounts()).toEqual([710, 150]);
  });

  test("another set's station of the same name stays separate", async () => {
    const stations = [
      ['ALPHA', 'Alpha', 10, '[700]', 'close'],
      TOLL_SET.stations[2],
    ];
    await importTolls(
      server,
      { stations, pairs: [buildPair('5')], barriers: [] },
      '2026-02-01'
    );
    expect(await listAmounts()).toEqual([710, 150]);
  });

  test.each([
    [buildPair('1', 'OMEGA'), 'is not among the closed stations'],
    [buildPair('-1', 'BETA'), 'is not from 0 to 2000 euros'],
    [buildPair('9'), 'repeats an earlier row with different prices'],
  ])('row %j is rejected with its file and line', async (row, reason) => {
    const { exitCode, output } = await importTolls(server, {
      pairs: [buildPair('8'), row],
    });
    expect(exitCode).toBe(2);
    expect(output).toMatch(
      new RegExp(`line 3 of price_close.csv: .*${reason}`)
    );
  });

  test('a set that lacks a file changes nothing', async () => {
    const result = await withTollDirectory(
      { ...TOLL_SET, pairs: [buildPair('8')] },
      async directory => {
        await rm(path.join(directory, 'price_open.csv'));
        return server.runOps(
          'import',
          'tolls',
          directory,
          '--valid-from',
          '2026-02-01'
        );
      }
    );
    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringContaining('price_open'),
    });
    expect(await listAmounts()).toEqual([710, 150]);
  });

  test('an impossible start date is refused', async () => {
    expect((await importTolls(server, {}, '2026-02-30')).exitCode).toBe(1);
  });
});

describe("the operators' layout", () => {
  test('updates a pair of loaded stations', async () => {
    await importOperatorRow(
      "010,Péage d'Alpha,12,GAMMA,67.0,7.4,11.5,16.6,22.9,4.6"
    );
    expect(await listAmounts()).toEqual([740, 150]);
  });

  test('a truncated file changes nothing', async () => {
    const { exitCode } = await importOperatorRow(
      '10,ALPHA,12,GAMMA,67,8,8,8,8,8\n12,GAMMA,10,AL'
    );
    expect(exitCode).toBe(1);
    expect(await listAmounts()).toEqual([710, 150]);
  });

  test.each(['10,OMEGA', '99,ALPHA'])(
    'rejects %s, which matches by id or name only',
    async entry => {
      const { output } = await importOperatorRow(
        `${entry},12,GAMMA,67,1,1,1,1,1`
      );
      expect(output).toContain('matches no loaded closed station');
    }
  );

  test('rejects a name and id that two stations share', async () => {
    const stations = [
      ['ALPHA', 'Alpha', 10, '[700]', 'close'],
      TOLL_SET.stations[2],
    ];
    await importTolls(server, {
      stations,
      pairs: [buildPair('5')],
      barriers: [],
    });
    const { output } = await importOperatorRow(
      '10,ALPHA,12,GAMMA,67,1,1,1,1,1'
    );
    expect(output).toContain('is ambiguous');
  });
});
