import { enqueueJob } from '@voiela/server/src/services/queue/enqueueJob';
import { deleteExpiredReservationData } from '@voiela/server/src/services/reservations/deleteExpiredReservationData';
import {
  eraseUserReservationData,
  listUserReservationData,
} from '@voiela/server/src/services/reservations/userReservationData';
import { DAY_MS, QUOTE_TTL_MS } from '@voiela/shared';
import { describe, expect, test } from 'vitest';
import { restoreBookings } from '../../../dev/simulators/partner/partnerControl';
import { listPartnerPlaces, PARTNER_CAR_PARK } from '../../fixtures/partner';
import { NOW, PERIOD, startReservationHarness } from './reservationHarness';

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
} = await startReservationHarness();
const { db, config } = server.context;

async function postInParallel(
  count: number,
  buildOverrides = (index: number): object => ({
    email: `visitor${index}@example.org`,
  })
) {
  const requests = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      buildRequest(buildOverrides(index))
    )
  );
  const responses = await Promise.all(
    requests.map(request => postReservation(request))
  );
  return {
    requests,
    errorCodes: responses.flatMap(({ body }) => body.error?.code ?? []),
  };
}

describe('prices', () => {
  test('a price sent by the app is ignored', async () => {
    expect(await createReservation({ priceCents: 1 })).toMatchObject({
      priceCents: 840,
      publicPriceCents: 1200,
    });
  });

  test('an expired quote books nothing', async () => {
    const request = await buildRequest();
    server.setTime(Date.parse(NOW) + QUOTE_TTL_MS);
    expect((await postReservation(request)).body.error.code).toBe(
      'quote_expired'
    );
    expect(countHeldSpaces()).toBe(0);
  });

  test('a price that changed after the quote books nothing', async () => {
    const request = await buildRequest();
    partner.carParks[0].publicHourlyRateCents = 400;
    expect((await postReservation(request)).body.error.code).toBe(
      'price_changed'
    );
    expect(countHeldSpaces()).toBe(0);
  });

  test('a time with an offset is quoted in UTC', async () => {
    const { body } = await postQuote({ from: '2090-06-11T10:00:00+02:00' });
    expect(body.from).toBe(PERIOD.from);
  });

  test('a quote without the partner settings is not_configured', async () => {
    config.PARTNER_KEY = undefined;
    expect((await postQuote().expect(503)).body.error.code).toBe(
      'not_configured'
    );
  });
});

describe('idempotency and limits', () => {
  test('30 parallel repeats hold one space and send one mail', async () => {
    const request = await buildRequest();
    await Promise.all(
      Array.from({ length: 30 }, () => postReservation(request).expect(200))
    );
    await server.runQueuedJobs();
    expect(countHeldSpaces()).toBe(1);
    expect(server.inbox.messages).toHaveLength(1);
  });

  test('parallel bookings of the last space confirm one', async () => {
    partner.carParks[0].reservableSpaces = 1;
    expect((await postInParallel(3)).errorCodes).toEqual([
      'partner_refused',
      'partner_refused',
    ]);
  });

  test('parallel bookings cannot exceed 10 upcoming reservations per email', async () => {
    const { errorCodes } = await postInParallel(12, () => ({}));
    expect(errorCodes).toEqual([
      'too_many_reservations',
      'too_many_reservations',
    ]);
  });

  test('one network books at most 15 times an hour', async () => {
    expect((await postInParallel(16)).errorCodes).toEqual(['rate_limited']);
  });

  test('a repeat succeeds once the limit is reached', async () => {
    const { requests } = await postInParallel(15);
    expect((await postReservation(requests[0])).body.state).toBe('confirmed');
  });
});

describe("the server's clock", () => {
  test('a cancellation just before the start frees the space', async () => {
    const reservation = await createReservation();
    server.setTime(Date.parse(PERIOD.from) - 1);
    await deleteReservation(reservation).expect(200);
    expect(countHeldSpaces()).toBe(0);
  });

  test('a cancellation at the start is refused', async () => {
    const reservation = await createReservation();
    server.setTime(PERIOD.from);
    expect((await deleteReservation(reservation)).body.error.code).toBe(
      'reservation_started'
    );
    expect(countHeldSpaces()).toBe(1);
  });

  test('a cancellation repeated after the start succeeds', async () => {
    const reservation = await createReservation();
    await deleteReservation(reservation);
    server.setTime(PERIOD.to);
    expect((await deleteReservation(reservation)).body.state).toBe('cancelled');
  });

  test.each([
    [-1, 'confirmed'],
    [0, 'completed'],
  ])('%i ms from the end, the state is %s', async (offsetMs, expectedState) => {
    const reservation = await createReservation();
    server.setTime(Date.parse(PERIOD.to) + offsetMs);
    expect((await getReservation(reservation)).state).toBe(expectedState);
  });
});

