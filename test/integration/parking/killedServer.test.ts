// Kills a real server process after the barrier has opened and before the
// outcome is committed. The suite's server then plays the restarted one.

import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { HOUR_MS } from '@voiela/shared';
import supertest from 'supertest';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startParkingHarness } from './parkingHarness';

const { server, gateway, createDriver, advanceTime, runSettlingJob } =
  await startParkingHarness();
let driver;

beforeEach(async () => {
  server.setTime(null);
  driver = await createDriver();
});

async function spawnServer() {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'packages/server/src/server.ts'],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...gateway.settings,
        DATABASE_URL: server.context.config.DATABASE_URL,
        PORT: '0',
        LOG_LEVEL: 'info',
      },
    }
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line);
    if (port) return { child, url: `http://127.0.0.1:${port}` };
  }
  throw new Error('The server process exited before it listened.');
}

async function killServerDuringPress(path, body) {
  const { child, url } = await spawnServer();
  driver.setBarrierMode('answer_withheld');
  const requestFailure = expect(
    supertest(url)
      .post(path)
      .auth(driver.accessToken, { type: 'bearer' })
      .send(body)
  ).rejects.toThrow();
  await driver.waitForHeldCommand();
  child.kill('SIGKILL');
  await Promise.all([once(child, 'exit'), requestFailure]);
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
