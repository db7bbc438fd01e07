import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { recordParkingCharge } from '../recordParkingCharge';
import { setUpBilling } from './setUpBilling';

const server = await startSuiteServer();
const { db, pool } = server.context;
let account;
beforeEach(async () => {
  account = await setUpBilling(server);
  await account.addPassage();
});

function recordStay(overrides = {}) {
  return db.transaction().execute(trx =>
    recordParkingCharge(trx, {
      sessionId: randomUUID(),
      tagId: account.tags[0].id,
      carParkId: 'car-park',
      carParkName: 'Bellecour',
      startedAt: new Date('2025-03-31T18:00:00Z'),
      endedAt: new Date('2025-03-31T20:00:00Z'),
      amountCents: 500,
      ...overrides,
    })
  );
}

/** Returns the process ids, once `count` connections wait for a lock. */
function waitForBlockedConnections(count: number) {
  return vi.waitUntil(async () => {
    const { rows } = await pool.query(`select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
        and backend_type = 'client backend'`);
    return rows.length === count && rows.map(row => row.pid);
  }, 30_000);
}

/** Starts March's run, and blocks it after it has numbered its invoices. */
async function startBlockedRun() {
  const client = await pool.connect();
  await client.query('begin; lock invoice_fees in share mode');
  const run = server.runOps('bill', '--month', '2025-03');
  const [pid] = await waitForBlockedConnections(1);
  return {
    pid,
    finishRun() {
      client.release(true);
      return run;
    },
  };
}

test('two runs at once issue each invoice once', async () => {
  const { finishRun } = await startBlockedRun();
  const secondRun = server.runOps('bill', '--month', '2025-03');
  await waitForBlockedConnections(2);
  await finishRun();
  expect((await secondRun).output).toContain('already billed');
  expect(await account.listInvoices()).toHaveLength(1);
});

test('a killed run leaves no gap in the numbers', async () => {
  const { pid, finishRun } = await startBlockedRun();
  await pool.query('select pg_terminate_backend($1)', [pid]);
  expect((await finishRun()).exitCode).toBe(1);
  await account.billMonths('2025-03');
  expect(await account.listInvoices()).toMatchObject([
    { number: 'FA-0000001', totalCents: 1200 },
  ]);
});

test('a passage imported during a run joins the next invoice', async () => {
  const { finishRun } = await startBlockedRun();
  const pendingImport = account.addPassage();
  await waitForBlockedConnections(2);
  await Promise.all([finishRun(), pendingImport]);
  await account.billMonths('2025-04');
  expect(await account.getInvoiceTotals()).toEqual({
    '2025-03': 1200,
    '2025-04': 1000,
  });
});

test('a stay closed during a run neither waits for it nor joins it', async () => {
  const { finishRun } = await startBlockedRun();
  await recordStay();
  await finishRun();
  const { parkingSessions } = await account.getJson(
    '/consumption?month=2025-03'
  );
  expect(parkingSessions).toMatchObject([
    { state: 'closed', billingStatus: 'pending' },
  ]);
});

test('a stay recorded twice is billed once', async () => {
  const sessionId = randomUUID();
  await Promise.all([recordStay({ sessionId }), recordStay({ sessionId })]);
  await account.billMonths('2025-03');
  expect(await account.getInvoiceTotals()).toEqual({ '2025-03': 1700 });
});

test('a stay belongs to the month of its exit', async () => {
  await recordStay({ endedAt: new Date('2025-03-31T22:30:00Z') });
  await account.billMonths('2025-03', '2025-04');
  expect(await account.getInvoiceTotals()).toEqual({
    '2025-03': 1200,
    '2025-04': 700,
  });
});

test('credit notes issued at once get continuous numbers', async () => {
  const ids = [await account.addPassage(), await account.addPassage()];
  await account.billMonths('2025-03');
  await Promise.all([...ids, ...ids].map(id => server.runOps('credit', id)));
  const { creditNotes } = await account.getJson('/invoices');
  expect(creditNotes.map(note => note.number)).toEqual([
    'AV-0000002',
    'AV-0000001',
  ]);
});
