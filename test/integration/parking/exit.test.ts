import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@voiela/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { CAR_PARK, insertCarPark } from '../../fixtures/carPark';
import { startParkingHarness } from './parkingHarness';

const { server, gateway, createDriver, advanceTime } =
  await startParkingHarness();
const { db, getCurrentTime } = server.context;
let driver;

beforeEach(async () => {
  driver = await createDriver();
});

describe('after a stay of 90 minutes', () => {
  let id;

  beforeEach(async () => {
    ({ id } = await driver.pressEnter());
    advanceTime(1.5 * HOUR_MS);
  });

  test('a repeated exit has one effect', async () => {
    const press = { id: randomUUID() };
    const session = await driver.pressExit(id, press);
    advanceTime(HOUR_MS);
    expect(await driver.pressExit(id, press)).toEqual(session);
    expect(driver.listOpenings('exit')).toHaveLength(1);
    expect(await driver.listCharges()).toEqual([{ id, amountCents: 380 }]);
  });

  test('the trip report lists the stay', async () => {
    await driver.pressExit(id);
    const { text } = await driver.api
      .get('/consumption/report')
      .query({ from: '2026-06-10', to: '2026-06-10', format: 'csv' });
    expect(text).toContain(CAR_PARK.name);
  });

  test('different presses at once open one barrier', async () => {
    const sessions = await Promise.all(
      Array.from({ length: 10 }, () => driver.pressExit(id))
    );
    expect(sessions.map(({ state }) => state)).toEqual(
      Array(10).fill('closed')
    );
    expect(driver.listOpenings('exit')).toHaveLength(1);
  });

  test('a press that is exactly two minutes old opens the barrier', async () => {
    const session = await driver.pressExit(id, { pressedSecondsAgo: 120 });
    expect(session.state).toBe('closed');
  });

  test('a stale press opens no barrier', async () => {
    const session = await driver.pressExit(id, { pressedSecondsAgo: 121 });
    expect(session.state).toBe('active');
    expect(driver.listOpenings('exit')).toEqual([]);
  });

  test('a stale press stays stale when it is repeated as fresh', async () => {
    const pressId = randomUUID();
    await driver.pressExit(id, { id: pressId, pressedSecondsAgo: 600 });
    await driver.pressExit(id, { id: pressId });
    expect(driver.listOpenings('exit')).toEqual([]);
  });

  test.each([0, 7200])(
    'a press of %i s ago closes at the recorded time if the car has left',
    async pressedSecondsAgo => {
      driver.exitByTagLane();
      const endedAt = getCurrentTime().toISOString();
      advanceTime(2 * HOUR_MS);
      const session = await driver.pressExit(id, { pressedSecondsAgo });
      expect(session).toMatchObject({ endedAt, amountCents: 380 });
      expect(driver.listOpenings('exit')).toEqual([]);
    }
  );

  test('a failed exit still occupies the tag', async () => {
    driver.setBarrierMode('no_car');
    expect((await driver.pressExit(id)).failedStep).toBe('exit');
    const response = await driver.postEntry();
    expect(response.body.error.code).toBe('tag_already_parked');
  });

  test('a failed exit can be tried again', async () => {
    driver.setBarrierMode('proxy_timeout');
    await driver.pressExit(id);
    driver.setBarrierMode('normal');
    expect((await driver.pressExit(id)).state).toBe('closed');
  });

  test('a tag that was blocked meanwhile can leave', async () => {
    await db
      .updateTable('tags')
      .set({ status: 'blocked', deactivatedAt: getCurrentTime() })
      .where('id', '=', driver.tag.id)
      .execute();
    expect((await driver.pressExit(id)).state).toBe('closed');
  });

  test("an exit works while the gateway's record is unavailable", async () => {
    gateway.switches.isRecordAvailable = false;
    expect((await driver.pressExit(id)).amountCents).toBe(380);
  });

  test("the price follows the record's entry time, even well in the past", async () => {
    gateway.stays.get(id).enteredAt = new Date('2026-05-31T09:00:00Z');
    expect((await driver.pressExit(id)).amountCents).toBe(10 * 2400 + 200);
  });
});

test("the next invoice has the stay and the plan's fee", async () => {
  server.setTime('2026-01-20T10:00:00Z');
  const { id } = await driver.pressEnter();
  advanceTime(3 * HOUR_MS);
  await driver.pressExit(id);
  server.setTime('2026-02-02T10:00:00Z');
  await server.runOps('bill', '--month', '2026-01');
  const { body } = await driver.api.get('/invoices');
  expect(body.items).toMatchObject([{ totalCents: 550 + 200 }]);
});

test('a stay outlives its car park', async () => {
  const carPark = await insertCarPark(db, { id: randomUUID() });
  const { id } = await driver.pressEnter({ carParkId: carPark.id });
  await db.deleteFrom('places').where('id', '=', carPark.id).execute();
  expect((await driver.pressExit(id)).amountCents).toBe(200);
});

test.each`
  name                   | enteredAt                   | exitedAt                    | month        | amountCents
  ${'midnight'}          | ${'2026-06-10T23:30+02:00'} | ${'2026-06-11T00:20+02:00'} | ${'2026-06'} | ${200}
  ${"a month's end"}     | ${'2026-06-30T22:45+02:00'} | ${'2026-07-01T00:15+02:00'} | ${'2026-07'} | ${380}
  ${'the start of DST'}  | ${'2026-03-29T01:30+01:00'} | ${'2026-03-29T03:20+02:00'} | ${'2026-03'} | ${200}
  ${'the end of DST'}    | ${'2026-10-25T01:45+02:00'} | ${'2026-10-25T02:30+01:00'} | ${'2026-10'} | ${380}
  ${'a day of 25 hours'} | ${'2026-10-24T12:00+02:00'} | ${'2026-10-25T12:00+01:00'} | ${'2026-10'} | ${2600}
`(
  'a stay over $name costs $amountCents cents in $month',
  async ({ enteredAt, exitedAt, month, amountCents }) => {
    server.setTime(enteredAt);
    const { id } = await driver.pressEnter();
    server.setTime(exitedAt);
    await driver.pressExit(id);
    const { body } = await driver.api.get('/consumption').query({ month });
    expect(body.parkingSessions).toMatchObject([{ id, amountCents }]);
  }
);
