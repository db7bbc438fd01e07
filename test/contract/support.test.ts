import { randomUUID } from 'node:crypto';
import {
  buildTicketRequest,
  PDF_BYTES,
} from '@voiela/server/src/__tests__/support/ticketFixtures';
import { describe, expect, test } from 'vitest';
import { startContractTargets } from './contractTargets';

const { targets } = await startContractTargets();

describe.each(targets)(
  'support on the $name server',
  ({ api, signInSubscriber }) => {
    test('help has at least 25 articles and needs no token', async () => {
      const { body } = await api.get('/help').expect(200);
      expect(body.items.length).toBeGreaterThanOrEqual(25);
    });

    test("a subscriber's ticket needs only id, subject and message", async () => {
      const subscriber = await signInSubscriber();
      const request = buildTicketRequest({ email: undefined });
      const { body } = await subscriber.api
        .post('/tickets')
        .send(request)
        .expect(200);
      expect(body).toEqual({
        ...request,
        email: subscriber.email,
        reference: expect.stringMatching(/^SC-\d{6}$/),
        attachmentUri: null,
        attachmentMimeType: null,
        charge: null,
        createdAt: expect.stringMatching(/Z$/),
        state: 'sent',
      });
    });

    test("a visitor's ticket needs an email", async () => {
      const { body } = await api
        .post('/tickets')
        .send(buildTicketRequest({ email: undefined }));
      expect(body.error.fields).toEqual({ email: 'required' });
    });

    test('an expired token does not create a visitor ticket', async () => {
      await api
        .post('/tickets')
        .auth('expired', { type: 'bearer' })
        .send(buildTicketRequest())
        .expect(401);
    });

    test('a multipart ticket keeps its text and attachment', async () => {
      const { body } = await api
        .post('/tickets')
        .field(buildTicketRequest({ message: 'Reçu\r\nci-joint' }))
        .attach('attachment', PDF_BYTES, 'a.pdf');
      expect(body).toMatchObject({
        message: 'Reçu\nci-joint',
        attachmentMimeType: 'application/pdf',
      });
    });

    test('a text file is unsupported_attachment', async () => {
      await api
        .post('/tickets')
        .field(buildTicketRequest())
        .attach('attachment', Buffer.from('text'), 'a.pdf')
        .expect(415);
    });

    test("the list holds the caller's tickets only", async () => {
      const author = await signInSubscriber();
      const otherUser = await signInSubscriber();
      const { body } = await author.api
        .post('/tickets')
        .send(buildTicketRequest());
      await otherUser.api
        .post('/tickets')
        .send(buildTicketRequest())
        .expect(200);
      await api
        .post('/tickets')
        .send(buildTicketRequest({ email: author.email }))
        .expect(200);
      await author.api.get('/tickets').expect(200, { items: [body] });
    });

    test('an unknown chargeId is not_found', async () => {
      const subscriber = await signInSubscriber();
      await subscriber.api
        .post('/tickets')
        .send(buildTicketRequest({ chargeId: 'P-404' }))
        .expect(404);
    });

    describe.each([
      { path: '/tickets', buildRequest: buildTicketRequest },
      {
        path: '/suggestions',
        buildRequest: () => ({ id: randomUUID(), text: 'Un widget' }),
      },
    ])('a repeated POST $path', ({ path, buildRequest }) => {
      test('returns the same object to the same user', async () => {
        const author = await signInSubscriber();
        const request = buildRequest();
        const { body } = await author.api.post(path).send(request);
        await author.api.post(path).send(request).expect(200, body);
      });

      test('is id_conflict for any other caller', async () => {
        const request = buildRequest();
        await (await signInSubscriber()).api.post(path).send(request);
        await (
          await signInSubscriber()
        ).api
          .post(path)
          .send(request)
          .expect(409);
        await api.post(path).send(request).expect(409);
      });

      test("needs a visitor's secret if the first had one", async () => {
        const request = buildRequest();
        const secret = randomUUID();
        const { body } = await api.post(path).send({ ...request, secret });
        await api
          .post(path)
          .send({ ...request, secret })
          .expect(200, body);
        await api
          .post(path)
          .send({ ...request, secret: randomUUID() })
          .expect(409);
        await api.post(path).send(request).expect(409);
      });

      test('needs identical content from a visitor without a secret', async () => {
        const request = buildRequest();
        const { body } = await api.post(path).send(request);
        await api.post(path).send(request).expect(200, body);
        await api
          .post(path)
          .send({ ...request, message: 'Autre', text: 'Autre' })
          .expect(409);
      });
    });
  }
);
