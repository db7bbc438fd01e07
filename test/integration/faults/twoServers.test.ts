import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '@voiela/server/src/__tests__/support/databaseAdmin';
import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { startIsolatedServer } from '@voiela/server/src/__tests__/support/testServer';
import { MAX_LOGIN_ATTEMPTS } from '@voiela/server/src/services/auth/loginLock';
import { expect, onTestFinished, test } from 'vitest';
import { buildServer, getSharedSettings } from '../support/builtServer';
import { expectMailsSentOnce, requestMail } from '../support/jobQueue';

const { spawnServer } = await buildServer();

async function spawnTwoServers(environment) {
  const processes = await Promise.all([
    spawnServer(environment),
    spawnServer(environment),
  ]);
  return processes.map(({ api }) => api);
}

async function startCluster(environment = {}) {
  const server = await startIsolatedServer();
  const apis = await spawnTwoServers({
    ...getSharedSettings(server),
    ...environment,
  });
  /** Calls `sendRequest` in parallel, alternating between the servers. */
  const sendToBoth = (requestCount, sendRequest) =>
    Promise.all(
      Array.from({ length: requestCount }, (_, index) =>
        sendRequest(apis[index % 2])
      )
    );
  return { server, apis, sendToBoth };
}

test('both start at once on an empty database', async () => {
  const databaseName = generateDatabaseName('test');
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const apis = await spawnTwoServers({
    DATABASE_URL: getDatabaseUrl(databaseName),
  });
  for (const api of apis) await api.get('/plans').expect(200, { items: [] });
});

test('the rate limit counts the requests to both', async () => {
  const { sendToBoth } = await startCluster({ RATE_LIMIT_PER_MINUTE: '10' });
  const responses = await sendToBoth(16, api => api.get('/plans'));
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(6);
});

test('the sign-in lock counts the failures on both', async () => {
  const { server, apis, sendToBoth } = await startCluster();
  const { email } = await server.createSubscriber();
  await sendToBoth(MAX_LOGIN_ATTEMPTS, api =>
    api.post('/auth/login').send({ email, password: 'incorrect' })
  );
  const { body } = await apis[0]
    .post('/auth/login')
    .send({ email, password: PASSWORD });
  expect(body.error.code).toBe('account_locked');
});

test('a sign-out on one takes effect on the other', async () => {
  const { server, apis } = await startCluster();
  const { email } = await server.createSubscriber();
  const { body: tokens } = await apis[0]
    .post('/auth/login')
    .send({ email, password: PASSWORD });
  const requestProfile = () =>
    apis[1].get('/me').auth(tokens.accessToken, { type: 'bearer' });

  await requestProfile().expect(200);
  await apis[0].post('/auth/logout').send(tokens).expect(204);
  await requestProfile().expect(401);
});

test('each job runs once', async () => {
  const { server, sendToBoth } = await startCluster();
  const emails = await sendToBoth(8, api => requestMail(server, api));
  await expectMailsSentOnce(server, emails);
});
