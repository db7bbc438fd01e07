// Kills a real server process after the barrier has opened and before the
// outcome is committed. The suite's server then plays the restarted one.

import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@voiela/shared';
import { beforeEach, expect, test } from 'vitest';
import { buildServer, getSharedSettings } from '../support/builtServer';
import { startParkingHarness } from './parkingHarness';

const { spawnServer } = await buildServer();
const { server, gateway, createDriver, advanceTime, runSettlingJob } =
  await startParkingHarness();
let driver;

beforeEach(async () => {
  server.setTime(null);
  driver = await createDriver();
});

async function killServerDuringPress(path, body) {
  const { api, kill } = await spawnServer({
    ...getSharedSettings(server),
    ...gateway.settings,
  });
  driver.setBarrierMode('answer_withheld');
  const requestFailure = expect(
    api.post(path).auth(driver.accessToken, { type: 'bearer' }).send(body)
  ).rejects.toThrow();
  await driver.waitForHeldCommand();
  await Promise.all([kill(), requestFailure]);
  driver.setBarrierMode('normal');
}

test("an interrupted entry is active when the app's repeat arrives", async () => {
  const entry = driver.buildEntry();
  await killServerDuringPress('/parking/sessions', entry);
  expect((await driver.getSession(entry.id)).state).toBe('starting');

  advanceTime(HOUR_MS);
  expect((await driver.pressEnter(entry)).state).toBe('active');
  expect(driver.listOpenings('entry')).toHaveLength(1);
});

test('the job bills an interrupted exit once, up to the opening', async () => {
  const { id } = await driver.pressEnter();
  await killServerDuringPress(`/parking/sessions/${id}/exit`, {
    id: randomUUID(),
    pressedSecondsAgo: 0,
  });
  expect((await driver.getSession(id)).state).toBe('ending');

  advanceTime(5 * HOUR_MS);
  await runSettlingJob();
  expect(await driver.listCharges()).toEqual([{ id, amountCents: 200 }]);
});
