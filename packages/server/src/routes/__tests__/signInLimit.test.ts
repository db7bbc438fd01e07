import { test } from 'vitest';
import { PASSWORD } from '../../__tests__/support/fixtures';
import { startSuiteServer } from '../../__tests__/support/testServer';
import { SIGN_IN_FAILURE_LIMIT } from '../../middleware/signInLimiting';
import { createRateLimiter } from '../../services/rateLimits/rateLimiter';

const server = await startSuiteServer();
const { email } = await server.createSubscriber();

const postLogin = (network, password) =>
  server.api
    .post('/auth/login')
    .set('X-Forwarded-For', network)
    .send({ email, password });

async function leaveOneFailure(network) {
  const limiter = createRateLimiter(server.context, SIGN_IN_FAILURE_LIMIT);
  for (let count = 1; count < SIGN_IN_FAILURE_LIMIT.maxCount; count++) {
    await limiter.consume(network);
  }
}

test('failures past the limit block that network only', async () => {
  await leaveOneFailure('192.0.2.1');
  await postLogin('192.0.2.1', 'incorrect').expect(401);
  await postLogin('192.0.2.1', PASSWORD).expect(429);
  await postLogin('192.0.2.2', PASSWORD).expect(200);
});

test('successful sign-ins do not count', async () => {
  await leaveOneFailure('192.0.2.3');
  await postLogin('192.0.2.3', PASSWORD).expect(200);
  await postLogin('192.0.2.3', PASSWORD).expect(200);
});
