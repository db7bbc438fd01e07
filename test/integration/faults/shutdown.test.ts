import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import { buildTicketRequest } from '@voiela/server/src/__tests__/support/ticketFixtures';
import { expect, test } from 'vitest';
import { buildServer, getSharedSettings } from '../support/builtServer';
import { lockTable } from '../support/lockTable';

const { spawnServer } = await buildServer();
const server = await startSuiteServer();

test.each([
  { name: 'SIGTERM', signalCount: 1 },
  { name: 'a repeated SIGTERM', signalCount: 2 },
  {
    name: 'SIGTERM to npm start',
    signalCount: 1,
    command: ['npm', 'start', '--no-update-notifier'],
  },
])(
  '$name lets a request in flight finish',
  async ({ signalCount, command }) => {
    const { api, child, waitForLog, waitForExitCode } = await spawnServer(
      getSharedSettings(server),
      command
    );
    const lock = await lockTable(server, 'rate_limits');
    const response = Promise.resolve(
      api.post('/tickets').send(buildTicketRequest())
    );
    await lock.waitForBlockedQueries();

    for (let index = 0; index < signalCount; index++) {
      child.kill('SIGTERM');
      await waitForLog('"stopping"');
    }
    await lock.release();
    expect((await response).status).toBe(200);
    expect(await waitForExitCode()).toBe(0);
  }
);
