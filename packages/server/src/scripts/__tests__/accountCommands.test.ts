import { describe, expect, test } from 'vitest';
import { PASSWORD } from '../../__tests__/support/fixtures';
import { formatCsv } from '../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../__tests__/support/testServer';
import { setUpBilling } from '../../services/billing/__tests__/setUpBilling';

const server = await startSuiteServer();

const IMPORT_KINDS = [
  ...['operator', 'subscribers', 'passages', 'payments', 'fuel', 'ev'],
  ...['ev-status', 'ocpi', 'car-parks', 'car-washes', 'partner', 'towns'],
  ...['addresses', 'roads', 'tolls'],
];
const COMMANDS = [
  ...IMPORT_KINDS.map(kind => `import ${kind}`),
  ...['migrate', 'bill', 'pay', 'credit', 'invite', 'user link', 'user unlock'],
  ...['tag pending', 'tag block', 'tag return', 'tag reactivate'],
  ...['subscription suspend', 'subscription resume', 'subscription close'],
  ...['stay settle', 'tickets', 'suggestions', 'audit'],
];

const runCommand = command => server.runOps(...command.split(' '));

/** Runs `command` with the clock at `time`, then restores the clock. */
async function runCommandAt(time, command) {
  const previousTime = server.context.getCurrentTime();
  server.setTime(time);
  expect(await runCommand(command)).toMatchObject({ exitCode: 0 });
  server.setTime(previousTime);
}

test.each(COMMANDS)('%s has --help', async command => {
  expect(await runCommand(`${command} --help`)).toEqual({
    exitCode: 0,
    output: expect.stringContaining(`Usage: ops ${command} `),
  });
});

describe.each([
  { group: 'tag', action: 'block', status: 'blocked' },
  { group: 'tag', action: 'return', status: 'returned' },
  { group: 'tag', setup: 'block', action: 'reactivate', status: 'active' },
  { group: 'subscription', action: 'suspend', status: 'suspended' },
  { group: 'subscription', action: 'close', status: 'closed' },
  {
    group: 'subscription',
    setup: 'suspend',
    action: 'resume',
    status: 'active',
  },
])('$group $action', ({ group, setup, action, status }) => {
  async function runOnNewSubscriber() {
    const { api, row, tags, customerRef } = await server.createSubscriber();
    const target = group === 'tag' ? tags[0].number : customerRef;
    const path = group === 'tag' ? `/tags/${tags[0].id}` : '/subscription';
    if (setup) await server.runOps(group, setup, target);
    const args = [group, action, target];
    expect((await server.runOps(...args)).output).toContain('changed: 1');
    return {
      args,
      row,
      getStatus: async () => (await api.get(path)).body.status,
    };
  }

  test('sets a status that an import keeps', async () => {
    const { row, getStatus } = await runOnNewSubscriber();
    await server.runImport('subscribers', formatCsv([row]));
    expect(await getStatus()).toBe(status);
  });

  test('changes nothing when repeated', async () => {
    const { args } = await runOnNewSubscriber();
    expect(await server.runOps(...args)).toEqual({
      exitCode: 0,
      output: `Done. ${group}s changed: 0`,
    });
  });

  test('leaves an audit row', async () => {
    const { args } = await runOnNewSubscriber();
    const { output } = await runCommand('audit --limit 1');
    expect(output).toContain(`succeeded\t${JSON.stringify(args)}`);
  });
});

test.each(['tag block 404', 'subscription close 404'])(
  '%s names the unknown target',
  async command => {
    expect(await runCommand(command)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('"404"'),
    });
  }
);

test('tag pending lists a lost tag until its block is confirmed', async () => {
  const { api, tags } = await server.createSubscriber();
  await api.post(`/tags/${tags[0].id}/lost`);
  expect((await runCommand('tag pending')).output).toContain(tags[0].number);
  await runCommand(`tag block ${tags[0].number}`);
  expect((await runCommand('tag pending')).output).not.toContain(
    tags[0].number
  );
});