describe('mail', () => {
  test.each([
    ['fr', /^Réservation confirmée/, /11 juin 2090 à 10:00[^]*8,40\s€/],
    ['en', /^Reservation confirmed/, /11 June 2090 at 10:00[^]*€8\.40/],
  ])(
    'the %s confirmation gives the code, Paris time and price',
    async (language, subjectPattern, textPattern) => {
      const { accessCode } = await createReservation({ language });
      await server.runQueuedJobs();
      const [{ subject, text }] = server.inbox.messages;
      expect(subject).toMatch(subjectPattern);
      expect(text).toMatch(textPattern);
      expect(text).toContain(accessCode);
    }
  );

  test('a reservation cancelled before its mail is sent gets none', async () => {
    await deleteReservation(await createReservation());
    await server.runQueuedJobs();
    expect(server.inbox.messages).toEqual([]);
  });
});

describe('personal data', () => {
  test("a visitor's secret is not stored", async () => {
    const { secret } = await createReservation();
    const row = await db
      .selectFrom('reservations')
      .selectAll()
      .executeTakeFirstOrThrow();
    expect(Object.values(row).join()).not.toContain(secret);
  });

  test("the export holds only the user's reservations", async () => {
    const user = await server.createSubscriber();
    const { id } = await createReservation({}, user.api);
    await createReservation({ email: user.email });
    expect(
      await listUserReservationData(db, user.id, new Date(NOW))
    ).toMatchObject({ reservations: [{ id }] });
  });

  test("erasing a user frees only that user's spaces", async () => {
    const user = await server.createSubscriber();
    await createReservation({}, user.api);
    const { id } = await createReservation();
    await eraseUserReservationData(db, user.id, new Date(NOW));
    await server.runQueuedJobs();
    expect(await db.selectFrom('reservations').select('id').execute()).toEqual([
      { id },
    ]);
    expect(countHeldSpaces()).toBe(1);
  });

  test.each([
    [89, 1],
    [91, 0],
  ])(
    '%i days after its end, %i visitor reservation remains',
    async (days, expectedCount) => {
      await createReservation();
      server.setTime(Date.parse(PERIOD.to) + days * DAY_MS);
      await deleteExpiredReservationData(server.context);
      expect(
        await db.selectFrom('reservations').select('id').execute()
      ).toHaveLength(expectedCount);
    }
  );
});

test('a restarted simulator recovers its bookings', async () => {
  const { id, accessCode } = await createReservation();
  partner.bookings.clear();
  await restoreBookings(server.context, partner);
  expect(partner.bookings.get(id).result.accessCode).toBe(accessCode);
});

describe('import partner', () => {
  test('an invalid item is rejected by its index', async () => {
    partner.carParks.push({ ...PARTNER_CAR_PARK, id: 'P-2', lat: 'north' });
    const { exitCode, output } = await server.runOps('import', 'partner');
    expect(exitCode).toBe(2);
    expect(output).toMatch(/item 2.*lat/i);
  });

  test('a wrong key changes nothing and names the setting', async () => {
    config.PARTNER_KEY = 'wrong';
    expect(await server.runOps('import', 'partner')).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/401.*PARTNER_KEY/),
    });
  });

  test('the scheduled job updates the car parks', async () => {
    partner.carParks[0].capacity = 250;
    await enqueueJob(db, 'refresh_partner', {});
    await server.runQueuedJobs();
    expect(await listPartnerPlaces(server.api)).toMatchObject([
      { details: { capacity: 250 } },
    ]);
  });

  test('an empty list removes no car park', async () => {
    partner.carParks = [];
    await server.runOps('import', 'partner');
    expect(await listPartnerPlaces(server.api)).toHaveLength(1);
  });

  test('a reservation keeps its address after its car park is removed', async ({
    onTestFinished,
  }) => {
    onTestFinished(async () => {
      partner.carParks = [PARTNER_CAR_PARK];
      await server.runOps('import', 'partner', '--replace');
    });
    const reservation = await createReservation();
    partner.carParks = [{ ...PARTNER_CAR_PARK, id: 'P-2' }];
    await server.runOps('import', 'partner', '--replace');
    await server.api.get(`/places/${reservation.placeId}`).expect(404);
    expect((await getReservation(reservation)).place.address).toBe(
      PARTNER_CAR_PARK.address
    );
  });
});
