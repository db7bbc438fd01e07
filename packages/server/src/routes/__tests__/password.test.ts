import { HOUR_MS } from '@voiela/shared';
import { afterEach, expect, test } from 'vitest';
import { buildSubscriberRow } from '../../__tests__/support/fixtures';
import { formatCsv } from '../../__tests__/support/tempFiles';
import {
  startIsolatedServer,
  startSuiteServer,
} from '../../__tests__/support/testServer';

const NEW_PASSWORD = 'a brand new password';
const server = await startSuiteServer();
afterEach(() => server.setTime(null));

const listMessages = email =>
  server.inbox.messages.filter(message => message.to[0].address === email);
const postForgotForm = email =>
  server.api.post('/password/forgot').type('form').send({ email });
const postConfirmation = (token, password = NEW_PASSWORD) =>
  server.api.post('/auth/password-reset/confirm').send({ token, password });

async function requestLinkToken(email) {
  await postForgotForm(email).expect(200);
  await server.runQueuedJobs();
  return /token=(\S+)/.exec(listMessages(email).at(-1).text)[1];
}

test('the hosted page sets the password from a mailed link', async () => {
  const { email } = await server.createSubscriber();
  const path = `/password/set?token=${await requestLinkToken(email)}`;
  await server.api.get(path).expect(200);
  await server.api
    .post(path)
    .type('form')
    .send({ password: NEW_PASSWORD })
    .expect(200);
  await server.api
    .post('/auth/login')
    .send({ email, password: NEW_PASSWORD })
    .expect(200);
});

test('a password is stored as an Argon2id hash', async () => {
  const { id, email } = await server.createSubscriber();
  await postConfirmation(await requestLinkToken(email));
  const { rows } = await server.context.pool.query(
    'select password_hash from users where id = $1',
    [id]
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
});

test('setting the password ends existing sessions', async () => {
  const subscriber = await server.createSubscriber();
  await postConfirmation(await requestLinkToken(subscriber.email)).expect(204);
  await subscriber.api.get('/me').expect(401);
});

test('a link works once, even in parallel', async () => {
  const { email } = await server.createSubscriber();
  const token = await requestLinkToken(email);
  const responses = await Promise.all([
    postConfirmation(token),
    postConfirmation(token),
  ]);
  expect(responses.map(response => response.status).sort()).toEqual([204, 400]);
});

test('a reset link expires after an hour', async () => {
  const { email } = await server.createSubscriber();
  const token = await requestLinkToken(email);
  server.setTime(Date.now() + HOUR_MS + 1000);
  expect((await postConfirmation(token)).body.error.code).toBe('invalid_link');
});

test('a short password does not consume the link', async () => {
  const { email } = await server.createSubscriber();
  const { output } = await server.runOps('user', 'link', email);
  const token = /token=(\S+)/.exec(output)[1];
  await postConfirmation(token, 'short').expect(400);
  await postConfirmation(token).expect(204);
});

test('the form answers an unknown email like a known one', async () => {
  const { email } = await server.createSubscriber();
  const expectedPage = (await postForgotForm(email)).text;
  expect((await postForgotForm('unknown@example.org')).text).toBe(expectedPage);
});

test('the sixth request for one email in an hour is refused', async () => {
  for (let count = 0; count < 5; count++)
    await postForgotForm('limited@example.org').expect(200);
  await postForgotForm('limited@example.org').expect(429);
});

test('the mail is sent after an SMTP outage', async () => {
  const { email } = await server.createSubscriber();
  server.inbox.isAvailable = false;
  await postForgotForm(email);
  await server.runQueuedJobs();
  server.inbox.isAvailable = true;
  await server.runQueuedJobs();
  expect(listMessages(email)).toHaveLength(1);
});

test("the mail escapes the user's name", async () => {
  const { email } = await server.createSubscriber({ first_name: '<b>Léa</b>' });
  await requestLinkToken(email);
  expect(listMessages(email)[0].html).toContain('&lt;b&gt;Léa');
});

test('"ops invite" mails a subscriber without a password once', async () => {
  const row = buildSubscriberRow();
  await server.runImport('subscribers', formatCsv([row]));
  for (let count = 0; count < 2; count++) {
    await server.runOps('invite');
    await server.runQueuedJobs();
  }
  expect(listMessages(row.email).map(message => message.subject)).toEqual([
    'Activez votre compte Voielà',
  ]);
});

test('"ops invite" mails an email that an import has corrected', async () => {
  const row = buildSubscriberRow();
  for (const email of [`mistyped.${row.email}`, row.email]) {
    await server.runImport('subscribers', formatCsv([{ ...row, email }]));
    await server.runOps('invite');
    await server.runQueuedJobs();
  }
  expect(listMessages(row.email)).toHaveLength(1);
});

test('a reset answers not_configured without SMTP_URL', async () => {
  const { api } = await startIsolatedServer({ SMTP_URL: '' });
  const response = await api
    .post('/auth/password-reset')
    .send({ email: 'a@example.org' })
    .expect(503);
  expect(response.body.error.code).toBe('not_configured');
});
