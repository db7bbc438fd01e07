import { describe, expect, test } from 'vitest';
import { startContractTargets } from './contractTargets';

const NEW_PASSWORD = 'a brand new password';
const { targets } = await startContractTargets();

describe.each(targets)(
  'account changes on the $name server',
  ({ api, signInSubscriber }) => {
    const postLogin = (email, password) =>
      api.post('/auth/login').send({ email, password });

    test.each([
      ['put', '/me'],
      ['post', '/me/password'],
      ['post', '/me/email'],
      ['get', '/me/export'],
      ['post', '/me/deletion'],
    ])('%s %s requires a token', async (method, path) => {
      await api[method](path).expect(401);
    });

    test('PUT /me saves the phone in E.164', async () => {
      const { user, api: userApi } = await signInSubscriber();
      const expected = { ...user, phone: '+33612345678' };
      await userApi
        .put('/me')
        .send({ ...user, phone: '06 12 34 56 78' })
        .expect(200, expected);
      await userApi.get('/me').expect(200, expected);
    });

    test("PUT /me ignores read-only fields and the email's case", async () => {
      const { user, api: userApi } = await signInSubscriber();
      const email = ` ${user.email.toUpperCase()} `;
      await userApi
        .put('/me')
        .send({ ...user, email, id: 'other', customerRef: 'X' })
        .expect(200, user);
    });

    test('PUT /me names each invalid field', async () => {
      const { user, api: userApi } = await signInSubscriber();
      const address = { ...user.address, postcode: '1000' };
      const { body } = await userApi
        .put('/me')
        .send({ ...user, email: 'x@', phone: '123', address })
        .expect(400);
      expect(body.error.fields).toEqual({
        email: 'invalid_email',
        phone: 'invalid_phone',
        'address.postcode': 'invalid_postcode',
      });
    });

    test.each([
      { address: null },
      { address: 'Lyon' },
      { phone: null },
      { firstName: [] },
    ])('PUT /me refuses %j', async changes => {
      const { user, api: userApi } = await signInSubscriber();
      await userApi
        .put('/me')
        .send({ ...user, ...changes })
        .expect(400);
    });

    test('PUT /me refuses a different email', async () => {
      const { user, api: userApi } = await signInSubscriber();
      const { body } = await userApi
        .put('/me')
        .send({ ...user, email: 'other@example.org' })
        .expect(409);
      expect(body.error.code).toBe('email_change_requires_link');
    });

    test.each(['/me/password', '/me/email', '/me/deletion'])(
      '%s refuses a wrong password',
      async path => {
        const subscriber = await signInSubscriber();
        const { body } = await subscriber.api
          .post(path)
          .send({
            currentPassword: 'incorrect',
            newPassword: NEW_PASSWORD,
            email: 'other@example.org',
          })
          .expect(403);
        expect(body.error.fields).toEqual({
          currentPassword: 'wrong_password',
        });
      }
    );

    test('a new password replaces the old one', async () => {
      const { email, password, api: userApi } = await signInSubscriber();
      await userApi
        .post('/me/password')
        .send({ currentPassword: password, newPassword: NEW_PASSWORD })
        .expect(204);
      await postLogin(email, password).expect(401);
      await postLogin(email, NEW_PASSWORD).expect(200);
    });

    test('a change of password ends the other sessions only', async () => {
      const { email, password, api: userApi } = await signInSubscriber();
      const { accessToken } = (await postLogin(email, password)).body;
      await userApi
        .post('/me/password')
        .send({ currentPassword: password, newPassword: NEW_PASSWORD });
      await api.get('/me').auth(accessToken, { type: 'bearer' }).expect(401);
      await userApi.get('/me').expect(200);
    });

    test('a change to the current email is a field error', async () => {
      const { email, password, api: userApi } = await signInSubscriber();
      const { body } = await userApi
        .post('/me/email')
        .send({ email, currentPassword: password });
      expect(body.error.fields).toEqual({ email: 'email_unchanged' });
    });

    test('the export is a JSON attachment', async () => {
      const { user, tags, api: userApi } = await signInSubscriber();
      const { body } = await userApi
        .get('/me/export')
        .expect('Content-Disposition', /voiela-export\.json/);
      expect(body).toMatchObject({ profile: user, tags });
    });

    test('a deletion revokes the tokens and the password', async () => {
      const {
        email,
        password,
        refreshToken,
        api: userApi,
      } = await signInSubscriber();
      await userApi
        .post('/me/deletion')
        .send({ currentPassword: password })
        .expect(204);
      await userApi.get('/me').expect(401);
      await api.post('/auth/refresh').send({ refreshToken }).expect(401);
      await postLogin(email, password).expect(401);
    });

    test('a lost tag is blocked_pending, also on a repeat', async () => {
      const { tags, api: userApi } = await signInSubscriber();
      const expected = { ...tags[0], status: 'blocked_pending' };
      await userApi.post(`/tags/${expected.id}/lost`).expect(200, expected);
      await userApi.post(`/tags/${expected.id}/lost`).expect(200, expected);
    });

    test("a tag's absent field keeps its value", async () => {
      const { tags, api: userApi } = await signInSubscriber();
      const path = `/tags/${tags[0].id}`;
      await userApi.patch(path).send({ nickname: ' Clio ' });
      await userApi
        .patch(path)
        .send({ plate: 'xy987zz' })
        .expect(200, { ...tags[0], nickname: 'Clio', plate: 'XY-987-ZZ' });
    });

    test.each([' ', null])(
      'nickname %j removes the nickname',
      async nickname => {
        const { tags, api: userApi } = await signInSubscriber();
        const path = `/tags/${tags[0].id}`;
        await userApi.patch(path).send({ nickname: 'Clio' });
        await userApi.patch(path).send({ nickname }).expect(200, tags[0]);
      }
    );

    test.each(['', '?', null])('plate %j is refused', async plate => {
      const { tags, api: userApi } = await signInSubscriber();
      await userApi.patch(`/tags/${tags[0].id}`).send({ plate }).expect(400);
    });

    test("another user's tag cannot be changed", async () => {
      const holder = await signInSubscriber();
      const otherUser = await signInSubscriber();
      const path = `/tags/${holder.tags[0].id}`;
      await otherUser.api.patch(path).send({ nickname: 'Clio' }).expect(404);
      await otherUser.api.post(`${path}/lost`).expect(404);
      await holder.api.get(path).expect(200, holder.tags[0]);
    });
  }
);
