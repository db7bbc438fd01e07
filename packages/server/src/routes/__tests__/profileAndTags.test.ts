import { afterEach, expect, test } from 'vitest';
import { OPERATOR } from '../../__tests__/support/fixtures';
import { buildPassageRow } from '../../__tests__/support/passages';
import { formatCsv } from '../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../__tests__/support/testServer';

const server = await startSuiteServer();
afterEach(() => server.setTime(null));

const importRow = row => server.runImport('subscribers', formatCsv([row]));
const listLostTagMails = tag =>
  server.inbox.messages.filter(({ subject }) => subject.includes(tag.number));

async function putProfile(api, changes) {
  const { body: user } = await api.get('/me');
  await api
    .put('/me')
    .send({ ...user, ...changes })
    .expect(200);
}

test('an import keeps an edited phone and updates the untouched fields', async () => {
  const { api, row } = await server.createSubscriber();
  await putProfile(api, { phone: '06 39 98 00 01' });
  await importRow({ ...row, last_name: 'Durand', city: 'Péronnas' });
  expect((await api.get('/me')).body).toMatchObject({
    phone: '+33639980001',
    lastName: 'Durand',
    address: { city: 'Péronnas' },
  });
});

test('an import keeps an edited name and address', async () => {
  const { api, row } = await server.createSubscriber();
  const changes = {
    firstName: 'Zoé',
    address: {
      line1: '1 rue Neuve',
      postcode: '5000',
      city: 'Namur',
      country: 'BE',
    },
  };
  await putProfile(api, changes);
  await importRow(row);
  expect((await api.get('/me')).body).toMatchObject(changes);
});

test('the same phone number in another format is not an edit', async () => {
  const { api, row } = await server.createSubscriber();
  await putProfile(api, { phone: '06 39 98 12 34' });
  await importRow({ ...row, phone: '+33639980002' });
  expect((await api.get('/me')).body.phone).toBe('+33639980002');
});

test.each([
  { plate: 'xy 987 zz', expected: 'XY-987-ZZ' },
  { plate: 'ab123cd', expected: 'EF-456-GH' },
])(
  'after saving plate $plate, an import leaves $expected',
  async ({ plate, expected }) => {
    const { api, row, tags } = await server.createSubscriber();
    await api.patch(`/tags/${tags[0].id}`).send({ plate }).expect(200);
    await importRow({ ...row, plate: 'EF-456-GH' });
    expect((await api.get(`/tags/${tags[0].id}`)).body.plate).toBe(expected);
  }
);

test('an import does not reactivate a lost tag', async () => {
  const { api, row, tags } = await server.createSubscriber();
  await api.post(`/tags/${tags[0].id}/lost`).expect(200);
  await importRow(row);
  expect((await api.get(`/tags/${tags[0].id}`)).body.status).toBe(
    'blocked_pending'
  );
});

test('parallel declarations mail customer service once', async () => {
  const { api, tags } = await server.createSubscriber();
  await Promise.all(
    [1, 2, 3].map(() => api.post(`/tags/${tags[0].id}/lost`).expect(200))
  );
  await server.runQueuedJobs();
  expect(listLostTagMails(tags[0])).toMatchObject([
    { to: [{ address: OPERATOR.supportEmail }] },
  ]);
});

test('the lost-tag mail outlasts a mail outage', async () => {
  const { api, tags } = await server.createSubscriber();
  server.inbox.isAvailable = false;
  await api.post(`/tags/${tags[0].id}/lost`).expect(200);
  await server.runQueuedJobs();
  server.inbox.isAvailable = true;
  await server.runQueuedJobs();
  expect(listLostTagMails(tags[0])).toHaveLength(1);
});

test('a repeated declaration still holds the passages since the first', async () => {
  const { api, tags } = await server.createSubscriber();
  for (const time of ['2025-03-01', '2025-03-20']) {
    server.setTime(time);
    await api.post(`/tags/${tags[0].id}/lost`).expect(200);
  }
  const passage = buildPassageRow(tags[0].number);
  await server.runImport('passages', formatCsv([passage]));
  const { body } = await api.get(`/charges/${passage.passage_id}`);
  expect(body.billingStatus).toBe('held');
});
