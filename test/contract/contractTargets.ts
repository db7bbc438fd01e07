// The two implementations of the API that every contract test runs against.

import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { startStandInServer } from '../../dev/standInServer/startStandInServer';

function createTarget(name, url, createCredentials) {
  const api = supertest(url);
  return {
    name,
    api,
    /** Creates a subscriber and signs in. Its `api` sends the access token. */
    async signInSubscriber(tagCount = 1) {
      const credentials = await createCredentials(tagCount);
      const { body } = await api
        .post('/auth/login')
        .send(credentials)
        .expect(200);
      const userApi = supertest
        .agent(url)
        .auth(body.accessToken, { type: 'bearer' });
      const tags = (await userApi.get('/tags')).body.items;
      return { ...body, ...credentials, tags, api: userApi };
    },
  };
}

/** `real` and `standIn` let a test arrange data; `targets` is for describe.each. */
export async function startContractTargets(environment = {}) {
  const real = await startSuiteServer(environment);
  const standIn = await startStandInServer();
  afterAll(() => standIn.stop());

  const targets = [
    createTarget('real', real.url, async tagCount => {
      const { email } = await real.createSubscriber({}, tagCount);
      return { email, password: PASSWORD };
    }),
    createTarget('standIn', standIn.url, tagCount => {
      const { user, password } = standIn.auth.createSubscriber(tagCount);
      return { email: user.email, password };
    }),
  ];
  return { real, standIn, targets };
}
