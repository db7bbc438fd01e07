import { isPressStale } from '@voiela/shared';
import { computePressAgeSeconds } from '../pressAge';

const PRESS = {
  wallClockMs: 1_800_000_000_000,
  clockOffsetMs: 700,
  monotonicMs: 5000,
  launchId: 'first',
};

function measureAge({
  elapsedSeconds,
  clockChangeSeconds = 0,
  isRestarted = false,
  isSynchronized = false,
}) {
  const clockChangeMs = clockChangeSeconds * 1000;
  return computePressAgeSeconds(PRESS, {
    wallClockMs: PRESS.wallClockMs + elapsedSeconds * 1000 + clockChangeMs,
    clockOffsetMs: PRESS.clockOffsetMs - (isSynchronized ? clockChangeMs : 0),
    monotonicMs: isRestarted ? 9e9 : PRESS.monotonicMs + elapsedSeconds * 1000,
    launchId: isRestarted ? 'second' : 'first',
  });
}

test('a restart does not change the age', () => {
  expect(measureAge({ elapsedSeconds: 40, isRestarted: true })).toBe(40);
});

test('the monotonic clock corrects a clock that was set back', () => {
  expect(measureAge({ elapsedSeconds: 600, clockChangeSeconds: -590 })).toBe(
    600
  );
});

test("the server's clock corrects a clock that was set back before a restart", () => {
  const ageSeconds = measureAge({
    elapsedSeconds: 600,
    clockChangeSeconds: -590,
    isRestarted: true,
    isSynchronized: true,
  });
  expect(ageSeconds).toBe(600);
});

test('a press in the future is stale', () => {
  const ageSeconds = measureAge({
    elapsedSeconds: 10,
    clockChangeSeconds: -3600,
    isRestarted: true,
  });
  expect(isPressStale(ageSeconds)).toBe(true);
});
