import { beforeEach, expect, test } from 'vitest';
import { OPERATOR } from '../../../__tests__/support/fixtures';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { setUpBilling } from './setUpBilling';

const server = await startSuiteServer();
let account;

function importFees(feeCents: number, ...options: string[]) {
  const plans = OPERATOR.plans.map(plan => ({ ...plan, feeCents }));
  const content = JSON.stringify({ ...OPERATOR, plans });
  return server.runImport('operator', content, ...options);
}

function importPlan(planCode: string, ...options: string[]) {
  const content = formatCsv([{ ...account.row, plan_code: planCode }]);
  return server.runImport('subscribers', content, ...options);
}

async function billJulyAndAugust() {
  server.setTime('2025-09-05T10:00:00Z');
  await account.billMonths('2025-07', '2025-08');
  const totals = await account.getInvoiceTotals();
  delete totals['2025-06'];
  return totals;
}

// The clock is at 5 August 2025, and July is not billed yet.
beforeEach(async () => {
  account = await setUpBilling(server, { plan_code: 'fixed' });
  await importFees(150);
});

test('a new fee applies from the month of its import', async () => {
  await account.billMonths('2025-06');
  await importFees(250);
  expect(await billJulyAndAugust()).toEqual({ '2025-07': 150, '2025-08': 250 });
});

test('a new plan applies from the month of its import', async () => {
  await account.billMonths('2025-06');
  await importPlan('flex');
  expect(await billJulyAndAugust()).toEqual({ '2025-07': 150 });
});

test('--from-month backdates a change', async () => {
  await account.billMonths('2025-06');
  await importPlan('flex', '--from-month', '2025-07');
  expect(await billJulyAndAugust()).toEqual({});
});

test('--from-month postpones a change', async () => {
  await account.billMonths('2025-06');
  await importFees(250, '--from-month', '2025-09');
  expect(await billJulyAndAugust()).toEqual({ '2025-07': 150, '2025-08': 150 });
});

test('importing the old fee undoes a change, so that it can be postponed', async () => {
  await account.billMonths('2025-06');
  await importFees(250);
  await importFees(150);
  await importFees(250, '--from-month', '2025-09');
  expect(await billJulyAndAugust()).toEqual({ '2025-07': 150, '2025-08': 150 });
});

test('a change before the first run applies to every month', async () => {
  await importFees(250);
  expect(await billJulyAndAugust()).toEqual({ '2025-07': 250, '2025-08': 250 });
});

test('a late passage brings the fee and plan name of its own month', async () => {
  await importPlan('flex');
  await account.billMonths('2025-06');
  await importFees(250, '--from-month', '2025-07');
  await importPlan('fixed', '--from-month', '2025-07');
  await account.addPassage({ occurred_at: '2025-06-10T08:00:00Z' });
  await account.billMonths('2025-07');

  const [{ pdfUrl, totalCents }] = await account.listInvoices();
  expect(totalCents).toBe(1000 + 150 + 250);
  expect((await account.readPdfPages(pdfUrl))[0]).toMatch(
    /Formule Souple, juin 2025.*Formule Fixe, juillet 2025/
  );
});
