import { randomUUID } from 'node:crypto';
import { HOUR_MS, RESERVATION_SECRET_HEADER } from '@voiela/shared';
import { describe, expect, test } from 'vitest';
import { listPartnerPlaces, startSuitePartner } from '../fixtures/partner';
import { startContractTargets } from './contractTargets';

const partner = await startSuitePartner();
const { real, standIn, targets } = await startContractTargets({
  ...partner.settings,
  PARTNER_TIMEOUT_MS: '50000',
});
await real.runOps('import', 'partner');
const [place] = await listPartnerPlaces(real.api);
standIn.places.addPlace('partner_parking', place);
standIn.reservations.switches.priceCents = 840;

const startMs = Date.now();
const formatInstant = hoursAhead =>
  new Date(startMs + hoursAhead * HOUR_MS).toISOString();
const QUOTE_REQUEST = {
  placeId: place.id,
  from: formatInstant(24),
  to: formatInstant(28),
};

describe.each(targets)('reservations on the $name server', async target => {
  const user = await target.signInSubscriber();
  const otherUser = await target.signInSubscriber();
  const visitorFields = { email: 'visitor@example.org', secret: randomUUID() };

  async function postReservation({ api }, overrides = {}) {
    const quote = await api
      .post('/reservations/quote')
      .send(QUOTE_REQUEST)
      .expect(200);
    const request = {
      id: randomUUID(),
      quoteId: quote.body.id,
      plate: 'ab123cd',
      ...overrides,
    };
    const { body } = await api.post('/reservations').send(request);
    return { request, body, path: `/reservations/${request.id}` };
  }

  const booking = await postReservation(user);
  const visitorBooking = await postReservation(target, visitorFields);

  test('a booking answers the confirmed reservation', () => {
    const { name, address, lat, lng } = place;
    expect(booking.body).toEqual({
      ...QUOTE_REQUEST,
      id: booking.request.id,
      place: { name, address, lat, lng, maxHeightCm: 190 },
      priceCents: 840,
      publicPriceCents: 1200,
      plate: 'AB-123-CD',
      email: user.email,
      state: 'confirmed',
      accessCode: expect.stringMatching(/^\d{6}$/),
      isCancellable: true,
      cancellationReason: null,
      refusalMessage: null,
    });
  });

  test('a repeat answers the same reservation', async () => {
    expect((await postReservation(user, booking.request)).body).toEqual(
      booking.body
    );
  });

  test('a quote books once', async () => {
    const { body } = await postReservation(user, {
      quoteId: booking.request.quoteId,
    });
    expect(body.error.code).toBe('quote_expired');
  });

  test("another user's id is a conflict", async () => {
    const { body } = await postReservation(otherUser, {
      id: booking.request.id,
    });
    expect(body.error.code).toBe('id_conflict');
  });

  test('only its owner lists a reservation', async () => {
    expect((await user.api.get('/reservations')).body.items).toContainEqual(
      booking.body
    );
    expect((await otherUser.api.get('/reservations')).body.items).toEqual([]);
  });

  test('a cancellation removes the access code', async () => {
    const { path } = await postReservation(user);
    expect((await user.api.delete(path)).body).toMatchObject({
      state: 'cancelled',
      cancellationReason: 'user',
      accessCode: null,
      isCancellable: false,
    });
  });

  test('a visitor reads a reservation with its secret', async () => {
    const { body } = await target.api
      .get(visitorBooking.path)
      .set(RESERVATION_SECRET_HEADER, visitorFields.secret);
    expect(body).toEqual({ ...visitorBooking.body, state: 'confirmed' });
  });

  test.each(['get', 'delete'])(
    '%s by anyone but the owner is 404',
    async method => {
      const responses = await Promise.all(
        [booking, visitorBooking].flatMap(({ path }) => [
          otherUser.api[method](path),
          target.api[method](path),
          target.api[method](path).set(RESERVATION_SECRET_HEADER, randomUUID()),
        ])
      );
      expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
    }
  );

  test('a visitor must give an email and a secret', async () => {
    expect((await postReservation(target)).body.error.fields).toEqual({
      email: 'required',
      secret: 'required',
    });
  });

  test.each([
    ['period_start_passed', { from: formatInstant(-1) }],
    ['period_too_short', { to: formatInstant(23) }],
    ['period_too_long', { to: formatInstant(62 * 24) }],
    [
      'period_too_far_ahead',
      { from: formatInstant(9000), to: formatInstant(9004) },
    ],
    ['invalid_request', { from: '2090-02-31T10:00:00Z' }],
    ['invalid_request', { from: '2090-02-01T10:00:00' }],
    ['not_found', { placeId: randomUUID() }],
  ])('invalid quote request %# is %s', async (expectedCode, overrides) => {
    const { body } = await target.api
      .post('/reservations/quote')
      .send({ ...QUOTE_REQUEST, ...overrides });
    expect(body.error.code).toBe(expectedCode);
  });
});
