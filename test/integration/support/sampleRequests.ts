// One valid request for each route. A builder receives a new scenario, and
// creates the objects that its request needs.

import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { buildTicketRequest } from '@voiela/server/src/__tests__/support/ticketFixtures';
import {
  buildVehicle,
  NORTH,
  SOUTH,
} from '@voiela/server/src/__tests__/support/tripFixtures';
import { CAR_PARK } from '../../fixtures/carPark';
import { METRICS_TOKEN, type Scenario } from './scenario';

export interface SampleRequest {
  params?: { id: string };
  query?: object;
  body?: object;
  /** A URL-encoded body. */
  form?: object;
  /** Replaces the subscriber's access token. Null sends none. */
  token?: string | null;
}

type SampleBuilder = (
  scenario: Scenario
) => SampleRequest | Promise<SampleRequest>;

const POSITION = { lat: CAR_PARK.lat, lng: CAR_PARK.lng };
const TRIP = { origin: { ...SOUTH, label: 'Domicile' }, destination: NORTH };
const REAUTHENTICATION = { currentPassword: PASSWORD, language: 'en' };

const buildEmptyRequest = () => ({});
const buildPageRequest = () => ({ query: { lang: 'en' } });
const buildIdRequest = ({ id }) => ({ params: { id } });
const buildMonthRequest = ({ tag }) => ({
  query: { month: '2025-03', tagId: tag.id },
});
const buildRefreshRequest = async ({ createRefreshToken }) => ({
  body: { refreshToken: await createRefreshToken(), id: randomUUID() },
});
const buildEmailLinkRequest = async ({ createEmailToken }) => ({
  query: { token: await createEmailToken() },
});
const buildReservationIdRequest = async ({ buildReservation, postJson }) =>
  buildIdRequest(await postJson('/reservations', await buildReservation()));

