import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { listParkingSessions } from '@voiela/server/src/services/parking/sessions';
import { runWithTagLock } from '@voiela/server/src/services/parking/transitions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@voiela/shared';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { startParkingHarness } from './parkingHarness';

const { server, gateway, createDriver, advanceTime, runSettlingJob } =
  await startParkingHarness();
let driver;

beforeEach(async () => {
  driver = await createDriver();
});

async function settleAfter(durationMs) {
  gateway.switches.isRecordAvailable = true;
  advanceTime(durationMs);
  await runSettlingJob();
}

test('a dropped answer is recovered from the record within the request', async () => {
  driver.setBarrierMode('connection_reset');
  expect((await driver.pressEnter()).state).toBe('active');
  expect(driver.listOpenings('entry')).toHaveLength(1);
});

describe('an entry that opened the barrier but failed', () => {
  let id;

  beforeEach(async () => {
    id = randomUUID();
    gateway.switches.isRecordAvailable = false;
    driver.setBarrierMode('connection_reset');
    expect((await driver.pressEnter({ id })).state).toBe('failed');
    driver.setBarrierMode('normal');
  });

  test("becomes active from the gateway's entry time", async () => {
    await settleAfter(HOUR_MS);
    expect(await driver.getSession(id)).toMatchObject({
      state: 'active',
      startedAt: '2026-06-10T08:00:00.000Z',
    });
  });

  test('is settled by the job that was queued with its command', async () => {
    gateway.switches.isRecordAvailable = true;
    await server.runQueuedJobs();
    expect((await driver.getSession(id)).state).toBe('active');
  });

  test('is checked before the tag enters again', async () => {
    gateway.switches.isRecordAvailable = true;
    await driver.postEntry().expect(409);
    expect((await driver.getSession(id)).state).toBe('active');
  });

  test('costs nothing once another session has replaced it', async () => {
    const replacement = await driver.pressEnter();
    advanceTime(HOUR_MS);
    await driver.pressExit(replacement.id);
    await settleAfter(HOUR_MS);
    expect(await driver.listCharges()).toMatchObject([{ id: replacement.id }]);
  });

  test('is billed if it ended before the next entry', async () => {
    advanceTime(2 * HOUR_MS);
    driver.exitByTagLane();
    advanceTime(HOUR_MS);
    await driver.pressEnter();
    await settleAfter(HOUR_MS);
    expect(await driver.listCharges()).toEqual([{ id, amountCents: 380 }]);
  });
});

test('a late record of a denied, replaced entry costs nothing', async () => {
  const enteredAt = server.context.getCurrentTime();
  driver.setBarrierMode('proxy_timeout');
  const { id, tagNumber } = await driver.pressEnter();
  advanceTime(HOUR_MS);
  driver.setBarrierMode('normal');
  await driver.pressEnter();
  gateway.stays.set(id, { tagNumber, enteredAt, exitedAt: enteredAt });
  await settleAfter(HOUR_MS);
  expect(await driver.listCharges()).toEqual([]);
});

describe('an opened barrier with no recorded entry', () => {
  let id;
  let stay;

  beforeEach(async () => {
    ({ id } = await driver.pressEnter());
    stay = gateway.stays.get(id);
    gateway.stays.delete(id);
  });

  test('stays active while the record may be late', async () => {
    await settleAfter(14 * MINUTE_MS);
    expect((await driver.getSession(id)).state).toBe('active');
  });

  test('becomes a failed entry after 15 minutes', async () => {
    await settleAfter(15 * MINUTE_MS);
    expect(await driver.getSession(id)).toMatchObject({
      failedStep: 'entry',
      failureReason: 'not_entered',
    });
  });

  test('is active again if the record gains the entry', async () => {
    await settleAfter(HOUR_MS);
    gateway.stays.set(id, stay);
    await settleAfter(HOUR_MS);
    expect((await driver.getSession(id)).state).toBe('active');
  });
});

test('a stay whose record disappears after showing the entry stays active', async () => {
  const { id } = await driver.pressEnter();
  await settleAfter(MINUTE_MS);
  gateway.stays.delete(id);
  await settleAfter(HOUR_MS);
  expect((await driver.getSession(id)).state).toBe('active');
});

test('an exit whose answer was lost is billed up to the opening', async () => {
  const { id } = await driver.pressEnter();
  advanceTime(HOUR_MS);
  gateway.switches.isRecordAvailable = false;
  driver.setBarrierMode('connection_reset');
  expect((await driver.pressExit(id)).failedStep).toBe('exit');
  await settleAfter(DAY_MS);
  expect(await driver.listCharges()).toEqual([{ id, amountCents: 200 }]);
});

