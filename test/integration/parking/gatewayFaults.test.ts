// The server against gateways other than the simulator.

import express from 'express';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../../dev/stack/listenOnLoopback';
import { startParkingHarness } from './parkingHarness';

const NO_RESPONSE = {
  state: 'failed',
  failedStep: 'entry',
  failureReason: 'no_response',
};

let sendResponse;
const gateway = await listenOnLoopback(
  express().use('/v1', (request, response) => sendResponse(response, request))
);
afterAll(() => gateway.stop());
const { server, createDriver } = await startParkingHarness({
  BARRIER_URL: `${gateway.url}/v1/`,
});
let driver;

beforeEach(async () => {
  driver = await createDriver();
});

function overrideSetting(name, value) {
  const { config } = server.context;
  const originalValue = config[name];
  config[name] = value;
  onTestFinished(() => void (config[name] = originalValue));
}

test.each(['2026-06-10T09:15:00+02:00', '2026-06-10T07:15:00.000000Z'])(
  'reads the time %s',
  async openedAt => {
    sendResponse = response => response.json({ openedAt, lane: 2 });
    const session = await driver.pressEnter();
    expect(session.startedAt).toBe('2026-06-10T07:15:00.000Z');
  }
);

test('sends the command again after a transient error', async () => {
  const statuses = [502, 200];
  sendResponse = response =>
    response
      .status(statuses.shift())
      .json({ openedAt: '2026-06-10T08:00:00Z' });
  expect((await driver.pressEnter()).state).toBe('active');
});

test.each([
  ['a server error', 500, {}],
  ['a rejected key', 401, {}],
  ['an HTML page', 200, '<html></html>'],
  ['an empty body', 200, ''],
  ['a numeric time', 200, { openedAt: 1_781_078_400 }],
  ['a time without a zone', 200, { openedAt: '2026-06-10T08:00:00' }],
  ['an impossible date', 200, { openedAt: '2026-13-45T08:00:00Z' }],
  ['a zero time', 200, { openedAt: '1970-01-01T00:00:00Z' }],
  ['a time in the future', 200, { openedAt: '2099-01-01T00:00:00Z' }],
])('%s fails the entry as no_response', async (_name, status, body) => {
  sendResponse = response => response.status(status).send(body);
  expect(await driver.pressEnter()).toMatchObject(NO_RESPONSE);
});

test.each([
  ['no response', () => {}],
  ['a response that never ends', response => response.write('{')],
])('%s fails the entry at the timeout', async (_name, handler) => {
  overrideSetting('BARRIER_TIMEOUT_MS', 200);
  sendResponse = handler;
  expect(await driver.pressEnter()).toMatchObject(NO_RESPONSE);
});

test('a gateway that resets every connection fails the entry', async () => {
  sendResponse = response => response.destroy();
  expect(await driver.pressEnter()).toMatchObject(NO_RESPONSE);
});

test('an entry without BARRIER_URL is not_configured', async () => {
  overrideSetting('BARRIER_URL', undefined);
  const response = await driver.postEntry().expect(503);
  expect(response.body.error.code).toBe('not_configured');
});

test('a tag declared lost during the lookup before an entry is refused', async () => {
  sendResponse = response => response.status(500).end();
  await driver.pressEnter();
  sendResponse = async response => {
    await driver.api.post(`/tags/${driver.tag.id}/lost`);
    response.status(404).end();
  };
  const { body } = await driver.postEntry().expect(409);
  expect(body.error.code).toBe('tag_not_active');
});
