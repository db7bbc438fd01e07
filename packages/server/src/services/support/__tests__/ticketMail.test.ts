import { HOUR_MS } from '@voiela/shared';
import { afterEach, expect, test } from 'vitest';
import { OPERATOR } from '../../../__tests__/support/fixtures';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import {
  buildTicketRequest,
  PDF_BYTES,
} from '../../../__tests__/support/ticketFixtures';
import { requeueTicketMail } from '../ticketMail';

const server = await startSuiteServer();
afterEach(() => server.setTime(null));

const createTicket = async (request = buildTicketRequest()) =>
  (await server.api.post('/tickets').send(request).expect(200)).body;

async function deliverMail({ reference }) {
  await server.runQueuedJobs();
  return server.inbox.messages.filter(({ subject }) =>
    subject.includes(reference)
  );
}

test('the mail goes to customer service with the reference and Reply-To', async () => {
  const ticket = await createTicket();
  expect(await deliverMail(ticket)).toMatchObject([
    {
      to: [{ address: OPERATOR.supportEmail }],
      replyTo: [{ address: 'visitor@example.org' }],
      subject: `[${ticket.reference}] Badge muet`,
      text: expect.stringContaining('> Il ne bipe plus.\n> Que faire ?'),
    },
  ]);
});

test("a subscriber's mail has their account's email and customer reference", async () => {
  const { api, email, customerRef } = await server.createSubscriber();
  const { body } = await api.post('/tickets').send(buildTicketRequest());
  expect(await deliverMail(body)).toMatchObject([
    {
      replyTo: [{ address: email }],
      text: expect.stringContaining(`Client ${customerRef},`),
    },
  ]);
});

test('the attachment is mailed under the reference', async () => {
  const { body } = await server.api
    .post('/tickets')
    .field(buildTicketRequest())
    .attach('attachment', PDF_BYTES, 'reçu.exe');
  const [{ attachments }] = await deliverMail(body);
  expect(attachments[0].filename).toBe(`${body.reference}.pdf`);
  expect(Buffer.from(attachments[0].content)).toEqual(PDF_BYTES);
});

test('a line break in the subject stays in the Subject header', async () => {
  const ticket = await createTicket(
    buildTicketRequest({ subject: 'Aide\r\nCc: x@example.org' })
  );
  const [mail] = await deliverMail(ticket);
  expect(mail.subject).toBe(`[${ticket.reference}] Aide Cc: x@example.org`);
});

test('markup in the message is escaped', async () => {
  const [mail] = await deliverMail(
    await createTicket(buildTicketRequest({ message: '<b>a</b>' }))
  );
  expect(mail.html).toContain('&lt;b&gt;a&lt;/b&gt;');
});

test('a repeated request is mailed once', async () => {
  const request = buildTicketRequest();
  await deliverMail(await createTicket(request));
  expect(await deliverMail(await createTicket(request))).toHaveLength(1);
});

test('the mail is sent after an SMTP outage', async () => {
  server.inbox.isAvailable = false;
  const ticket = await createTicket();
  expect(await deliverMail(ticket)).toHaveLength(0);
  server.inbox.isAvailable = true;
  expect(await deliverMail(ticket)).toHaveLength(1);
});

test('the mail waits until SMTP_URL is set', async () => {
  server.context.config.SMTP_URL = undefined;
  const ticket = await createTicket();
  expect(await deliverMail(ticket)).toHaveLength(0);
  server.context.config.SMTP_URL = server.inbox.url;
  expect(await deliverMail(ticket)).toHaveLength(1);
});

test('a job that has used all its attempts is requeued', async () => {
  const ticket = await createTicket();
  await server.context.pool.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), attempts => 1, max_attempts => 1)`);
  expect(await deliverMail(ticket)).toHaveLength(0);
  server.setTime(Date.now() + 2 * HOUR_MS);
  await requeueTicketMail(server.context);
  expect(await deliverMail(ticket)).toHaveLength(1);
});
