import { beforeEach, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { setUpBilling } from './setUpBilling';

const server = await startSuiteServer();
let account;
let passageId;
beforeEach(async () => {
  account = await setUpBilling(server);
  passageId = await account.addPassage();
  await account.billMonths('2025-03');
});

const getInvoice = async () => (await account.listInvoices())[0];
const importPayments = (...lines: string[]) =>
  server.runImport(
    'payments',
    ['invoice_number;paid_at;amount_eur;reference', ...lines].join('\n')
  );

describe('payments', () => {
  test('an unpaid invoice is overdue after 30 days', async () => {
    server.setTime('2025-09-04T21:59:00Z');
    expect((await getInvoice()).status).toBe('due');
    server.setTime('2025-09-04T22:00:00Z');
    expect((await getInvoice()).status).toBe('overdue');
  });

  test('"pay" settles the balance once', async () => {
    await server.runOps('pay', 'FA-0000001');
    expect((await server.runOps('pay', 'FA-0000001')).exitCode).toBe(0);
    expect(await getInvoice()).toMatchObject({
      status: 'paid',
      balanceCents: 0,
    });
  });

  test.each([
    ['an unknown invoice', ['FA-0000099']],
    ['a malformed number', ['12']],
    ['an amount without a date or reference', ['FA-1', '--amount', '1']],
    ['more than the total', ['FA-1', '--amount', '12.01', '--reference', 'A']],
    ['a date before the invoice', ['FA-1', '--date', '2025-08-04']],
    [
      'a refund of more than was paid',
      ['FA-1', '--amount', '-1', '--reference', 'A'],
    ],
    ['a future date', ['FA-1', '--date', '2025-08-06']],
  ])('"pay" refuses %s', async (_name, args) => {
    expect((await server.runOps('pay', ...args)).exitCode).toBe(1);
    expect((await getInvoice()).balanceCents).toBe(1200);
  });

  test('a rejected debit makes the invoice due again', async () => {
    await importPayments('FA-0000001;05/08/2025;12,00;A');
    await importPayments('FA-0000001;05/08/2025;-12,00;REJECT-A');
    expect(await getInvoice()).toMatchObject({
      status: 'due',
      balanceCents: 1200,
    });
  });

  test('one file can hold a replacement before the rejected debit', async () => {
    await importPayments('FA-0000001;05/08/2025;12,00;A');
    const { exitCode } = await importPayments(
      'FA-0000001;05/08/2025;12,00;B',
      'FA-0000001;05/08/2025;-12,00;REJECT-A'
    );
    expect(exitCode).toBe(0);
    expect((await getInvoice()).status).toBe('paid');
  });

  test('a duplicate debit is owed back', async () => {
    await importPayments('FA-1;05/08/2025;12,00;A', 'FA-1;05/08/2025;12,00;B');
    expect(await getInvoice()).toMatchObject({
      status: 'paid',
      balanceCents: -1200,
    });
  });

  test('"pay" with the same reference on the next day changes nothing', async () => {
    const args = ['pay', 'FA-1', '--amount', '5', '--reference', 'A'];
    await server.runOps(...args);
    server.setTime('2025-08-06T10:00:00Z');
    expect(await server.runOps(...args)).toEqual({
      exitCode: 0,
      output: 'Done. payments recorded: 0',
    });
  });

  test('a refund clears the negative balance of a credit', async () => {
    await server.runOps('pay', 'FA-0000001');
    await server.runOps('credit', passageId);
    await server.runOps('pay', 'FA-1', '--amount', '-10', '--reference', 'R');
    expect((await getInvoice()).balanceCents).toBe(0);
  });

  test('a known reference with another date is rejected', async () => {
    await importPayments('FA-0000001;05/08/2025;5,00;A');
    server.setTime('2025-08-06T10:00:00Z');
    const { output } = await importPayments('FA-0000001;06/08/2025;5,00;A');
    expect(output).toContain('with another amount or date');
  });

  test('a repeated row is recorded once', async () => {
    const line = 'FA-0000001;05/08/2025;5,00;';
    await importPayments(line, line);
    expect((await importPayments(line)).exitCode).toBe(0);
    expect(await getInvoice()).toMatchObject({
      status: 'due',
      balanceCents: 700,
    });
  });

  test.each([
    ['FA-0000099;05/08/2025;1,00;B', 'invoice_number is unknown'],
    ['FA-0000001;05/08/2025;6,00;A', 'reference "A" is already recorded'],
    ['FA-0000001;05/08/2025;12,01;B', 'the amount is above'],
  ])('names the row %s and loads the rest', async (line, reason) => {
    const { output } = await importPayments(
      'FA-0000001;05/08/2025;5,00;A',
      line
    );
    expect(output).toContain(`line 3: ${reason}`);
    expect((await getInvoice()).balanceCents).toBe(700);
  });
});

describe('credits', () => {
  test("lower the invoice's balance and not its total", async () => {
    await server.runOps('credit', passageId);
    expect(await getInvoice()).toMatchObject({
      totalCents: 1200,
      balanceCents: 200,
      status: 'due',
    });
  });

  test('leave a paid invoice with a negative balance', async () => {
    await server.runOps('pay', 'FA-0000001');
    await server.runOps('credit', passageId);
    expect(await getInvoice()).toMatchObject({
      balanceCents: -1000,
      status: 'paid',
    });
  });

  test("show on the charge and leave the month's total", async () => {
    await server.runOps('credit', passageId);
    expect(await account.getJson('/consumption?month=2025-03')).toMatchObject({
      passages: [
        { billingStatus: 'credited', creditNote: { number: 'AV-0000001' } },
      ],
      totalCents: 0,
    });
  });

  test('leave the 12-month totals', async () => {
    await account.addPassage({ amount_eur: '3.00' });
    await server.runOps('credit', passageId);
    await server.runOps('credit', await account.addPassage());
    const { items } = await account.getJson('/consumption/history');
    expect(items).toContainEqual({ month: '2025-03', totalCents: 300 });
  });

  test('cancel a charge that is not yet invoiced', async () => {
    const id = await account.addPassage({
      occurred_at: '2025-04-10T08:00:00Z',
    });
    await server.runOps('credit', id);
    await account.billMonths('2025-04');
    expect(await account.getJson('/invoices')).toMatchObject({
      items: [{ periodMonth: '2025-03' }],
      creditNotes: [],
    });
  });

  test('refuse an unknown charge', async () => {
    expect((await server.runOps('credit', 'unknown')).exitCode).toBe(1);
  });
});

describe('credits of fees', () => {
  const creditFees = (...options: string[]) =>
    server.runOps('invoice', 'credit-fees', 'FA-0000001', ...options);

  test("lower the invoice's balance once", async () => {
    await creditFees();
    expect((await creditFees()).exitCode).toBe(0);
    expect(await account.getJson('/invoices')).toMatchObject({
      items: [{ balanceCents: 1000 }],
      creditNotes: [{ totalCents: 200, chargeId: null }],
    });
  });

  test('print the fee on the credit note', async () => {
    await creditFees('--tag', account.tags[0].number);
    const { creditNotes } = await account.getJson('/invoices');
    const [page] = await account.readPdfPages(creditNotes[0].pdfUrl);
    expect(page).toContain('Formule Souple, mars 2025');
  });

  test("refuse another customer's tag", async () => {
    const { tags } = await server.createSubscriber();
    expect((await creditFees('--tag', tags[0].number)).exitCode).toBe(1);
  });
});
