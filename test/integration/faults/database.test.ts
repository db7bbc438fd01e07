import { startIsolatedServer } from '@voiela/server/src/__tests__/support/testServer';
import { buildTicketRequest } from '@voiela/server/src/__tests__/support/ticketFixtures';
import { expect, test } from 'vitest';
import { buildServer, getSharedSettings } from '../support/builtServer';
import {
  expectMailsSentOnce,
  listMailJobs,
  requestMail,
} from '../support/jobQueue';
import { lockTable } from '../support/lockTable';
import { METRICS_TOKEN } from '../support/scenario';
import { startDatabaseProxy, startTcpServer } from '../support/tcpServers';
import { waitUntil } from '../support/waitUntil';

const { spawnServer } = await buildServer();

async function spawnBehindProxy(environment = {}) {
  const server = await startIsolatedServer();
  const proxy = await startDatabaseProxy(server.context.config.DATABASE_URL);
  const serverProcess = await spawnServer({
    ...getSharedSettings(server),
    DATABASE_URL: proxy.url,
    ...environment,
  });
  async function endOutage() {
    proxy.acceptConnections();
    await waitUntil(async () => (await serverProcess.api.get('/health')).ok);
  }
  return { ...serverProcess, server, proxy, endOutage };
}

async function listDistinctStatuses(requests) {
  const responses = await Promise.all(requests);
  return [...new Set(responses.map(({ status }) => status))];
}

test('writes cut mid-transaction answer 503, and their repeats are stored once', async () => {
  const { server, proxy, api, endOutage } = await spawnBehindProxy();
  const tickets = Array.from({ length: 18 }, () => buildTicketRequest());
  const postTickets = () =>
    listDistinctStatuses(tickets.map(body => api.post('/tickets').send(body)));

  const lock = await lockTable(server, 'tickets', 'share');
  const interruptedStatuses = postTickets();
  await lock.waitForBlockedQueries();
  proxy.cutConnections();
  expect(await interruptedStatuses).toEqual([503]);

  await lock.release();
  await endOutage();
  expect(await postTickets()).toEqual([200]);
  const { rowCount } = await server.context.pool.query('select from tickets');
  expect(rowCount).toBe(tickets.length);
});

test('the job worker resumes after its connections are cut', async () => {
  const { server, proxy, api, endOutage } = await spawnBehindProxy();
  const firstEmail = await requestMail(server);
  await expectMailsSentOnce(server, [firstEmail]);

  proxy.cutConnections();
  await api.get('/health').expect(503);
  const secondEmail = await requestMail(server);
  await endOutage();
  await expectMailsSentOnce(server, [firstEmail, secondEmail]);
});

test('a job that ends during an outage has its outcome recorded afterwards', async () => {
  const smtpServer = await startTcpServer(() => {});
  const { server, proxy, endOutage, waitForLog } = await spawnBehindProxy({
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
  });
  await requestMail(server);
  await waitUntil(() => smtpServer.sockets.size);

  proxy.cutConnections();
  smtpServer.sockets.forEach(socket => socket.end('421 Closing\r\n'));
  await waitForLog('PostgreSQL is unreachable');
  await endOutage();
  await waitUntil(async () => (await listMailJobs(server))[0].last_error);
});

test('the metrics report an outage', async () => {
  const { proxy, api } = await spawnBehindProxy({ METRICS_TOKEN });
  proxy.cutConnections();
  await api
    .get('/metrics')
    .auth(METRICS_TOKEN, { type: 'bearer' })
    .expect(200, /^voiela_database_up 0$/m);
});

test('a database that hangs gives 503, then requests and jobs resume', async () => {
  const { server, proxy, api, endOutage } = await spawnBehindProxy({
    DATABASE_TIMEOUT_MS: '2000',
  });
  const requestPlans = () =>
    listDistinctStatuses(Array.from({ length: 30 }, () => api.get('/plans')));
  const firstEmail = await requestMail(server);
  await Promise.all([
    requestPlans(),
    expectMailsSentOnce(server, [firstEmail]),
  ]);

  proxy.freezeConnections();
  expect(await requestPlans()).toEqual([503]);
  const secondEmail = await requestMail(server);
  await endOutage();
  await expectMailsSentOnce(server, [firstEmail, secondEmail]);
});
