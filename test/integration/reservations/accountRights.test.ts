import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { expect, test } from 'vitest';
import { startReservationHarness } from './reservationHarness';

const { server, createReservation, countHeldSpaces } =
  await startReservationHarness();

test('the data export lists a reservation', async () => {
  const { api } = await server.createSubscriber();
  const { id } = await createReservation({}, api);
  expect((await api.get('/me/export')).body.reservations).toMatchObject([
    { id },
  ]);
});

test("a deletion frees an upcoming reservation's space", async () => {
  const { api } = await server.createSubscriber();
  await createReservation({}, api);
  await api
    .post('/me/deletion')
    .send({ currentPassword: PASSWORD })
    .expect(204);
  await server.runQueuedJobs();
  expect(countHeldSpaces()).toBe(0);
});