test('nothing of a deleted account can be reactivated', async () => {
  const { api, tags, customerRef } = await server.createSubscriber();
  await api.post('/me/deletion').send({ currentPassword: PASSWORD });
  for (const command of [
    `tag reactivate ${tags[0].number}`,
    `subscription resume ${customerRef}`,
  ]) {
    expect(await runCommand(command)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('deleted'),
    });
  }
});

test('a month spent suspended has no fee, even if billed after the resumption', async () => {
  const account = await setUpBilling(server, { plan_code: 'fixed' });
  await runCommandAt('2025-03-20', `subscription suspend ${account.email}`);
  await runCommandAt('2025-05-02', `subscription resume ${account.email}`);
  await account.billMonths('2025-03', '2025-04', '2025-05');
  expect(await account.getInvoiceTotals()).toEqual({
    '2025-03': 150,
    '2025-05': 150,
  });
});

test('a month covered by a block and then a closure has no fee', async () => {
  const account = await setUpBilling(server, { plan_code: 'fixed' });
  const [{ number }] = account.tags;
  await runCommandAt('2025-03-20', `tag block ${number}`);
  await runCommandAt('2025-04-10', `subscription close ${account.email}`);
  await runCommandAt('2025-04-15', `tag reactivate ${number}`);
  await account.billMonths('2025-03', '2025-04');
  expect(await account.getInvoiceTotals()).toEqual({ '2025-03': 150 });
});

test("a found tag's late passages are held only if dated during the loss", async () => {
  const account = await setUpBilling(server);
  const [{ number }] = account.tags;
  await runCommandAt('2025-03-05', `tag block ${number} --lost`);
  await runCommandAt('2025-03-15', `tag reactivate ${number}`);
  const statuses = [];
  for (const day of ['01', '10', '20']) {
    const id = await account.addPassage({
      occurred_at: `2025-03-${day}T08:00:00Z`,
    });
    statuses.push((await account.getJson(`/charges/${id}`)).billingStatus);
  }
  expect(statuses).toEqual(['pending', 'held', 'pending']);
});

describe.each(['subscription close', 'tag return'])('%s --last-day', action => {
  async function setUpCommand() {
    const account = await setUpBilling(server, { plan_code: 'fixed' });
    const target =
      action === 'tag return' ? account.tags[0].number : account.customerRef;
    return { account, command: `${action} ${target}` };
  }

  test('ends the monthly fee with that day', async () => {
    const { account, command } = await setUpCommand();
    await runCommand(`${command} --last-day 31/03/2025`);
    await account.billMonths('2025-03', '2025-04');
    expect(await account.getInvoiceTotals()).toEqual({ '2025-03': 150 });
  });

  test('backdates an earlier run that lacked it', async () => {
    const { account, command } = await setUpCommand();
    await runCommand(command);
    await runCommand(`${command} --last-day 31/03/2025`);
    await account.billMonths('2025-03', '2025-04');
    expect(await account.getInvoiceTotals()).toEqual({ '2025-03': 150 });
  });
});

test('a loss reported after a block holds the passages already imported', async () => {
  const account = await setUpBilling(server);
  const [{ number }] = account.tags;
  await runCommandAt('2025-03-05', `tag block ${number}`);
  const id = await account.addPassage({ occurred_at: '2025-03-10T08:00:00Z' });
  await runCommand(`tag block ${number} --lost`);
  expect((await account.getJson(`/charges/${id}`)).billingStatus).toBe('held');
});

test('a tag number may be typed in groups, as the app shows it', async () => {
  const { tags } = await server.createSubscriber();
  const { output } = await server.runOps(
    'tag',
    'block',
    tags[0].number.replace(/^\d{4}/, '$& ')
  );
  expect(output).toContain('tags changed: 1');
});

test('user reset ends the sessions and deletes the password', async () => {
  const { api, email } = await server.createSubscriber();
  await runCommand(`user reset ${email}`);
  const login = await server.api
    .post('/auth/login')
    .send({ email, password: PASSWORD });
  expect([(await api.get('/me')).status, login.status]).toEqual([401, 401]);
});
