import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CAR_PARK } from '../../fixtures/carPark';
import { buildServer, getSharedSettings } from '../support/builtServer';
import { prepareRequest, SAMPLE_BUILDERS } from '../support/sampleRequests';
import { createScenario, startConfiguredServer } from '../support/scenario';

const { spawnServer } = await buildServer();
const { server, featureSettings } = await startConfiguredServer();
const { DATABASE_URL } = getSharedSettings(server);

async function sendSample(api, route) {
  const scenario = await createScenario(server);
  const { sample, sendRequest } = await prepareRequest(route, scenario);
  return { scenario, sample, response: await sendRequest(api) };
}

describe('with only DATABASE_URL, PUBLIC_URL and PORT', () => {
  test('each route either works or answers not_configured', async () => {
    const { api } = await spawnServer({ DATABASE_URL });
    const failedRoutes = [];
    for (const route of Object.keys(SAMPLE_BUILDERS)) {
      const { response } = await sendSample(api, route);
      if (response.ok) continue;
      expect(
        [response.status, response.body.error?.code ?? response.type],
        route
      ).toEqual([503, expect.stringMatching(/^(not_configured|text\/html)$/)]);
      failedRoutes.push(route);
    }
    expect(failedRoutes).toEqual([
      'GET /metrics',
      'POST /auth/password-reset',
      'POST /password/forgot',
      'POST /me/email',
      'POST /trips/plan',
      'POST /parking/sessions',
      'POST /parking/sessions/:id/exit',
      'POST /reservations/quote',
      'POST /reservations',
      'DELETE /reservations/:id',
    ]);
  });
});

describe('the log', () => {
  /** Returns the subscriber's details, and each long text of the request. */
  function listPrivateValues({ scenario, sample }) {
    const { email, first_name, last_name, phone, plate, tag_number } =
      scenario.row;
    const sampleTexts = JSON.stringify(sample).match(/(?<=:")[^"]{8,}/g) ?? [];
    return [
      ...sampleTexts,
      ...[email, first_name, last_name, phone, plate, tag_number],
      ...[scenario.accessToken, PASSWORD, `${CAR_PARK.lat}`, `${CAR_PARK.lng}`],
    ];
  }

  async function runRoutes(routes) {
    const serverProcess = await spawnServer({
      ...featureSettings,
      DATABASE_URL,
      LOG_LEVEL: 'debug',
    });
    const results = [];
    for (const route of routes)
      results.push(await sendSample(serverProcess.api, route));
    await serverProcess.waitForLog(results.at(-1).response.get('X-Request-Id'));
    const log = serverProcess.lines.join('\n');
    return {
      statuses: results.map(({ response }) => response.status),
      loggedValues: results
        .flatMap(listPrivateValues)
        .filter(value => log.includes(value)),
    };
  }

  test('holds no private value after a request to every route', async () => {
    const { loggedValues } = await runRoutes(Object.keys(SAMPLE_BUILDERS));
    expect(loggedValues).toEqual([]);
  });

  test('holds no private value after database errors that quote a row', async () => {
    const { pool } = server.context;
    await pool.query(`
      create function quote_row() returns trigger language plpgsql
        as 'begin raise ''%'', new using detail = new; end';
      create trigger fail before insert on tickets for each row execute function quote_row();
      create trigger fail before insert on reservations for each row execute function quote_row()`);
    onTestFinished(() => pool.query('drop function quote_row cascade'));
    expect(await runRoutes(['POST /tickets', 'POST /reservations'])).toEqual({
      statuses: [500, 500],
      loggedValues: [],
    });
  });

  test("has an entry with the response's request id", async () => {
    const { api, waitForLog } = await spawnServer({ DATABASE_URL });
    const response = await api.get('/tags/1');
    expect(await waitForLog(response.get('X-Request-Id'))).toMatchObject({
      method: 'GET',
      route: '/tags/:id',
      status: 401,
    });
  });
});
