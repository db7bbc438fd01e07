import { describe, expect, test } from 'vitest';
import { startContractTargets } from './contractTargets';

const { targets } = await startContractTargets();

describe.each(targets)(
  'accounts on the $name server',
  ({ api, signInSubscriber }) => {
    test('an incorrect password is invalid_credentials', async () => {
      const { email } = await signInSubscriber();
      const response = await api
        .post('/auth/login')
        .send({ email, password: 'incorrect' })
        .expect(401);
      expect(response.body.error.code).toBe('invalid_credentials');
    });

    test('invalid input names its fields', async () => {
      const response = await api
        .post('/auth/login')
        .send({ email: 'x' })
        .expect(400);
      expect(response.body.error.fields).toEqual({
        email: 'invalid_email',
        password: 'required',
      });
    });

    test('a refresh rotates the refresh token', async () => {
      const { refreshToken } = await signInSubscriber();
      const response = await api
        .post('/auth/refresh')
        .send({ refreshToken })
        .expect(200);
      expect(response.body.refreshToken).not.toBe(refreshToken);
    });

    test.each(['/me', '/tags', '/subscription'])(
      '%s requires a token',
      async path => {
        const response = await api.get(path).expect(401);
        expect(response.body.error.code).toBe('unauthorized');
      }
    );

    test('/me returns the user of the login response', async () => {
      const subscriber = await signInSubscriber();
      expect((await subscriber.api.get('/me')).body).toEqual(subscriber.user);
    });

    test('/subscription returns the payment method', async () => {
      const subscriber = await signInSubscriber();
      expect((await subscriber.api.get('/subscription')).body).toMatchObject({
        userId: subscriber.user.id,
        startDate: '2025-01-15',
        paymentLast4: '0042',
      });
    });

    test("another user's tag is not found", async () => {
      const [holder, otherUser] = [
        await signInSubscriber(),
        await signInSubscriber(),
      ];
      await holder.api.get(`/tags/${holder.tags[0].id}`).expect(200);
      await otherUser.api.get(`/tags/${holder.tags[0].id}`).expect(404);
    });

    test('/plans needs no token', async () => {
      const { body } = await api.get('/plans').expect(200);
      expect(body.items.map(plan => plan.feeKind)).toEqual([
        'month_used',
        'monthly',
      ]);
    });
  }
);
