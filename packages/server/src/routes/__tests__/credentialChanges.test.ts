import { DAY_MS } from '@voiela/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { PASSWORD } from '../../__tests__/support/fixtures';
import { formatCsv } from '../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../__tests__/support/testServer';
import { MAX_LOGIN_ATTEMPTS } from '../../services/auth/loginLock';

const NEW_PASSWORD = 'a brand new password';
const server = await startSuiteServer();
afterEach(() => server.setTime(null));

const postLogin = email =>
  server.api.post('/auth/login').send({ email, password: PASSWORD });
const postPassword = (api, currentPassword = PASSWORD) =>
  api.post('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
const postEmail = (api, email) =>
  api.post('/me/email').send({ email, currentPassword: PASSWORD });
const getEmail = async api => (await api.get('/me')).body.email;

async function receiveMail(email) {
  await server.runQueuedJobs();
  return server.inbox.messages.filter(({ to }) => to[0].address === email);
}

/** Creates a subscriber with a pending change. `path` is that of the mailed link. */
async function startEmailChange() {
  const subscriber = await server.createSubscriber();
  const newEmail = `new.${subscriber.email}`;
  await postEmail(subscriber.api, newEmail).expect(204);
  const [mail] = await receiveMail(newEmail);
  return {
    ...subscriber,
    newEmail,
    path: /\/email\/confirm\S+/.exec(mail.text)[0],
  };
}

describe('a change of password', () => {
  test('counts wrong passwords towards the sign-in lock', async () => {
    const { api, email } = await server.createSubscriber();
    for (let count = 0; count < MAX_LOGIN_ATTEMPTS; count++) {
      await postPassword(api, 'incorrect').expect(403);
    }
    await postPassword(api).expect(423);
    await postLogin(email).expect(423);
  });

  test('revokes a password link', async () => {
    const { api, email } = await server.createSubscriber();
    const { output } = await server.runOps('user', 'link', email);
    await postPassword(api).expect(204);
    await server.api.get(/\/password\/set\S+/.exec(output)[0]).expect(400);
  });

  test('revokes an email link', async () => {
    const { api, path } = await startEmailChange();
    await postPassword(api).expect(204);
    await server.api.post(path).expect(400);
  });

  test('cancels an email link that is not mailed yet', async () => {
    const { api } = await server.createSubscriber();
    await postEmail(api, 'queued@example.org').expect(204);
    await postPassword(api).expect(204);
    expect(await receiveMail('queued@example.org')).toEqual([]);
  });

  test('is notified by mail', async () => {
    const { api, email } = await server.createSubscriber();
    await postPassword(api).expect(204);
    expect(await receiveMail(email)).toMatchObject([
      { subject: 'Votre mot de passe Voielà a été modifié' },
    ]);
  });
});

describe('a change of email', () => {
  test('is not applied by a GET of its link', async () => {
    const { api, email, path } = await startEmailChange();
    await server.api.get(path).expect(200);
    expect(await getEmail(api)).toBe(email);
  });

  test('moves sign-in to the new address', async () => {
    const { email, newEmail, path } = await startEmailChange();
    await server.api.post(path).expect(200);
    await postLogin(newEmail).expect(200);
    await postLogin(email).expect(401);
  });

  test('is notified once to the old address after a double POST', async () => {
    const { email, path } = await startEmailChange();
    await Promise.all([server.api.post(path), server.api.post(path)]);
    expect(await receiveMail(email)).toMatchObject([
      { subject: 'Votre adresse e-mail Voielà a été modifiée' },
    ]);
  });

  test('survives an import', async () => {
    const { api, row, newEmail, path } = await startEmailChange();
    await server.api.post(path).expect(200);
    await server.runImport('subscribers', formatCsv([row]));
    expect(await getEmail(api)).toBe(newEmail);
  });

  test('expires after a day', async () => {
    const { path } = await startEmailChange();
    server.setTime(Date.now() + DAY_MS);
    await server.api.post(path).expect(400).expect('Content-Type', /html/);
  });

  test('is replaced by a later request', async () => {
    const { api, path } = await startEmailChange();
    await postEmail(api, 'later@example.org').expect(204);
    await server.api.post(path).expect(400);
  });

  test("answers 204 for another account's address, and mails no link", async () => {
    const { api } = await server.createSubscriber();
    const otherUser = await server.createSubscriber();
    await postEmail(api, otherUser.email).expect(204);
    expect(await receiveMail(otherUser.email)).toEqual([]);
  });

  test('is refused if another account has taken the address meanwhile', async () => {
    const { newEmail, path } = await startEmailChange();
    await server.createSubscriber({ email: newEmail });
    await server.api.post(path).expect(400);
  });

  test('is limited to five requests an hour', async () => {
    const { api } = await server.createSubscriber();
    for (let count = 0; count < 5; count++) {
      await postEmail(api, `address${count}@example.org`).expect(204);
    }
    await postEmail(api, 'address5@example.org').expect(429);
  });
});
