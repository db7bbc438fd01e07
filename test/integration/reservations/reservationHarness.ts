// The real server and the partner simulator, on a frozen clock.

import { randomUUID } from 'node:crypto';
import { startSuiteServer } from '@voiela/server/src/__tests__/support/testServer';
import { RESERVATION_SECRET_HEADER } from '@voiela/shared';
import express from 'express';
import { beforeEach, onTestFinished } from 'vitest';
import { ANY_PLATE } from '../../../dev/simulators/partner/partnerModes';
import { listenOnLoopback } from '../../../dev/stack/listenOnLoopback';
import {
  listPartnerPlaces,
  PARTNER_CAR_PARK,
  startSuitePartner,
} from '../../fixtures/partner';

// Ahead of the real clock, so that the queue does not run a rescheduled job at once.
export const NOW = '2090-06-10T08:00:00.000Z';
export const PERIOD = {
  from: '2090-06-11T08:00:00.000Z',
  to: '2090-06-11T12:00:00.000Z',
};

export async function startReservationHarness() {
  const partner = await startSuitePartner();
  // Longer than any test, so that a slow machine causes no timeout.
  const server = await startSuiteServer({
    ...partner.settings,
    PARTNER_TIMEOUT_MS: '50000',
  });
  const { config, pool } = server.context;
  const initialConfig = { ...config };
  await server.runOps('import', 'partner');
  const [place] = await listPartnerPlaces(server.api);

  beforeEach(async () => {
    server.setTime(NOW);
    server.inbox.messages.length = 0;
    Object.assign(config, initialConfig);
    partner.carParks = [{ ...PARTNER_CAR_PARK }];
    partner.modeByPlate.clear();
    partner.bookings.clear();
    await pool.query(`
      delete from reservations;
      delete from rate_limits;
      select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
  });

  const readBody = async request => (await request.expect(200)).body;
  const sendWithSecret = (method, { id, secret }) =>
    server.api[method](`/reservations/${id}`).set(
      RESERVATION_SECRET_HEADER,
      secret
    );

  const harness = {
    server,
    partner,
    setPartnerMode: mode => partner.modeByPlate.set(ANY_PLATE, mode),
    countHeldSpaces: () =>
      [...partner.bookings.values()].filter(
        ({ result }) => result.status === 'confirmed'
      ).length,
    postQuote: (overrides = {}) =>
      server.api
        .post('/reservations/quote')
        .send({ placeId: place.id, ...PERIOD, ...overrides }),
    /** Builds a visitor's request for a new quote. */
    buildRequest: async (overrides = {}) => ({
      id: randomUUID(),
      quoteId: (await readBody(harness.postQuote())).id,
      plate: 'AB-123-CD',
      email: 'visitor@example.org',
      secret: randomUUID(),
      ...overrides,
    }),
    postReservation: (request, api = server.api) =>
      api.post('/reservations').send(request),
    /** Returns the request merged with the reservation. */
    async createReservation(overrides = {}, api = server.api) {
      const request = await harness.buildRequest(overrides);
      return {
        ...request,
        ...(await readBody(harness.postReservation(request, api))),
      };
    },
    getReservation: request => readBody(sendWithSecret('get', request)),
    deleteReservation: request => sendWithSecret('delete', request),
    /** Sends the partner's requests to `handler` for the rest of the test. */
    async replacePartner(handler) {
      const { url, stop } = await listenOnLoopback(express().use(handler));
      onTestFinished(stop);
      config.PARTNER_URL = url;
    },
  };
  return harness;
}
