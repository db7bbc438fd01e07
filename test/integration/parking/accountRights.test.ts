import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { MINUTE_MS } from '@voiela/shared';
import { expect, test } from 'vitest';
import { startParkingHarness } from './parkingHarness';

const { gateway, createDriver, advanceTime, runSettlingJob } =
  await startParkingHarness();

const postDeletion = ({ api }) =>
  api.post('/me/deletion').send({ currentPassword: PASSWORD });

test('an account cannot be deleted while its car is inside', async () => {
  const driver = await createDriver();
  await driver.pressEnter();
  const { body } = await postDeletion(driver).expect(409);
  expect(body.error.code).toBe('stay_in_progress');
});

test('an unanswered entry delays the deletion until the gateway has reported', async () => {
  const driver = await createDriver();
  gateway.switches.isRecordAvailable = false;
  driver.setBarrierMode('proxy_timeout');
  await driver.pressEnter();
  await postDeletion(driver).expect(409);

  gateway.switches.isRecordAvailable = true;
  advanceTime(2 * MINUTE_MS);
  await runSettlingJob();
  await postDeletion(driver).expect(204);
});

test("a deletion after the exit keeps the stay's charge", async () => {
  const driver = await createDriver();
  const { id } = await driver.pressEnter();
  advanceTime(30 * MINUTE_MS);
  await driver.pressExit(id);
  await postDeletion(driver).expect(204);
  expect(await driver.listCharges()).toEqual([{ id, amountCents: 200 }]);
});

test('a lost tag cannot enter', async () => {
  const driver = await createDriver();
  await driver.api.post(`/tags/${driver.tag.id}/lost`).expect(200);
  expect((await driver.postEntry()).body.error.code).toBe('tag_not_active');
});

test('a tag declared lost during a stay can still exit', async () => {
  const driver = await createDriver();
  const { id } = await driver.pressEnter();
  await driver.api.post(`/tags/${driver.tag.id}/lost`).expect(200);
  expect((await driver.pressExit(id)).state).toBe('closed');
});

test('the data export lists a running stay', async () => {
  const driver = await createDriver();
  const session = await driver.pressEnter();
  const { body } = await driver.api.get('/me/export');
  expect(body.parkingSessions).toEqual([session]);
});
