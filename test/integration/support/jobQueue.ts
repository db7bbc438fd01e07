import { expect } from 'vitest';
import { waitUntil } from './waitUntil';

export async function listMailJobs(server) {
  const { rows } = await server.context.pool.query(
    `select * from graphile_worker.jobs where task_identifier = 'send_password_mail'`
  );
  return rows;
}

/** Queues one mail job through `api`, and returns its recipient. */
export async function requestMail(server, api = server.api) {
  const { email } = await server.createSubscriber();
  await api.post('/auth/password-reset').send({ email }).expect(204);
  return email;
}

/** Waits for a worker to finish the mail jobs, then checks the inbox. */
export async function expectMailsSentOnce(server, emails: string[]) {
  await waitUntil(async () => (await listMailJobs(server)).length === 0);
  const recipients = server.inbox.messages.map(({ to }) => to[0].address);
  expect(recipients.toSorted()).toEqual(emails.toSorted());
}
