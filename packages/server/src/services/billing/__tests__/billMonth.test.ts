import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { setUpBilling } from './setUpBilling';

const server = await startSuiteServer();
const { pool } = server.context;

describe('charges', () => {
  test('months are cut at midnight in Paris', async () => {
    const account = await setUpBilling(server);
    await account.addPassage({ occurred_at: '2025-03-31T21:59:59Z' });
    await account.addPassage({
      occurred_at: '2025-03-31T22:00:00Z',
      amount_eur: '5.00',
    });
    await account.billMonths('2025-03', '2025-04');
    expect(await account.getInvoiceTotals()).toEqual({
      '2025-03': 1200,
      '2025-04': 700,
    });
  });

  test('the first run takes the charges of earlier months', async () => {
    const account = await setUpBilling(server);
    const id = await account.addPassage();
    await account.billMonths('2025-05');
    expect(await account.getInvoiceTotals()).toEqual({ '2025-05': 1200 });
    expect((await account.getJson(`/charges/${id}`)).invoice.number).toBe(
      'FA-0000001'
    );
  });

  test("a late passage is not shown on its own month's invoice", async () => {
    const account = await setUpBilling(server);
    await account.addPassage();
    await account.billMonths('2025-03');
    const lateId = await account.addPassage();
    expect(await account.getJson(`/charges/${lateId}`)).toMatchObject({
      billingStatus: 'pending',
      invoice: null,
    });
  });
});

describe('the month_used fee', () => {
  test('is due only for the tags that were used', async () => {
    const account = await setUpBilling(server, {}, 3);
    await account.addPassage();
    await account.addPassage();
    await account.addPassage({ tag_number: account.tags[1].number });
    await account.billMonths('2025-03');
    expect(await account.getInvoiceTotals()).toEqual({ '2025-03': 3400 });
  });

  test('is not due again for a late passage', async () => {
    const account = await setUpBilling(server);
    await account.addPassage();
    await account.billMonths('2025-03');
    await account.addPassage();
    await account.billMonths('2025-04');
    expect(await account.getInvoiceTotals()).toEqual({
      '2025-03': 1200,
      '2025-04': 1000,
    });
  });

  test("is due for a late passage that is its month's first", async () => {
    const account = await setUpBilling(server);
    await account.billMonths('2025-03');
    await account.addPassage();
    await account.addPassage({ occurred_at: '2025-04-10T08:00:00Z' });
    await account.billMonths('2025-04');
    expect(await account.getInvoiceTotals()).toEqual({ '2025-04': 2400 });
  });
});

describe('the monthly fee', () => {
  test("is due from the month of the tag's start date", async () => {
    const account = await setUpBilling(server, {
      plan_code: 'fixed',
      start_date: '2025-03-31',
    });
    await account.billMonths('2025-02', '2025-03', '2025-04');
    expect(await account.getInvoiceTotals()).toEqual({
      '2025-03': 150,
      '2025-04': 150,
    });
  });

  test.each([
    ['a blocked tag', `tags set status = 'blocked', deactivated_at`],
    ['a suspension', `subscriptions set status = 'suspended', deactivated_at`],
    ['a closure', `subscriptions set status = 'closed', deactivated_at`],
    ['a deletion', 'users set deleted_at'],
  ])(
    'stops after the month of %s, whose charges are billed',
    async (_name, assignment) => {
      const account = await setUpBilling(server, { plan_code: 'fixed' });
      await account.addPassage();
      await pool.query(`update ${assignment} = '2025-03-20'`);
      await account.billMonths('2025-03', '2025-04');
      const { rows } = await pool.query(
        'select period_month, total_cents from invoices'
      );
      expect(rows).toEqual([{ period_month: '2025-03', total_cents: 1150 }]);
    }
  );
});

describe('runs', () => {
  test.each([
    ['2025-08', 'is not over'],
    ['2025-05', 'the next one is 2025-04'],
    ['2025-02', 'the next one is 2025-04'],
    ['2025-13', 'is not a month'],
  ])('after March, %s is refused: %s', async (month, reason) => {
    await (await setUpBilling(server)).billMonths('2025-03');
    expect(await server.runOps('bill', '--month', month)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(reason),
    });
  });

  test('billing a month again changes nothing', async () => {
    const account = await setUpBilling(server);
    await account.billMonths('2025-03');
    await account.addPassage();
    await account.billMonths('2025-03');
    expect(await account.listInvoices()).toEqual([]);
  });

  test('a dry run prints the figures and saves nothing', async () => {
    const account = await setUpBilling(server);
    await account.addPassage();
    const { output } = await server.runOps(
      'bill',
      '--month',
      '2025-03',
      '--dry-run'
    );
    expect(output).toContain('invoices: 1, total: €12.00');
    expect((await pool.query('table billing_runs')).rows).toEqual([]);
  });
});

describe('a passage dated after its tag was declared lost', () => {
  async function setUpHeldPassage() {
    const account = await setUpBilling(server);
    await pool.query(`update tags set lost_at = '2025-03-15'`);
    await account.addPassage();
    const heldId = await account.addPassage({
      occurred_at: '2025-03-16T08:00:00Z',
      amount_eur: '7.00',
    });
    await account.billMonths('2025-03');
    return { account, heldId };
  }

  test('is not billed', async () => {
    const { account } = await setUpHeldPassage();
    expect(await account.getInvoiceTotals()).toEqual({ '2025-03': 1200 });
  });

  test('is listed for the operator', async () => {
    const { account, heldId } = await setUpHeldPassage();
    expect((await server.runOps('held', 'list')).output).toContain(
      `${heldId}\t${account.customerRef}`
    );
  });

  test('joins the next invoice once released', async () => {
    const { account, heldId } = await setUpHeldPassage();
    await server.runOps('held', 'release', heldId);
    await account.billMonths('2025-04');
    expect(await account.getInvoiceTotals()).toEqual({
      '2025-03': 1200,
      '2025-04': 700,
    });
  });

  test('cannot be released once waived', async () => {
    const { heldId } = await setUpHeldPassage();
    await server.runOps('held', 'waive', heldId);
    expect((await server.runOps('held', 'release', heldId)).exitCode).toBe(1);
  });
});
