import { expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { buildTicketRequest } from '../../../__tests__/support/ticketFixtures';

const server = await startSuiteServer();
const holder = await server.createSubscriber();
const passageRow = {
  passage_id: 'P-1',
  tag_number: holder.row.tag_number,
  occurred_at: '2025-03-10T08:00:00Z',
  entry_station: 'Vienne',
  exit_station: 'Valence',
  vehicle_class: '1',
  amount_eur: '7.90',
};
await server.runImport('passages', formatCsv([passageRow]));

const postDispute = api =>
  api.post('/tickets').send(buildTicketRequest({ chargeId: 'P-1' }));

test('the ticket holds the charge as the server knows it', async () => {
  const { body } = await postDispute(holder.api).expect(200);
  expect(body.charge).toEqual({
    id: 'P-1',
    kind: 'toll',
    label: 'Vienne → Valence',
    occurredAt: '2025-03-10T08:00:00.000Z',
    amountCents: 790,
  });
});

test("a second user cannot dispute the holder's charge", async () => {
  await postDispute((await server.createSubscriber()).api).expect(404);
});

test('a visitor cannot dispute a charge', async () => {
  await postDispute(server.api).expect(401);
});

test('the mail gives the command that credits the charge', async () => {
  const { body } = await postDispute(holder.api).expect(200);
  await server.runQueuedJobs();
  const mail = server.inbox.messages.find(({ subject }) =>
    subject.includes(body.reference)
  );
  expect(mail.text).toContain('npm run ops -- credit P-1\n');
});
