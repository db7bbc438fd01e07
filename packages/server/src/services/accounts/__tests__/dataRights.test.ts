import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildSubscriberRow,
  OPERATOR,
  PASSWORD,
} from '../../../__tests__/support/fixtures';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { setUpBilling } from '../../billing/__tests__/setUpBilling';

const server = await startSuiteServer();
const { db, pool } = server.context;

const deleteAccount = ({ api }) =>
  api.post('/me/deletion').send({ currentPassword: PASSWORD }).expect(204);
const postDeletionForm = (email, password) =>
  server.api.post('/account/delete').type('form').send({ email, password });
const listStoredInvoices = ({ id }) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .where('userId', '=', id)
    .orderBy('periodMonth')
    .execute();

async function sendTicketAndSuggestion({ api }, text) {
  await api
    .post('/tickets')
    .send({ id: randomUUID(), subject: 'Question', message: text });
  await api.post('/suggestions').send({ id: randomUUID(), text });
}

async function dumpDatabase() {
  const { rows } = await pool.query(`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return JSON.stringify(rows);
}

describe('the export', () => {
  test("holds the subscriber's billing and support data", async () => {
    const account = await setUpBilling(server);
    const passageId = await account.addPassage();
    await account.billMonths('2025-03');
    await server.runOps('credit', passageId);
    await sendTicketAndSuggestion(account, 'Un texte à exporter');
    expect(await account.getJson('/me/export')).toMatchObject({
      profile: { email: account.email },
      charges: [{ id: passageId, amountCents: 1000 }],
      invoices: [{ totalCents: 1200 }],
      creditNotes: [{ chargeId: passageId }],
      tickets: [{ message: 'Un texte à exporter' }],
      suggestions: [{ text: 'Un texte à exporter' }],
    });
  });

  test("holds no credential and nothing of another user's", async () => {
    const otherUser = await setUpBilling(server);
    await otherUser.addPassage();
    await otherUser.billMonths('2025-03');
    await sendTicketAndSuggestion(otherUser, 'Un texte confidentiel');
    const { api } = await server.createSubscriber();
    const { text } = await api.get('/me/export').expect(200);
    expect(text).not.toMatch(/argon2|hash|token|confidentiel|Vienne|FA-\d{5}/i);
  });
});

describe('a deletion', () => {
  test('keeps issued invoices unchanged', async () => {
    const account = await setUpBilling(server);
    await account.addPassage();
    await account.billMonths('2025-03');
    const [invoice] = await listStoredInvoices(account);
    await deleteAccount(account);
    expect(await listStoredInvoices(account)).toEqual([invoice]);
  });

  test('leaves unbilled and late charges billed to the named buyer', async () => {
    const account = await setUpBilling(server);
    await account.addPassage();
    await deleteAccount(account);
    await account.billMonths('2025-03');
    await account.addPassage({ amount_eur: '3.40' });
    await account.billMonths('2025-04');
    const buyer = {
      name: 'Élodie Martin',
      address: { line1: '4 rue des Tests' },
    };
    expect(await listStoredInvoices(account)).toMatchObject([
      { totalCents: 1200, buyer },
      { totalCents: 340, buyer },
    ]);
  });

  test('erases the email, phone, nickname and messages from every table', async () => {
    const account = await server.createSubscriber({ phone: '+33639987777' });
    await account.api
      .patch(`/tags/${account.tags[0].id}`)
      .send({ nickname: 'Titine' });
    await sendTicketAndSuggestion(account, 'Un texte personnel');
    await server.runOps('user', 'link', account.email);
    const values = [account.email, '+33639987777', 'Titine', 'texte personnel'];
    const listStoredValues = dump =>
      values.filter(value => dump.includes(value));
    expect(listStoredValues(await dumpDatabase())).toEqual(values);

    await deleteAccount(account);
    await server.runQueuedJobs();
    expect(listStoredValues(await dumpDatabase())).toEqual([]);
  });

  test('asks customer service to block the tags', async () => {
    const account = await server.createSubscriber();
    await deleteAccount(account);
    await server.runQueuedJobs();
    const mail = server.inbox.messages.find(({ text }) =>
      text.includes(`tag block ${account.tags[0].number}`)
    );
    expect(mail.to[0].address).toBe(OPERATOR.supportEmail);
  });

  test('is not undone by an import', async () => {
    const account = await server.createSubscriber();
    await deleteAccount(account);
    const { output } = await server.runImport(
      'subscribers',
      formatCsv([account.row])
    );
    expect(output).toContain('rows of deleted accounts skipped: 1');
    expect((await server.runOps('user', 'link', account.email)).exitCode).toBe(
      1
    );
  });

  test('frees the email for a new contract in a file that still lists the old one', async () => {
    const account = await server.createSubscriber();
    await deleteAccount(account);
    const rows = [account.row, buildSubscriberRow({ email: account.email })];
    const result = await server.runImport('subscribers', formatCsv(rows));
    expect(result).toEqual({
      exitCode: 0,
      output: expect.stringContaining('customers written: 1'),
    });
  });
});

describe('the hosted deletion page', () => {
  test('deletes the account and ends its sessions', async () => {
    const { api, email } = await server.createSubscriber();
    await postDeletionForm(email, PASSWORD).expect(200);
    await api.get('/me').expect(401);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { email } = await server.createSubscriber();
    const { text } = await postDeletionForm(email, 'incorrect').expect(401);
    await postDeletionForm('unknown@example.org', PASSWORD).expect(401, text);
  });
});
