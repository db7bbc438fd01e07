// The real server and the barrier simulator, on one frozen clock.

import { randomUUID } from 'node:crypto';
import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import { settleDueSessions } from '@voiela/server/src/services/parking/settleSessions';
import { afterAll, beforeEach, vi } from 'vitest';
import { startBarrierSimulator } from '../../../dev/simulators/barrier/startBarrierSimulator';
import { CAR_PARK, getPositionAt, insertCarPark } from '../../fixtures/carPark';

// Longer than any test, so that a slow machine causes no timeout.
export const BARRIER_TIMEOUT_MS = 50_000;

export async function startParkingHarness(environment = {}) {
  const gateway = await startBarrierSimulator(() => getCurrentTime());
  afterAll(() => gateway.stop());
  const server = await startSuiteServer({
    ...gateway.settings,
    BARRIER_TIMEOUT_MS: String(BARRIER_TIMEOUT_MS),
    ...environment,
  });
  const { db, getCurrentTime } = server.context;
  await insertCarPark(db);

  beforeEach(() => {
    server.setTime('2026-06-10T08:00:00Z');
    gateway.switches.isRecordAvailable = true;
  });

  /** Creates a subscriber with one tag, 100 m from the car park. */
  async function createDriver() {
    const subscriber = await server.createSubscriber();
    const { api } = subscriber;
    const [tag] = subscriber.tags;
    const isOwnCommand = ({ tagNumber }) => tagNumber === tag.number;
    const readBody = async request => (await request.expect(200)).body;

    const driver = {
      ...subscriber,
      tag,
      buildEntry: (overrides = {}) => ({
        id: randomUUID(),
        tagId: tag.id,
        carParkId: CAR_PARK.id,
        ...getPositionAt(100),
        ...overrides,
      }),
      postEntry: (overrides = {}) =>
        api.post('/parking/sessions').send(driver.buildEntry(overrides)),
      postExit: (sessionId, overrides = {}) =>
        api
          .post(`/parking/sessions/${sessionId}/exit`)
          .send({ id: randomUUID(), pressedSecondsAgo: 0, ...overrides }),
      pressEnter: (overrides = {}) => readBody(driver.postEntry(overrides)),
      pressExit: (sessionId, overrides = {}) =>
        readBody(driver.postExit(sessionId, overrides)),
      getSession: id => readBody(api.get(`/parking/sessions/${id}`)),
      setBarrierMode: mode => gateway.modeByTagNumber.set(tag.number, mode),
      exitByTagLane: () => gateway.recordExit(tag.number),
      releaseCommands: () => gateway.releaseCommands(tag.number),
      countHeldCommands: () =>
        [...gateway.heldCommands.values()].filter(isOwnCommand).length,
      waitForHeldCommand: () =>
        vi.waitUntil(driver.countHeldCommands, {
          timeout: 40_000,
          interval: 5,
        }),
      listOpenings: direction =>
        gateway.openings.filter(
          opening => isOwnCommand(opening) && opening.direction === direction
        ),
      listCharges: () =>
        db
          .selectFrom('charges')
          .select(['id', 'amountCents'])
          .where('tagId', '=', tag.id)
          .orderBy('occurredAt')
          .execute(),
    };
    return driver;
  }

  return {
    server,
    gateway,
    createDriver,
    advanceTime: durationMs =>
      server.setTime(getCurrentTime().getTime() + durationMs),
    runSettlingJob: () => settleDueSessions(server.context),
  };
}
