import { describe, expect, test, vi } from 'vitest';
import { SIMULATED_REFUSAL_MESSAGE } from '../../../dev/simulators/partner/partnerModes';
import { PERIOD, startReservationHarness } from './reservationHarness';

const {
  server,
  partner,
  postQuote,
  buildRequest,
  postReservation,
  createReservation,
  getReservation,
  deleteReservation,
  countHeldSpaces,
  setPartnerMode,
  replacePartner,
} = await startReservationHarness();
const { config } = server.context;

function createInMode(mode: string) {
  setPartnerMode(mode);
  return createReservation();
}

function runJobsInMode(mode: string) {
  setPartnerMode(mode);
  return server.runQueuedJobs();
}

describe('a booking without a usable response', () => {
  test.each(['unavailable', 'connection_reset', 'malformed'])(
    'is pending in mode %s, until the job confirms it once',
    async mode => {
      const reservation = await createInMode(mode);
      expect(reservation).toMatchObject({ state: 'pending', accessCode: null });
      await runJobsInMode(mode);
      await runJobsInMode('normal');
      expect((await getReservation(reservation)).state).toBe('confirmed');
      expect(countHeldSpaces()).toBe(1);
    }
  );

  test('is pending after the timeout', async () => {
    const request = await buildRequest();
    setPartnerMode('silent');
    config.PARTNER_TIMEOUT_MS = 20;
    expect((await postReservation(request)).body.state).toBe('pending');
  });

  test.each([
    [401, { message: 'Unknown key.' }],
    [429, { message: 'Slow down.' }],
    [409, '<h1>Conflict</h1>'],
    [409, { message: 'NUL \0' }],
    [
      200,
      {
        id: 'other',
        status: 'confirmed',
        accessCode: '123456',
        priceCents: 840,
      },
    ],
  ])('is pending after HTTP %i with %j', async (status, body) => {
    const request = await buildRequest();
    await replacePartner((_request, response) =>
      response.status(status).send(body)
    );
    expect((await postReservation(request)).body.state).toBe('pending');
  });

  test('is settled by the job if its first request never ends', async () => {
    const request = await buildRequest();
    let heldResponse;
    await replacePartner((_request, response) => (heldResponse = response));
    const responsePromise = Promise.resolve(postReservation(request));
    await vi.waitUntil(() => heldResponse, 40_000);
    Object.assign(config, partner.settings);
    await server.runQueuedJobs();
    expect((await getReservation(request)).state).toBe('confirmed');
    heldResponse.destroy();
    await responsePromise;
  });

  test('is cancelled at its start, and released later', async () => {
    const reservation = await createInMode('connection_reset');
    server.setTime(PERIOD.from);
    await runJobsInMode('unavailable');
    await runJobsInMode('normal');
    expect((await getReservation(reservation)).cancellationReason).toBe(
      'no_response'
    );
    expect(countHeldSpaces()).toBe(0);
  });
});

describe('a refusal', () => {
  test('is repeated for the same id', async () => {
    const request = await buildRequest();
    setPartnerMode('refusing');
    await postReservation(request).expect(409);
    setPartnerMode('normal');
    expect((await postReservation(request)).body.error).toEqual({
      code: 'partner_refused',
      message: SIMULATED_REFUSAL_MESSAGE,
    });
  });

  test('of the first attempt is not listed', async () => {
    const { api } = await server.createSubscriber();
    setPartnerMode('refusing');
    await postReservation(await buildRequest(), api).expect(409);
    expect((await api.get('/reservations')).body.items).toEqual([]);
  });

  test('of a pending reservation is stored and mailed verbatim', async () => {
    const reservation = await createInMode('unavailable');
    await runJobsInMode('refusing');
    expect(await getReservation(reservation)).toMatchObject({
      state: 'cancelled',
      refusalMessage: SIMULATED_REFUSAL_MESSAGE,
    });
    expect(server.inbox.messages[0].text).toContain(SIMULATED_REFUSAL_MESSAGE);
  });

  test('of a cancellation keeps the reservation', async () => {
    const reservation = await createReservation();
    setPartnerMode('refusing');
    expect((await deleteReservation(reservation)).body.error.message).toBe(
      SIMULATED_REFUSAL_MESSAGE
    );
    await runJobsInMode('normal');
    expect((await getReservation(reservation)).state).toBe('confirmed');
    expect(countHeldSpaces()).toBe(1);
  });
});

describe('a cancellation', () => {
  test.each([
    ['confirmed', 'normal'],
    ['pending', 'connection_reset'],
  ])(
    'of a %s reservation during an outage is delivered by the job',
    async (_state, mode) => {
      const reservation = await createInMode(mode);
      setPartnerMode('unavailable');
      expect((await deleteReservation(reservation)).body.state).toBe(
        'cancelled'
      );
      await runJobsInMode('unavailable');
      await runJobsInMode('normal');
      expect(countHeldSpaces()).toBe(0);
    }
  );

  test('is not undone by a late confirmation', async () => {
    const request = await buildRequest();
    const { id } = request;
    let heldResponse;
    await replacePartner(({ method }, response) => {
      if (method === 'PUT') heldResponse = response;
      else response.json({ id, status: 'cancelled' });
    });
    const bodyPromise = postReservation(request).then(({ body }) => body);
    await vi.waitUntil(() => heldResponse, 40_000);
    await deleteReservation(request).expect(200);
    heldResponse.json({
      id,
      status: 'confirmed',
      accessCode: '123456',
      priceCents: 840,
    });
    expect((await bodyPromise).state).toBe('cancelled');
  });
});

test('a booking confirmed at another price is released', async () => {
  const request = await buildRequest();
  const methods = [];
  await replacePartner(({ method }, response) => {
    methods.push(method);
    const status = method === 'PUT' ? 'confirmed' : 'cancelled';
    response.json({
      id: request.id,
      status,
      accessCode: '123456',
      priceCents: 990,
    });
  });
  expect((await postReservation(request)).body.error.code).toBe(
    'price_changed'
  );
  await server.runQueuedJobs();
  expect(methods).toEqual(['PUT', 'DELETE']);
});

test.each([null, -1, 8.4, '840'])(
  'a quote with priceCents %j is partner_unavailable',
  async priceCents => {
    await replacePartner((_request, response) =>
      response.json({ priceCents, publicPriceCents: 1200 })
    );
    expect((await postQuote()).body.error.code).toBe('partner_unavailable');
  }
);