export const SAMPLE_BUILDERS: Record<string, SampleBuilder> = {
  'GET /health': buildEmptyRequest,
  'GET /metrics': () => ({ token: METRICS_TOKEN }),

  'POST /auth/login': ({ email }) => ({ body: { email, password: PASSWORD } }),
  'POST /auth/refresh': buildRefreshRequest,
  'POST /auth/logout': buildRefreshRequest,
  'POST /auth/password-reset': ({ email }) => ({
    body: { email, language: 'en' },
  }),
  'POST /auth/password-reset/confirm': async ({ createPasswordToken }) => ({
    body: { token: await createPasswordToken(), password: PASSWORD },
  }),

  'GET /password/forgot': buildPageRequest,
  'POST /password/forgot': ({ email }) => ({ form: { email } }),
  'GET /password/set': async ({ createPasswordToken }) => ({
    query: { token: await createPasswordToken() },
  }),
  'POST /password/set': async ({ createPasswordToken }) => ({
    query: { token: await createPasswordToken() },
    form: { password: PASSWORD },
  }),
  'GET /email/confirm': buildEmailLinkRequest,
  'POST /email/confirm': buildEmailLinkRequest,
  'GET /account/delete': buildPageRequest,
  'POST /account/delete': ({ email }) => ({
    form: { email, password: PASSWORD },
  }),

  'GET /operator': buildEmptyRequest,
  'GET /plans': buildEmptyRequest,
  'GET /me': buildEmptyRequest,
  'PUT /me': async ({ getJson }) => ({ body: await getJson('/me') }),
  'POST /me/password': () => ({
    body: { ...REAUTHENTICATION, newPassword: 'another passphrase' },
  }),
  'POST /me/email': ({ email }) => ({
    body: { ...REAUTHENTICATION, email: `new.${email}` },
  }),
  'GET /me/export': buildEmptyRequest,
  'POST /me/deletion': () => ({ body: REAUTHENTICATION }),
  'GET /subscription': buildEmptyRequest,
  'GET /tags': buildEmptyRequest,
  'GET /tags/:id': ({ tag }) => buildIdRequest(tag),
  'PATCH /tags/:id': ({ tag }) => ({
    ...buildIdRequest(tag),
    body: { nickname: 'Berlingot', plate: 'EF-456-GH' },
  }),
  'POST /tags/:id/lost': ({ tag }) => buildIdRequest(tag),

  'GET /consumption': buildMonthRequest,
  'GET /consumption/history': buildMonthRequest,
  'GET /consumption/report': ({ tag }) => ({
    query: {
      from: '2025-03-01',
      to: '2025-03-31',
      tagId: tag.id,
      businessOnly: false,
      format: 'pdf',
    },
  }),
  'GET /charges/:id': async ({ createCharge }) =>
    buildIdRequest(await createCharge()),
  'PUT /charges/:id/business': async ({ createCharge }) => ({
    ...buildIdRequest(await createCharge()),
    body: { isBusiness: true },
  }),
  'GET /invoices': buildEmptyRequest,
  'GET /invoices/:id/pdf': async ({ createDocuments }) =>
    buildIdRequest((await createDocuments()).items[0]),
  'GET /credit-notes/:id/pdf': async ({ createDocuments }) =>
    buildIdRequest((await createDocuments()).creditNotes[0]),

  'GET /places': () => ({
    query: {
      ...POSITION,
      kind: 'fuel',
      radius: 5000,
      limit: 10,
      grade: 'diesel',
      sort: 'price',
      connector: 'ccs',
      minPowerKw: 50,
      tagAccepted: true,
      heightCm: 180,
    },
  }),
  'GET /places/:id': () => buildIdRequest(CAR_PARK),
  'GET /geocode': () => ({ query: { q: '12 rue Victor Hugo', ...POSITION } }),
  'POST /trips/plan': () => ({
    body: {
      ...TRIP,
      vehicle: buildVehicle(),
      avoidTolls: false,
      unitPriceMilliEuro: 1800,
    },
  }),
  'POST /trips/stops': async ({ postJson }) => {
    const { polyline } = await postJson('/trips/plan', TRIP);
    return { body: { polyline, fuel: 'diesel' } };
  },

  'GET /parking/sessions': buildEmptyRequest,
  'POST /parking/sessions': ({ entry }) => ({ body: entry }),
  'GET /parking/sessions/:id': async ({ entry, postJson }) =>
    buildIdRequest(await postJson('/parking/sessions', entry)),
  'POST /parking/sessions/:id/exit': async ({ entry, postJson }) => ({
    ...buildIdRequest(await postJson('/parking/sessions', entry)),
    body: { id: randomUUID(), pressedSecondsAgo: 0 },
  }),

  'POST /reservations/quote': ({ quoteRequest }) => ({ body: quoteRequest }),
  'POST /reservations': async ({ buildReservation }) => ({
    body: await buildReservation(),
    token: null,
  }),
  'GET /reservations': buildEmptyRequest,
  'GET /reservations/:id': buildReservationIdRequest,
  'DELETE /reservations/:id': buildReservationIdRequest,

  'GET /help': buildEmptyRequest,
  'POST /tickets': async ({ createCharge }) => ({
    body: buildTicketRequest({ chargeId: (await createCharge()).id }),
  }),
  'GET /tickets': buildEmptyRequest,
  'GET /tickets/:id/attachment': async ({ uploadTicket }) =>
    buildIdRequest(await uploadTicket()),
  'POST /suggestions': () => ({
    body: { id: randomUUID(), secret: randomUUID(), text: 'Un mode camion' },
    token: null,
  }),
};

/** Writes an array as a repeated key, and an object as bracketed keys. */
function encodeParameters(parameters: unknown): string {
  const pairs = Object.entries(parameters ?? {}).flatMap(([key, value]) => {
    if (value === undefined) return [];
    if (Array.isArray(value)) return value.map(item => [key, item]);
    if (value instanceof Object)
      return Object.keys(value).map(name => [`${key}[${name}]`, '1']);
    return [[key, value]];
  });
  return new URLSearchParams(pairs).toString();
}

/** Returns a function that sends `route`'s sample, or a changed copy, to `api`. */
export async function prepareRequest(route: string, scenario: Scenario) {
  const { token = scenario.accessToken, ...sample } =
    await SAMPLE_BUILDERS[route](scenario);
  const [method, pattern] = route.split(' ');

  function sendRequest(
    api,
    { params, query, body, form }: SampleRequest = sample
  ) {
    const id = encodeURIComponent(String(params?.id).toWellFormed());
    const path = pattern.replace(':id', () => id);
    const request = api[method.toLowerCase()](
      `${path}?${encodeParameters(query)}`
    );
    if (token) request.auth(token, { type: 'bearer' });
    if (form) request.type('form').send(encodeParameters(form));
    if (body !== undefined) request.type('json').send(JSON.stringify(body));
    return request;
  }
  return { sample, sendRequest };
}
