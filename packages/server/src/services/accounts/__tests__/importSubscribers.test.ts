import { expect, test } from 'vitest';
import { buildSubscriberRow } from '../../../__tests__/support/fixtures';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { findUserByEmail } from '../users';

const server = await startSuiteServer();
const { db } = server.context;
const importRows = (...rows) =>
  server.runImport('subscribers', formatCsv(rows));

test('a repeated import writes nothing', async () => {
  const { row } = await server.createSubscriber();
  const { exitCode, output } = await importRows(row);
  expect(exitCode).toBe(0);
  expect(output).toContain(
    'customers written: 0, subscriptions written: 0, tags written: 0'
  );
});

test('locks no row that it leaves unchanged', async () => {
  const { id, row } = await server.createSubscriber();
  const { exitCode } = await db.transaction().execute(async trx => {
    await trx
      .selectFrom('users')
      .innerJoin('subscriptions', 'subscriptions.userId', 'users.id')
      .innerJoin('tags', 'tags.userId', 'users.id')
      .select('users.id')
      .where('users.id', '=', id)
      .forShare()
      .execute();
    return importRows(row);
  });
  expect(exitCode).toBe(0);
});

test('names an invalid row and loads the others', async () => {
  const validRow = buildSubscriberRow();
  const { exitCode, output } = await importRows(
    buildSubscriberRow({ vehicle_class: '9' }),
    validRow
  );
  expect(exitCode).toBe(2);
  expect(output).toContain('line 2: vehicle_class "9"');
  expect(await findUserByEmail(db, validRow.email)).toBeDefined();
});

test('restores the leading zeros that a spreadsheet strips', async () => {
  const { api } = await server.createSubscriber({
    postcode: '1000',
    payment_last4: '42',
  });
  expect((await api.get('/me')).body.address.postcode).toBe('01000');
  expect((await api.get('/subscription')).body.paymentLast4).toBe('0042');
});

test('rejects a row that moves a tag to another customer', async () => {
  const holder = await server.createSubscriber();
  const { output } = await importRows(
    buildSubscriberRow({ tag_number: holder.row.tag_number })
  );
  expect(output).toContain(`belongs to customer ${holder.customerRef}`);
});

test("rejects a row with another customer's email", async () => {
  const row = buildSubscriberRow();
  const { output } = await importRows(
    row,
    buildSubscriberRow({ email: row.email })
  );
  expect(output).toContain(
    `line 3: email belongs to customer ${row.customer_ref}`
  );
});

test("rejects a row that contradicts the customer's first row", async () => {
  const row = buildSubscriberRow();
  const { output } = await importRows(row, {
    ...row,
    tag_number: '999',
    plan_code: 'fixed',
  });
  expect(output).toContain('is on line 2 with different details');
});

test('overwrites only the fields that the subscriber has not edited', async () => {
  const { id, row, api } = await server.createSubscriber();
  await db
    .updateTable('users')
    .set({ phone: '+33639980000', editedFields: ['phone'] })
    .where('id', '=', id)
    .execute();
  await importRows({ ...row, last_name: 'Durand' });
  expect((await api.get('/me')).body).toMatchObject({
    lastName: 'Durand',
    phone: '+33639980000',
  });
});

test('--overwrite-edits replaces what the subscriber has edited', async () => {
  const { row, api, tags } = await server.createSubscriber();
  const { body: profile } = await api.get('/me');
  await api
    .put('/me')
    .send({ ...profile, lastName: 'Durand' })
    .expect(200);
  await api
    .patch(`/tags/${tags[0].id}`)
    .send({ plate: 'ZZ-999-ZZ' })
    .expect(200);
  await server.runImport('subscribers', formatCsv([row]), '--overwrite-edits');
  expect((await api.get('/me')).body.lastName).toBe(row.last_name);
  expect((await api.get('/tags')).body.items[0].plate).toBe(row.plate);
});

test('a changed email ends the sessions of the old one', async () => {
  const { row, api } = await server.createSubscriber();
  await importRows({ ...row, email: `corrected.${row.email}` });
  expect((await api.get('/me')).status).toBe(401);
});

test('a rejected row of --overwrite-edits leaves the edits protected', async () => {
  const { row, api, tags } = await server.createSubscriber();
  await api.patch(`/tags/${tags[0].id}`).send({ plate: 'ZZ-999-ZZ' });
  const movedRow = buildSubscriberRow({ tag_number: row.tag_number });
  await server.runImport(
    'subscribers',
    formatCsv([movedRow]),
    '--overwrite-edits'
  );
  await importRows(row);
  expect((await api.get('/tags')).body.items[0].plate).toBe('ZZ-999-ZZ');
});

test('an audit row records the customer reference instead of the email', async () => {
  const { email, customerRef } = await server.createSubscriber();
  await server.runOps('user', 'unlock', email);
  const entry = await db
    .selectFrom('auditLog')
    .selectAll()
    .orderBy('id', 'desc')
    .executeTakeFirst();
  expect(entry).toMatchObject({
    arguments: ['user', 'unlock', customerRef],
    status: 'succeeded',
  });
});
