import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@voiela/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { PASSWORD } from '../../__tests__/support/fixtures';
import { startSuiteServer } from '../../__tests__/support/testServer';
import { deleteExpiredCredentials } from '../../services/auth/deleteExpiredCredentials';

const server = await startSuiteServer();
afterEach(() => server.setTime(null));

const postLogin = (email, password = PASSWORD) =>
  server.api.post('/auth/login').send({ email, password });
const postRefresh = ({ refreshToken }, id?: string) =>
  server.api.post('/auth/refresh').send({ refreshToken, id });
const getProfile = ({ accessToken }) =>
  server.api.get('/me').auth(accessToken, { type: 'bearer' });

async function createTokens() {
  const { email } = await server.createSubscriber();
  return (await postLogin(email).expect(200)).body;
}

async function failLogins(email, attemptCount) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => postLogin(email, 'incorrect'))
  );
  return responses.map(response => response.body.error.code);
}

describe('POST /auth/login', () => {
  test('ignores the case and outer spaces of the email', async () => {
    const { email } = await server.createSubscriber();
    const { body } = await postLogin(` ${email.toUpperCase()} `).expect(200);
    expect((await getProfile(body)).body.email).toBe(email);
  });

  test('answers an unknown email like an incorrect password', async () => {
    const { email } = await server.createSubscriber();
    const known = await postLogin(email, 'incorrect').expect(401);
    const unknown = await postLogin('unknown@example.org').expect(401);
    expect(unknown.body).toEqual(known.body);
  });

  test('refuses the correct password after five failures', async () => {
    const { email } = await server.createSubscriber();
    await failLogins(email, 5);
    expect((await postLogin(email)).body.error.code).toBe('account_locked');
  });

  test('verifies five of many parallel guesses, also for an unknown email', async () => {
    const codes = await failLogins('parallel@example.org', 12);
    expect(codes.filter(code => code === 'account_locked')).toHaveLength(7);
  });

  test('unlocks after 15 minutes despite attempts during the lock', async () => {
    const { email } = await server.createSubscriber();
    await failLogins(email, 5);
    server.setTime(Date.now() + 10 * MINUTE_MS);
    await postLogin(email).expect(423);
    server.setTime(Date.now() + 16 * MINUTE_MS);
    await postLogin(email).expect(200);
  });

  test('unlocks on "ops user unlock"', async () => {
    const { email } = await server.createSubscriber();
    await failLogins(email, 5);
    await server.runOps('user', 'unlock', email);
    await postLogin(email).expect(200);
  });

  test('rejects malformed JSON', async () => {
    const response = await server.api
      .post('/auth/login')
      .type('json')
      .send('{"email":');
    expect(response.body.error.code).toBe('invalid_request');
  });
});

describe('POST /auth/refresh', () => {
  test('replaces an expired access token', async () => {
    const tokens = await createTokens();
    server.setTime(Date.now() + 16 * MINUTE_MS);
    await getProfile(tokens).expect(401);
    await getProfile((await postRefresh(tokens)).body).expect(200);
  });

  test('accepts a repeat within the grace period', async () => {
    const tokens = await createTokens();
    await postRefresh(tokens).expect(200);
    const repeated = await postRefresh(tokens).expect(200);
    await postRefresh(repeated.body).expect(200);
  });

  test('ends the session on reuse after the grace period', async () => {
    const tokens = await createTokens();
    const rotated = (await postRefresh(tokens)).body;
    server.setTime(Date.now() + 2 * MINUTE_MS);
    await postRefresh(tokens).expect(401);
    await getProfile(rotated).expect(401);
  });

  test('accepts a retry with the same id after the grace period', async () => {
    const tokens = await createTokens();
    const id = randomUUID();
    await postRefresh(tokens, id).expect(200);
    server.setTime(Date.now() + DAY_MS);
    const retried = await postRefresh(tokens, id).expect(200);
    await getProfile(retried.body).expect(200);
  });

  test('ends the session on reuse with another id after the grace period', async () => {
    const tokens = await createTokens();
    const rotated = (await postRefresh(tokens, randomUUID())).body;
    server.setTime(Date.now() + 2 * MINUTE_MS);
    await postRefresh(tokens, randomUUID()).expect(401);
    await getProfile(rotated).expect(401);
  });

  test('ends the session on reuse after the successor was used', async () => {
    const first = await createTokens();
    const second = (await postRefresh(first)).body;
    const third = (await postRefresh(second)).body;
    await postRefresh(first).expect(401);
    await postRefresh(third).expect(401);
  });
});

test('POST /auth/logout revokes that session only', async () => {
  const tokens = await createTokens();
  const otherPhoneTokens = (await postLogin(tokens.user.email)).body;
  await server.api.post('/auth/logout').send(tokens).expect(204);
  await getProfile(tokens).expect(401);
  await postRefresh(tokens).expect(401);
  await getProfile(otherPhoneTokens).expect(200);
});

test('the clean-up deletes expired sessions and keeps refreshed ones', async () => {
  const [expired, active] = [await createTokens(), await createTokens()];
  server.setTime(Date.now() + 60 * DAY_MS);
  const refreshed = (await postRefresh(active)).body;
  server.setTime(Date.now() + 91 * DAY_MS);
  await deleteExpiredCredentials(server.context);
  server.setTime(null);
  await postRefresh(expired).expect(401);
  await postRefresh(refreshed).expect(200);
});