describe('an exit pressed after the car left, with the record unavailable', () => {
  async function pressLateExit() {
    const { id } = await driver.pressEnter();
    advanceTime(HOUR_MS);
    driver.exitByTagLane();
    advanceTime(5 * HOUR_MS);
    gateway.switches.isRecordAvailable = false;
    return driver.pressExit(id);
  }

  test('is repriced once the record is back', async () => {
    const { id } = await pressLateExit();
    await settleAfter(HOUR_MS);
    expect((await driver.getSession(id)).amountCents).toBe(200);
    expect(await driver.listCharges()).toEqual([{ id, amountCents: 200 }]);
  });

  // Months are billed in order, so the next three tests use consecutive ones.
  test('is billed with the month of the recorded exit', async () => {
    server.setTime('2026-03-31T21:00:00+02:00');
    await pressLateExit();
    await settleAfter(HOUR_MS);
    await server.runOps('bill', '--month', '2026-03');
    const { body } = await driver.api.get('/consumption?month=2026-03');
    expect(body.parkingSessions).toMatchObject([{ billingStatus: 'invoiced' }]);
  });

  test('is credited and replaced if it is already invoiced', async () => {
    server.setTime('2026-04-30T08:00:00Z');
    const { id } = await pressLateExit();
    advanceTime(DAY_MS);
    await server.runOps('bill', '--month', '2026-04');
    await settleAfter(HOUR_MS);
    const { body } = await driver.api.get('/consumption?month=2026-04');
    expect(body).toMatchObject({
      parkingSessions: [
        { id, amountCents: 2400, billingStatus: 'credited' },
        { id: `${id}-R`, amountCents: 200, billingStatus: 'pending' },
      ],
      totalCents: 200,
    });
  });

  test('keeps its business flag when it is replaced', async () => {
    server.setTime('2026-05-31T08:00:00Z');
    const { id } = await pressLateExit();
    await driver.api
      .put(`/charges/${id}/business`)
      .send({ isBusiness: true })
      .expect(200);
    advanceTime(DAY_MS);
    await server.runOps('bill', '--month', '2026-05');
    await settleAfter(HOUR_MS);
    expect((await driver.api.get(`/charges/${id}-R`)).body.isBusiness).toBe(
      true
    );
  });

  test('is not billed again after the operator has cancelled it', async () => {
    await server.runOps('credit', (await pressLateExit()).id);
    await settleAfter(HOUR_MS);
    const { body } = await driver.api.get('/consumption?month=2026-06');
    expect(body.totalCents).toBe(0);
  });
});

test('parallel jobs bill a tag lane exit once', async () => {
  const { id } = await driver.pressEnter();
  advanceTime(3 * HOUR_MS);
  driver.exitByTagLane();
  await Promise.all([runSettlingJob(), runSettlingJob()]);
  expect(await driver.listCharges()).toEqual([{ id, amountCents: 550 }]);
});

test('a failed entry is no longer tracked after a day without a record', async () => {
  driver.setBarrierMode('no_car');
  const { id } = await driver.pressEnter();
  await settleAfter(MINUTE_MS);
  expect((await server.runOps('stay', 'list')).output).toContain(id);
  await settleAfter(DAY_MS);
  expect((await server.runOps('stay', 'list')).output).not.toContain(id);
});

test('a deletion waits for an uncommitted entry, and is refused', async () => {
  const { db, pool } = server.context;
  const countLockWaits = async () =>
    (
      await pool.query(`select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`)
    ).rowCount;
  driver.setBarrierMode('no_car');
  const { id } = await driver.pressEnter();
  let deletion;
  await runWithTagLock(db, driver.tag.id, async trx => {
    await trx
      .updateTable('parkingSessions')
      .set({ state: 'active', failedStep: null, failureReason: null })
      .where('id', '=', id)
      .execute();
    deletion = Promise.resolve(
      driver.api.post('/me/deletion').send({ currentPassword: PASSWORD })
    );
    await vi.waitUntil(countLockWaits, 20_000);
  });
  expect((await deletion).body.error.code).toBe('stay_in_progress');
});

test("the export lists all of the user's sessions, and no other", async () => {
  await driver.pressExit((await driver.pressEnter()).id);
  await driver.pressEnter();
  await (await createDriver()).pressEnter();
  const sessions = await listParkingSessions(server.context.db, driver.id);
  expect(sessions.map(({ state }) => state)).toEqual(['closed', 'active']);
});

describe('ops stay settle', () => {
  const exitOption = ['--exited-at', '2026-06-10 12:30'];
  let id;
  const settleStay = (...options) =>
    server.runOps('stay', 'settle', id, ...options);

  beforeEach(async () => {
    ({ id } = await driver.pressEnter());
    advanceTime(DAY_MS);
  });

  test('bills up to a Paris time', async () => {
    await settleStay(...exitOption);
    expect(await driver.listCharges()).toEqual([{ id, amountCents: 550 }]);
  });

  test('changes nothing when it is run again', async () => {
    await settleStay(...exitOption);
    expect(await settleStay(...exitOption)).toEqual({
      exitCode: 0,
      output: expect.stringContaining('stays settled: 0'),
    });
  });

  test('--free closes the stay without a charge', async () => {
    await settleStay('--free');
    driver.exitByTagLane();
    await settleAfter(HOUR_MS);
    expect((await driver.getSession(id)).amountCents).toBe(0);
    expect(await driver.listCharges()).toEqual([]);
  });

  test('refuses to change a billed stay', async () => {
    await driver.pressExit(id);
    expect((await settleStay('--free')).exitCode).toBe(1);
  });

  test.each([
    ['no option', []],
    ['an exit before the entry', ['--exited-at', '2026-06-10 09:59']],
    ['an exit in the future', ['--exited-at', '2026-06-12 10:00']],
    ['an unreadable time', ['--exited-at', 'yesterday']],
  ])('refuses %s', async (_name, options) => {
    expect((await settleStay(...options)).exitCode).toBe(1);
    expect((await driver.getSession(id)).state).toBe('active');
  });
});
