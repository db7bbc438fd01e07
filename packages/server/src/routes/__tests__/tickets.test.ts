import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@voiela/shared';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../__tests__/support/testServer';
import {
  buildTicketRequest,
  PDF_BYTES,
  PNG_BYTES,
} from '../../__tests__/support/ticketFixtures';

const server = await startSuiteServer();
const author = await server.createSubscriber();
const otherUser = await server.createSubscriber();

/** Each visitor has its own network, and so its own rate limit. */
const createVisitorApi = () =>
  supertest
    .agent(server.url)
    .set('X-Forwarded-For', `2001:db8:${randomBytes(2).toString('hex')}::1`);
const postTicket = (api, request = buildTicketRequest()) =>
  api.post('/tickets').send(request);
const postAttachment = (api, content, request = buildTicketRequest()) =>
  api.post('/tickets').field(request).attach('attachment', content, 'file.pdf');
const postConcurrently = async (count, post) =>
  (await Promise.all(Array.from({ length: count }, post)))
    .map(({ status }) => status)
    .sort();

describe('attachments', () => {
  test('the type comes from the content, not the file name', async () => {
    const { body } = await postAttachment(author.api, PNG_BYTES).expect(200);
    expect(body.attachmentMimeType).toBe('image/png');
  });

  test.each([
    ['HTML', Buffer.from('<html><body>Bonjour</body></html>')],
    ['SVG', Buffer.from('<?xml version="1.0"?><svg></svg>')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated PNG', PNG_BYTES.subarray(0, 9)],
  ])('%s named .pdf is refused', async (_name, content) => {
    const { body } = await postAttachment(author.api, content).expect(415);
    expect(body.error.code).toBe('unsupported_attachment');
  });

  test('a file of exactly the size limit is downloaded intact', async () => {
    const content = Buffer.concat([PDF_BYTES], MAX_ATTACHMENT_BYTES);
    const { body } = await postAttachment(author.api, content).expect(200);
    const download = await author.api.get(body.attachmentUri).expect(200);
    expect(content.equals(download.body)).toBe(true);
  });

  test('a file one byte over the size limit is refused', async () => {
    const content = Buffer.concat([PDF_BYTES], MAX_ATTACHMENT_BYTES + 1);
    const { body } = await postAttachment(author.api, content).expect(413);
    expect(body.error.code).toBe('attachment_too_large');
  });

  test('a second file is invalid_request', async () => {
    await postAttachment(author.api, PDF_BYTES)
      .attach('attachment', PNG_BYTES, 'b.png')
      .expect(400);
  });

  test.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'a malformed body of type "%s" is invalid_request',
    async contentType => {
      await author.api
        .post('/tickets')
        .set('Content-Type', contentType)
        .send('--x\r\ntext')
        .expect(400);
    }
  );

  test("a second user cannot download the author's file", async () => {
    const { body } = await postAttachment(author.api, PDF_BYTES);
    await otherUser.api.get(body.attachmentUri).expect(404);
  });

  test("a visitor's file needs the ticket's secret", async () => {
    const api = createVisitorApi();
    const secret = randomUUID();
    const { body } = await postAttachment(
      api,
      PDF_BYTES,
      buildTicketRequest({ secret })
    );
    await api
      .get(body.attachmentUri)
      .set('X-Ticket-Secret', randomUUID())
      .expect(404);
    await api
      .get(body.attachmentUri)
      .set('X-Ticket-Secret', secret)
      .expect(200);
  });

  test('a file sent without a secret cannot be downloaded', async () => {
    const { body } = await postAttachment(createVisitorApi(), PDF_BYTES);
    await server.api.get(body.attachmentUri).expect(404);
  });
});

describe('rate limits', () => {
  test('30 concurrent repeats all succeed and store one ticket', async () => {
    const { api } = await server.createSubscriber();
    const request = buildTicketRequest();
    expect(await postConcurrently(30, () => postTicket(api, request))).toEqual(
      Array(30).fill(200)
    );
    expect((await api.get('/tickets')).body.items).toHaveLength(1);
  });

  test("a visitor's 21st ticket in an hour is refused", async () => {
    const api = createVisitorApi();
    expect(await postConcurrently(21, () => postTicket(api))).toEqual([
      ...Array(20).fill(200),
      429,
    ]);
  });

  test('a repeat succeeds past the limit', async () => {
    const { api } = await server.createSubscriber();
    const request = buildTicketRequest();
    await postTicket(api, request);
    expect(await postConcurrently(20, () => postTicket(api))).toContain(429);
    await postTicket(api, request).expect(200);
  });

  test('the 11th suggestion in an hour is refused', async () => {
    const api = createVisitorApi();
    const postSuggestion = () =>
      api.post('/suggestions').send({ id: randomUUID(), text: 'Un widget' });
    expect(await postConcurrently(11, postSuggestion)).toEqual([
      ...Array(10).fill(200),
      429,
    ]);
  });
});

test.each([
  { subject: ' ' },
  { subject: 'x'.repeat(201) },
  { message: 'x'.repeat(5001) },
  { message: 'a\0b' },
  { message: { text: 'a' } },
  { message: null },
  { id: '42' },
])('invalid fields %# are invalid_request', async overrides => {
  const { body } = await postTicket(author.api, buildTicketRequest(overrides));
  expect(body.error.code).toBe('invalid_request');
});
