import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { withTempFile } from '../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../__tests__/support/testServer';
import {
  buildTicketRequest,
  PNG_BYTES,
} from '../../__tests__/support/ticketFixtures';
import { escapeTerminalText } from '../escapeTerminalText';

const server = await startSuiteServer();
afterEach(() => server.setTime(null));

const createTicket = async (overrides = {}) =>
  (
    await server.api
      .post('/tickets')
      .send(buildTicketRequest(overrides))
      .expect(200)
  ).body;

test('tickets prints the reference, Paris time, author and mail state', async () => {
  server.setTime('2025-07-01T10:00:00Z');
  const { reference } = await createTicket();
  expect((await server.runOps('tickets')).output).toContain(
    `${reference} | 2025-07-01 12:00 | visitor | visitor@example.org | mail pending\n    Subject: Badge muet`
  );
});

test('--since starts at midnight in Paris', async () => {
  server.setTime('2025-01-31T22:59:00Z');
  const excludedTicket = await createTicket();
  server.setTime('2025-01-31T23:00:00Z');
  const includedTicket = await createTicket();
  const { output } = await server.runOps('tickets', '--since', '2025-02-01');
  expect(output).toContain(includedTicket.reference);
  expect(output).not.toContain(excludedTicket.reference);
});

test('an invalid --since fails and names the option', async () => {
  expect(await server.runOps('tickets', '--since', 'hier')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('since (invalid_date)'),
  });
});

test('tickets escapes control sequences', async () => {
  await createTicket({ message: 'a\u001b[2Jb\u009bc\u202ed' });
  expect((await server.runOps('tickets')).output).toContain(
    'a\\u001b[2Jb\\u009bc\\u202ed'
  );
});

test('suggestions escapes control sequences', async () => {
  await server.api
    .post('/suggestions')
    .send({ id: randomUUID(), text: 'Idée\u001b[31m' });
  expect((await server.runOps('suggestions')).output).toContain(
    '    Idée\\u001b[31m'
  );
});

test('escaped text holds no control character', () => {
  const latin1Character = fc.nat(255).map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: latin1Character }), text => {
      expect(escapeTerminalText(text)).toMatch(/^[ -~\u00a0-\u00ff]*$/);
    })
  );
});

test('save-attachment writes the file under its reference', async () => {
  const { body } = await server.api
    .post('/tickets')
    .field(buildTicketRequest())
    .attach('attachment', PNG_BYTES, 'photo.jpg');
  await withTempFile('', async filePath => {
    const outputDirectory = path.dirname(filePath);
    await server.runOps('save-attachment', body.reference, outputDirectory);
    expect(
      await readFile(path.join(outputDirectory, `${body.reference}.png`))
    ).toEqual(PNG_BYTES);
  });
});

test('save-attachment fails for a ticket without one', async () => {
  const { reference } = await createTicket();
  expect((await server.runOps('save-attachment', reference)).exitCode).toBe(1);
});
