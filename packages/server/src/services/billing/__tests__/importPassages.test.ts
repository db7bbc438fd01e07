import { beforeEach, expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { setUpBilling } from './setUpBilling';

const server = await startSuiteServer();
let account;
beforeEach(async () => {
  account = await setUpBilling(server);
});
const getMarch = () => account.getJson('/consumption?month=2025-03');

test("serves a passage under the operator's own id", async () => {
  await account.addPassage({ passage_id: 'asf/2025-a1' });
  expect(await account.getJson('/charges/asf%2F2025-a1')).toMatchObject({
    id: 'asf/2025-a1',
    tagId: account.tags[0].id,
    dateTime: '2025-03-10T08:00:00.000Z',
    entryStation: 'Vienne',
    exitStation: 'Montélimar Nord',
    amountCents: 1000,
    currency: 'EUR',
  });
});

test('reads a French spreadsheet in Paris time', async () => {
  const row = account.buildRow({
    occurred_at: '02/03/2025 09:30',
    amount_eur: '4,3',
  });
  await server.runImport('passages', formatCsv([row], ';'));
  expect((await getMarch()).passages).toMatchObject([
    { dateTime: '2025-03-02T08:30:00.000Z', amountCents: 430 },
  ]);
});

test('accepts a passage from a booth whose clock is ahead', async () => {
  await account.addPassage({ occurred_at: '2025-08-05T12:00:00Z' });
  expect((await account.getJson('/consumption')).totalCents).toBe(1000);
});

test('a repeated import adds nothing', async () => {
  const row = account.buildRow();
  await account.importRows(row, row);
  const { exitCode } = await account.importRows(row);
  expect(exitCode).toBe(0);
  expect((await getMarch()).totalCents).toBe(1000);
});

test.each([
  ['tag_number', '999', 'is unknown'],
  ['amount_eur', '-1.00', 'is negative'],
  ['amount_eur', '1000.01', 'is above'],
  ['occurred_at', '2025-08-06T10:00:01Z', 'is over 24 hours in the future'],
  ['occurred_at', '1970-01-01T00:00:00Z', 'is before the year 2000'],
  ['occurred_at', '2025-02-30T10:00:00Z', 'is not an existing date'],
  ['passage_id', 'P 1', 'contains a space'],
])(
  'names a row whose %s "%s" %s, and loads the rest',
  async (column, value, reason) => {
    const { exitCode, output } = await account.importRows(
      account.buildRow({ [column]: value }),
      account.buildRow()
    );
    expect(exitCode).toBe(2);
    expect(output).toContain(`line 2: ${column} "${value}" ${reason}`);
    expect((await getMarch()).totalCents).toBe(1000);
  }
);

test('rejects a stored id that comes again with another amount', async () => {
  const id = await account.addPassage();
  const { output } = await account.importRows(
    account.buildRow({ passage_id: id, amount_eur: '11.00' })
  );
  expect(output).toContain(`line 2: passage_id "${id}" is already recorded`);
  expect((await getMarch()).totalCents).toBe(1000);
});

test('keeps the first of two rows that share an id', async () => {
  const row = account.buildRow();
  const { output } = await account.importRows(row, {
    ...row,
    amount_eur: '1.00',
  });
  expect(output).toContain('line 3: passage_id');
  expect((await getMarch()).totalCents).toBe(1000);
});

test('loads nothing when the file breaks after a whole batch', async () => {
  const rows = Array.from({ length: 6000 }, () => account.buildRow());
  const { exitCode } = await server.runImport(
    'passages',
    `${formatCsv(rows)}"unclosed`
  );
  expect(exitCode).toBe(1);
  expect((await getMarch()).passages).toEqual([]);
});
