import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import { describe, expect, test } from 'vitest';
import { listMailJobs, requestMail } from '../support/jobQueue';
import { METRICS_TOKEN } from '../support/scenario';

const server = await startSuiteServer({ METRICS_TOKEN });

describe.each(['/health', '/me', '/unknown', '/password/forgot'])(
  'GET %s',
  path => {
    test('has the security headers', async () => {
      const { headers } = await server.api.get(path);
      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining('default-src'),
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    });

    test('has a request id that the client cannot choose', async () => {
      await server.api
        .get(path)
        .set('X-Request-Id', 'chosen')
        .expect('X-Request-Id', /^[\da-f-]{36}$/);
    });
  }
);

describe('GET /metrics', () => {
  async function scrapeMetrics() {
    const response = await server.api
      .get('/metrics')
      .auth(METRICS_TOKEN, { type: 'bearer' })
      .expect(200);
    return response.text;
  }

  test('refuses a visitor', async () => {
    await server.api.get('/metrics').expect(401);
  });

  test("refuses a subscriber's token", async () => {
    const { api } = await server.createSubscriber();
    await api.get('/metrics').expect(401);
  });

  test('counts requests by route pattern', async () => {
    await server.api.get('/places/first');
    await server.api.get('/places/second');
    expect(await scrapeMetrics()).toContain(
      'voiela_http_request_duration_seconds_count{method="GET",route="/places/:id",status="404"} 2'
    );
  });

  test('counts jobs by state', async () => {
    for (let index = 0; index < 3; index++) await requestMail(server);
    const [{ id }] = await listMailJobs(server);
    await server.context.pool.query(
      'select graphile_worker.permanently_fail_jobs($1)',
      [[id]]
    );
    expect(
      (await scrapeMetrics()).match(/^voiela_jobs.*/gm).toSorted()
    ).toEqual([
      'voiela_jobs{task="send_password_mail",state="failed"} 1',
      'voiela_jobs{task="send_password_mail",state="waiting"} 2',
    ]);
  });
});
