import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startBarrierSimulator } from '../../dev/simulators/barrier/startBarrierSimulator';
import { CAR_PARK, getPositionAt, insertCarPark } from '../fixtures/carPark';
import { startContractTargets } from './contractTargets';

const gateway = await startBarrierSimulator();
afterAll(() => gateway.stop());
const { real, standIn, targets } = await startContractTargets(gateway.settings);
await insertCarPark(real.context.db);
standIn.places.addPlace('car_park', CAR_PARK);

function postEntry({ api, tags }, overrides = {}) {
  return api.post('/parking/sessions').send({
    id: randomUUID(),
    tagId: tags[0].id,
    carParkId: CAR_PARK.id,
    ...getPositionAt(100),
    ...overrides,
  });
}

function postExit({ api }, sessionId, pressedSecondsAgo = 0) {
  return api
    .post(`/parking/sessions/${sessionId}/exit`)
    .send({ id: randomUUID(), pressedSecondsAgo });
}

describe.each(targets)('parking on the $name server', async target => {
  const otherUser = await target.signInSubscriber();
  let user;
  let session;

  beforeEach(async () => {
    user = await target.signInSubscriber();
    session = (await postEntry(user).expect(200)).body;
  });

  test('an entry answers the active session with its car park', () => {
    const { name, address, lat, lng, details } = CAR_PARK;
    const { tariffSteps, maxHeightCm, intercomPhone } = details;
    expect(session).toEqual({
      id: expect.any(String),
      tagId: user.tags[0].id,
      tagNumber: user.tags[0].number,
      plate: user.tags[0].plate,
      carParkId: CAR_PARK.id,
      carPark: {
        name,
        address,
        lat,
        lng,
        tariffSteps,
        maxHeightCm,
        intercomPhone,
      },
      state: 'active',
      failedStep: null,
      failureReason: null,
      startedAt: expect.stringMatching(/Z$/),
      endedAt: null,
      amountCents: null,
      revision: expect.any(Number),
    });
  });

  test('the list holds only the unsettled sessions', async () => {
    await postExit(user, session.id);
    const nextSession = (await postEntry(user)).body;
    expect((await user.api.get('/parking/sessions')).body).toEqual({
      items: [nextSession],
      serverTime: expect.stringMatching(/Z$/),
    });
  });

  test('an exit answers the priced session', async () => {
    const { body } = await postExit(user, session.id).expect(200);
    expect(body).toMatchObject({ state: 'closed', amountCents: 200 });
    expect(body.revision).toBeGreaterThan(session.revision);
  });

  test('a stale exit leaves the session active', async () => {
    expect((await postExit(user, session.id, 121)).body.state).toBe('active');
  });

  test('a repeated entry answers the same session', async () => {
    await postEntry(user, { id: session.id }).expect(200, session);
  });

  test('a second entry is tag_already_parked', async () => {
    const { body } = await postEntry(user).expect(409);
    expect(body.error.code).toBe('tag_already_parked');
  });

  test('a negative pressedSecondsAgo is invalid', async () => {
    const { body } = await postExit(user, session.id, -1).expect(400);
    expect(body.error.fields).toEqual({ pressedSecondsAgo: 'too_small' });
  });

  test('a visitor cannot enter', async () => {
    await postEntry({ ...user, api: target.api }).expect(401);
  });

  test('another user cannot read or end the session', async () => {
    await otherUser.api.get(`/parking/sessions/${session.id}`).expect(404);
    await postExit(otherUser, session.id).expect(404);
    const { body } = await otherUser.api.get('/parking/sessions');
    expect(body.items).toEqual([]);
  });

  test("another user cannot reuse the session's id", async () => {
    const { body } = await postEntry(otherUser, { id: session.id });
    expect(body.error.code).toBe('id_conflict');
  });

  test('another user cannot enter with the tag', async () => {
    await postEntry(otherUser, { tagId: session.tagId }).expect(404);
  });
});
