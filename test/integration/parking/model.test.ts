// Runs random presses, repeats and faults against the real service and database.
// The model is the simulator's record of what the barriers did.

import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@voiela/shared';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startParkingHarness } from './parkingHarness';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 15);
const TEST_TIMEOUT_MS = RUN_COUNT * 15 * SECOND_MS;

const { gateway, createDriver, advanceTime, runSettlingJob } =
  await startParkingHarness();

function buildAction(type, fields = {}, weight = 1) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  };
}

const direction = fc.constantFrom('entry', 'exit');
const mode = fc.constantFrom(
  'normal',
  'no_car',
  'connection_reset',
  'proxy_timeout'
);
const actionArbitrary = fc.oneof(
  buildAction('sendPress', { direction, mode }, 8),
  buildAction(
    'sendDelayedPress',
    {
      direction,
      mode: fc.constantFrom('silent', 'answer_withheld'),
      isExpired: fc.boolean(),
    },
    3
  ),
  buildAction('repeatPress', { index: fc.nat() }, 2),
  buildAction('sendStaleExit'),
  buildAction('releaseCommands'),
  buildAction('exitByTagLane'),
  buildAction('runJob'),
  buildAction('setRecordAvailability', { isAvailable: fc.boolean() }, 3),
  buildAction('advanceClock', { minutes: fc.integer({ min: 1, max: 400 }) }, 2)
);

function createActions(driver) {
  const presses = [];
  const countOpenings = () => gateway.openings.length;

  async function findOpenSessionId() {
    return (await driver.api.get('/parking/sessions')).body.items[0]?.id;
  }

  /** Returns a function that sends the same request each time. */
  async function createPress(direction, overrides = {}) {
    const body = { id: randomUUID(), ...overrides };
    if (direction === 'entry') return async () => driver.postEntry(body);
    // Driving from the entry barrier to the exit outlasts a command's expiry.
    advanceTime(MINUTE_MS);
    const sessionId = (await findOpenSessionId()) ?? randomUUID();
    return async () => driver.postExit(sessionId, body);
  }

  async function executePress(press) {
    const { status } = await press();
    expect([200, 404, 409]).toContain(status);
    if (status === 200) presses.push(press);
  }

  async function expectNoOpening(press) {
    driver.setBarrierMode('normal');
    const openingCount = countOpenings();
    await executePress(press);
    expect(countOpenings()).toBe(openingCount);
  }

  const actions = {
    async sendPress({ direction, mode }) {
      driver.setBarrierMode(mode);
      await executePress(await createPress(direction));
    },
    /** The answer arrives after a repeat or, once expired, after another press. */
    async sendDelayedPress({ direction, mode, isExpired }) {
      driver.setBarrierMode(mode);
      const heldCount = driver.countHeldCommands();
      const press = await createPress(direction);
      let isAnswered = false;
      const requests = [executePress(press).finally(() => (isAnswered = true))];
      await vi.waitUntil(
        () => isAnswered || driver.countHeldCommands() > heldCount,
        { timeout: 40_000, interval: 2 }
      );
      if (isExpired) {
        advanceTime(MINUTE_MS);
        await actions.sendPress({ direction, mode: 'normal' });
      } else if (!isAnswered) requests.push(executePress(press));
      driver.releaseCommands();
      await Promise.all(requests);
    },
    async repeatPress({ index }) {
      const press = presses[index % presses.length];
      if (press) await expectNoOpening(press);
    },
    async sendStaleExit() {
      await expectNoOpening(
        await createPress('exit', { pressedSecondsAgo: 121 })
      );
    },
    releaseCommands: () => driver.releaseCommands(),
    exitByTagLane() {
      advanceTime(MINUTE_MS);
      driver.exitByTagLane();
    },
    runJob: () => runSettlingJob(),
    setRecordAvailability({ isAvailable }) {
      gateway.switches.isRecordAvailable = isAvailable;
    },
    advanceClock: ({ minutes }) => advanceTime(minutes * MINUTE_MS),
  };
  return { actions, findOpenSessionId };
}

/** The fixture's tariff, written independently of the pricing rule. */
function computeExpectedCents({ enteredAt, exitedAt }) {
  const hours = Math.ceil((exitedAt - enteredAt) / HOUR_MS);
  const lastDayCents = [0, 200, 380, 550, 710][hours % 24] ?? 2400;
  return Math.floor(hours / 24) * 2400 + lastDayCents;
}

/** Records that share an exit are one stay, whose entry barrier opened twice. */
async function expectOneChargePerStay(driver) {
  const exitTimes = [...gateway.stays.values()]
    .filter(stay => stay.tagNumber === driver.tag.number)
    .map(stay => stay.exitedAt.getTime());
  const charges = await driver.listCharges();
  const billedStays = charges.map(({ id }) => gateway.stays.get(id));

  expect(billedStays.map(stay => stay?.exitedAt.getTime())).toEqual([
    ...new Set(exitTimes),
  ]);
  expect(charges.map(charge => charge.amountCents)).toEqual(
    billedStays.map(computeExpectedCents)
  );
  return charges.length;
}

test(
  'every stay that happened is billed exactly once, and no other',
  async () => {
    let stayCount = 0;
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
      async steps => {
        const driver = await createDriver();
        const { actions, findOpenSessionId } = createActions(driver);
        actions.setRecordAvailability({ isAvailable: true });
        for (const step of steps) {
          advanceTime(SECOND_MS);
          await actions[step.type](step);
        }

        actions.exitByTagLane();
        actions.setRecordAvailability({ isAvailable: true });
        advanceTime(DAY_MS);
        await runSettlingJob();
        expect(await findOpenSessionId()).toBeUndefined();
        stayCount += await expectOneChargePerStay(driver);
      }
    );
    await fc.assert(property, { numRuns: RUN_COUNT });
    expect(stayCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS
);
