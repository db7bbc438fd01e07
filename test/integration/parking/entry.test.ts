import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@voiela/shared';
import { beforeEach, expect, test } from 'vitest';
import {
  BARRIER_REF,
  CAR_PARK,
  getPositionAt,
  insertCarPark,
} from '../../fixtures/carPark';
import { BARRIER_TIMEOUT_MS, startParkingHarness } from './parkingHarness';

const { server, createDriver, advanceTime } = await startParkingHarness();
const { db, pool, getCurrentTime } = server.context;
let driver;

beforeEach(async () => {
  driver = await createDriver();
});

async function expectRefusal(overrides, code) {
  const response = await driver.postEntry(overrides);
  expect(response.body.error.code).toBe(code);
  expect(driver.listOpenings('entry')).toEqual([]);
}

test('the command has every field of the protocol', async () => {
  const { id } = await driver.pressEnter();
  const now = getCurrentTime();
  expect(driver.listOpenings('entry')).toEqual([
    {
      commandId: expect.any(String),
      stayId: id,
      barrierRef: BARRIER_REF,
      direction: 'entry',
      tagNumber: driver.tag.number,
      plate: 'AB-123-CD',
      expiresAt: new Date(now.getTime() + BARRIER_TIMEOUT_MS).toISOString(),
      openedAt: now,
    },
  ]);
});

test('30 different entries at once open one barrier', async () => {
  const responses = await Promise.all(
    Array.from({ length: 30 }, () => driver.postEntry())
  );
  const outcomes = responses.map(({ body }) => body.state ?? body.error.code);
  expect(outcomes.sort()).toEqual([
    'active',
    ...Array(29).fill('tag_already_parked'),
  ]);
  expect(driver.listOpenings('entry')).toHaveLength(1);
});

test('30 repeats at once open one barrier and all get the final answer', async () => {
  const id = randomUUID();
  driver.setBarrierMode('silent');
  const requests = Array.from({ length: 30 }, () => driver.pressEnter({ id }));
  await driver.waitForHeldCommand();
  expect((await driver.getSession(id)).state).toBe('starting');
  driver.releaseCommands();

  const states = (await Promise.all(requests)).map(({ state }) => state);
  expect(states).toEqual(Array(30).fill('active'));
  expect(driver.listOpenings('entry')).toHaveLength(1);
});

test('no database connection is held while the barrier is awaited', async () => {
  driver.setBarrierMode('silent');
  const request = driver.pressEnter();
  await driver.waitForHeldCommand();
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  driver.releaseCommands();
  await request;
});

test('a 409 fails the entry as refused', async () => {
  driver.setBarrierMode('no_car');
  expect(await driver.pressEnter()).toMatchObject({
    state: 'failed',
    failedStep: 'entry',
    failureReason: 'refused',
    amountCents: null,
  });
});

test('a failed entry frees the tag', async () => {
  driver.setBarrierMode('proxy_timeout');
  await driver.pressEnter();
  driver.setBarrierMode('normal');
  expect((await driver.pressEnter()).state).toBe('active');
});

test('a repeat of a failed entry sends no command', async () => {
  driver.setBarrierMode('no_car');
  const session = await driver.pressEnter();
  driver.setBarrierMode('normal');
  expect(await driver.pressEnter({ id: session.id })).toEqual(session);
  expect(driver.listOpenings('entry')).toEqual([]);
});

test('a car that left by the tag lane can enter again at once', async () => {
  const { id } = await driver.pressEnter();
  advanceTime(2 * HOUR_MS);
  driver.exitByTagLane();
  expect((await driver.pressEnter()).state).toBe('active');
  expect(await driver.listCharges()).toEqual([{ id, amountCents: 380 }]);
});

test('accepts a position 299 m away', async () => {
  expect((await driver.pressEnter(getPositionAt(299))).state).toBe('active');
});

test('refuses a position 301 m away', () =>
  expectRefusal(getPositionAt(301), 'too_far_from_car_park'));

test('refuses a stale press', () =>
  expectRefusal({ pressedSecondsAgo: 121 }, 'entry_press_expired'));

test('refuses an unknown car park', () =>
  expectRefusal({ carParkId: randomUUID() }, 'not_found'));

test.each([
  ['tags', 'blocked_pending', 'tag_not_active'],
  ['subscriptions', 'suspended', 'subscription_not_active'],
])('refuses when %s.status is %s', async (table, status, code) => {
  await db
    .updateTable(table)
    .set({ status, deactivatedAt: getCurrentTime() })
    .where('userId', '=', driver.id)
    .execute();
  await expectRefusal({}, code);
});

test('refuses a car park without a connected barrier', async () => {
  const { id } = await insertCarPark(db, {
    id: randomUUID(),
    barrierRef: null,
    details: { ...CAR_PARK.details, hasEntryButton: false },
  });
  await expectRefusal({ carParkId: id }, 'barrier_not_connected');
});
