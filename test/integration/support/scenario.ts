// A server with every feature configured, and factories for the objects that
// requests refer to.

import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { buildPassageRow } from '@voiela/server/src/__tests__/support/passages';
import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import {
  buildTicketRequest,
  PNG_BYTES,
} from '@voiela/server/src/__tests__/support/ticketFixtures';
import {
  buildRoadsXml,
  createRoadsDirectory,
  importTolls,
} from '@voiela/server/src/__tests__/support/tripFixtures';
import { sendEmailChangeMail } from '@voiela/server/src/services/auth/emailChangeMail';
import { buildBanRow } from '@voiela/server/src/services/geocoding/__tests__/addressFixtures';
import { addMonths, DAY_MS } from '@voiela/shared';
import { afterAll } from 'vitest';
import { startBarrierSimulator } from '../../../dev/simulators/barrier/startBarrierSimulator';
import { CAR_PARK, getPositionAt, insertCarPark } from '../../fixtures/carPark';
import { listPartnerPlaces, startSuitePartner } from '../../fixtures/partner';

export const METRICS_TOKEN = 'metrics-token-of-at-least-32-characters';

let nextBillingMonth = '2025-03';

const readBody = async request => (await request.expect(200)).body;
const readLinkToken = (text: string) => /token=([\w-]+)/.exec(text)[1];

/** Starts the server for a whole test file. Await it at the top level. */
export async function startConfiguredServer() {
  const gateway = await startBarrierSimulator();
  afterAll(() => gateway.stop());
  const featureSettings = {
    ...gateway.settings,
    ...(await startSuitePartner()).settings,
    PARTNER_TIMEOUT_MS: '50000',
    ROADS_DIR: await createRoadsDirectory(),
    METRICS_TOKEN,
  };
  const server = await startSuiteServer(featureSettings);
  await insertCarPark(server.context.db);
  await server.runOps('import', 'partner');
  await server.runImport('addresses', formatCsv([buildBanRow()], ';'));
  await server.runImport('roads', buildRoadsXml());
  await importTolls(server);
  return { server, featureSettings };
}

/** Creates a subscriber, who owns the objects that the factories create. */
export async function createScenario(server) {
  const subscriber = await server.createSubscriber();
  const { api, email } = subscriber;
  const [tag] = subscriber.tags;
  const [partnerPlace] = await listPartnerPlaces(server.api);

  const scenario = {
    ...subscriber,
    tag,
    entry: {
      id: randomUUID(),
      tagId: tag.id,
      carParkId: CAR_PARK.id,
      ...getPositionAt(0),
      pressedSecondsAgo: 0,
    },
    quoteRequest: {
      placeId: partnerPlace.id,
      from: new Date(Date.now() + DAY_MS).toISOString(),
      to: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    },
    getJson: path => readBody(api.get(path)),
    postJson: (path, body) => readBody(api.post(path).send(body)),
    uploadTicket: () =>
      readBody(
        api
          .post('/tickets')
          .field(buildTicketRequest())
          .attach('attachment', PNG_BYTES, 'photo.png')
      ),

    async createRefreshToken() {
      const credentials = { email, password: PASSWORD };
      return (await scenario.postJson('/auth/login', credentials)).refreshToken;
    },

    async createPasswordToken() {
      return readLinkToken((await server.runOps('user', 'link', email)).output);
    },

    async createEmailToken() {
      await api
        .post('/me/email')
        .send({ email: `new.${email}`, currentPassword: PASSWORD });
      await sendEmailChangeMail(server.context, { userId: subscriber.id });
      const mail = server.inbox.messages.findLast(
        ({ to }) => to[0].address === `new.${email}`
      );
      return readLinkToken(mail.text);
    },

    async createCharge() {
      const row = buildPassageRow(tag.number);
      await server.runImport('passages', formatCsv([row]));
      return { id: row.passage_id };
    },

    /** Issues an invoice and a credit note, and returns the body of GET /invoices. */
    async createDocuments() {
      const { id } = await scenario.createCharge();
      await server.runOps('bill', '--month', nextBillingMonth);
      nextBillingMonth = addMonths(nextBillingMonth, 1);
      await server.runOps('credit', id);
      return scenario.getJson('/invoices');
    },

    async buildReservation() {
      const quote = await scenario.postJson(
        '/reservations/quote',
        scenario.quoteRequest
      );
      return {
        id: randomUUID(),
        quoteId: quote.id,
        plate: tag.plate,
        email,
        secret: randomUUID(),
        language: 'en',
      };
    },
  };
  return scenario;
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
