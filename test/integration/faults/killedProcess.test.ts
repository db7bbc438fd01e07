import { buildSubscriberRow } from '@voiela/server/src/__tests__/support/fixtures';
import { buildPassageRow } from '@voiela/server/src/__tests__/support/passages';
import {
  formatCsv,
  withTempFile,
} from '@voiela/server/src/__tests__/support/tempFiles';
import { startIsolatedServer } from '@voiela/server/src/__tests__/support/testServer';
import {
  HEARTBEAT_TTL_MS,
  unlockAbandonedJobs,
} from '@voiela/server/src/jobs/heartbeats';
import { startJobWorker } from '@voiela/server/src/jobs/worker';
import {
  buildFuelFeed,
  buildStationXml,
} from '@voiela/server/src/services/places/__tests__/support/feedFixtures';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildServer, getSharedSettings } from '../support/builtServer';
import {
  expectMailsSentOnce,
  listMailJobs,
  requestMail,
} from '../support/jobQueue';
import { lockTable } from '../support/lockTable';
import { startTcpServer } from '../support/tcpServers';
import { waitUntil } from '../support/waitUntil';

const { spawnOps, spawnServer } = await buildServer();
let server;

beforeEach(async () => {
  server = await startIsolatedServer();
});

async function listValues(tableName, columnName) {
  const { rows } = await server.context.pool.query(
    `select ${columnName} as value from ${tableName} order by 1`
  );
  return rows.map(({ value }) => value);
}

/** Sends SIGKILL after the command has inserted into `tableName`, before it commits. */
async function killOpsAfterInsert(tableName, ...args) {
  await server.context.pool.query(`
    create table breakpoint ();
    create function read_breakpoint() returns trigger language plpgsql
      as 'begin perform from breakpoint; return null; end';
    create trigger pause after insert on ${tableName}
      execute function read_breakpoint()`);
  const lock = await lockTable(server, 'breakpoint');
  const opsProcess = spawnOps(getSharedSettings(server), ...args);
  await lock.waitForBlockedQueries();
  await opsProcess.kill();
  await lock.release();
}

function killImport(kind, content, tableName) {
  return withTempFile(content, file =>
    killOpsAfterInsert(tableName, 'import', kind, file)
  );
}

describe('a killed command', () => {
  test('import subscribers leaves no subscriber without a tag', async () => {
    await killImport('subscribers', formatCsv([buildSubscriberRow()]), 'tags');
    expect(await listValues('users', 'id')).toEqual([]);
  });

  test('import passages loads each passage once when run again', async () => {
    const { tags } = await server.createSubscriber();
    const content = formatCsv(
      Array.from({ length: 100 }, () => buildPassageRow(tags[0].number))
    );
    await killImport('passages', content, 'charges');
    expect((await server.runImport('passages', content)).exitCode).toBe(0);
    expect(await listValues('charges', 'id')).toHaveLength(100);
  });

  test('import fuel keeps the previous stations', async () => {
    const buildFeed = (...ids) =>
      buildFuelFeed(
        ...ids.map(id => buildStationXml({ id, lat: 45 + id / 10 }))
      );
    await server.runImport('fuel', buildFeed(1, 2, 3));
    await killImport('fuel', buildFeed(2, 3, 4), 'places');
    expect(await listValues('places', 'source_ref')).toEqual(['1', '2', '3']);
  });

  test('bill issues each invoice once when run again', async () => {
    await server.createSubscriber({ plan_code: 'fixed' });
    await killOpsAfterInsert('invoices', 'bill', '--month', '2025-03');
    await server.runOps('bill', '--month', '2025-03');
    expect(await listValues('invoices', 'total_cents')).toEqual([150]);
  });
});

describe('a job in progress', () => {
  let email;
  let serverProcess;

  beforeEach(async () => {
    const smtpServer = await startTcpServer(() => {});
    email = await requestMail(server);
    serverProcess = await spawnServer({
      ...getSharedSettings(server),
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
    });
    await waitUntil(() => smtpServer.sockets.size);
  });

  test("runs on another server once its killed server's heartbeat expires", async () => {
    await serverProcess.kill();
    server.setTime(Date.now() + 2 * HEARTBEAT_TTL_MS);
    onTestFinished(startJobWorker(server.context).stop);
    await expectMailsSentOnce(server, [email]);
  });

  test('stays locked while its server sends heartbeats', async () => {
    const expiresAt = await waitUntil(
      async () => (await listValues('job_heartbeats', 'expires_at'))[0]
    );
    await unlockAbandonedJobs(server.context.db, expiresAt);
    const [job] = await listMailJobs(server);
    expect(job.locked_by).not.toBeNull();
  });
});
