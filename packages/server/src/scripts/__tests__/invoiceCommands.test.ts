import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startSuiteServer } from '../../__tests__/support/testServer';
import { setUpBilling } from '../../services/billing/__tests__/setUpBilling';

const server = await startSuiteServer();
const account = await setUpBilling(server);
const passageId = await account.addPassage();
await account.addPassage({ occurred_at: '2025-04-10T08:00:00Z' });
await account.addPassage({ occurred_at: '2025-05-10T08:00:00Z' });
await account.billMonths('2025-03', '2025-04', '2025-05');
await server.runOps('pay', 'FA-0000001');
await server.runOps('pay', 'FA-0000002');
await server.runOps('credit', passageId);

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'voiela-invoices-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

async function listInvoiceNumbers(...options: string[]) {
  const { output } = await server.runOps('invoice', 'list', ...options);
  return output.match(/FA-\d+/g);
}

test("lists a month's invoices with their figures", async () => {
  const { customerRef } = await account.getJson('/me');
  const { output } = await server.runOps(
    'invoice',
    'list',
    '--month',
    '2025-05'
  );
  expect(output.trim().split('\n').slice(1)).toEqual([
    `${customerRef}\tFA-0000003\t2025-05\t2025-08-05\t2025-09-04\t1200\t200\t1200\tdue`,
    'Done. invoices: 1',
  ]);
});

test('--outstanding lists unpaid invoices and refunds owed', async () => {
  expect(await listInvoiceNumbers('--outstanding')).toEqual([
    'FA-0000001',
    'FA-0000003',
  ]);
});

test("--customer leaves out other customers' invoices", async () => {
  const { output } = await server.runOps('invoice', 'list', '--customer', 'X1');
  expect(output).toContain('Done. invoices: 0');
});

test.each(['items', 'creditNotes'])(
  'saves the PDF that the subscriber gets from %s',
  async listName => {
    const [{ number, pdfUrl }] = (await account.getJson('/invoices'))[listName];
    await server.runOps('invoice', 'save', number, outputDirectory);
    const { body } = await account.api.get(pdfUrl);
    const content = await readFile(path.join(outputDirectory, `${number}.pdf`));
    expect(content.equals(body)).toBe(true);
  }
);

test('refuses to save an unknown number', async () => {
  const { exitCode } = await server.runOps(
    'invoice',
    'save',
    'FA-0000009',
    outputDirectory
  );
  expect(exitCode).toBe(1);
});
