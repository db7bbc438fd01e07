import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeStayPriceCents, DAY_MS, HOUR_MS } from '..';

const STEPS = [
  { maxHours: 1, priceCents: 200 },
  { maxHours: 2, priceCents: 360 },
  { maxHours: 4, priceCents: 680 },
  { maxHours: 24, priceCents: 2400 },
];

const priceArbitrary = fc.nat(10_000);
const stepsArbitrary = fc
  .subarray([1, 2, 3, 4])
  .chain(hours =>
    fc.tuple(
      ...[...hours, 24].map(maxHours =>
        priceArbitrary.map(priceCents => ({ maxHours, priceCents }))
      )
    )
  );
const durationArbitrary = fc.integer({ min: 1, max: 3 * DAY_MS });

test.each([
  ['no time', 0, 200],
  ['exactly one hour', HOUR_MS, 200],
  ['one hour and a millisecond', HOUR_MS + 1, 360],
  ['a duration whose own step is not published', 2.5 * HOUR_MS, 680],
  ['exactly 24 hours', DAY_MS, 2400],
  ['24 hours and a millisecond', DAY_MS + 1, 2600],
  ['two days and 90 minutes', 2 * DAY_MS + 1.5 * HOUR_MS, 5160],
])('prices %s', (_name, durationMs, expectedCents) => {
  expect(computeStayPriceCents(STEPS, durationMs)).toBe(expectedCents);
});

test('uses a longer step when it is cheaper', () => {
  const steps = [
    { maxHours: 4, priceCents: 900 },
    { maxHours: 24, priceCents: 500 },
  ];
  expect(computeStayPriceCents(steps, HOUR_MS)).toBe(500);
});

test('throws for a tariff without a 24-hour price', () => {
  expect(() => computeStayPriceCents(STEPS.slice(0, -1), 1)).toThrow(
    RangeError
  );
});

test('a longer stay never costs less', () => {
  fc.assert(
    fc.property(
      stepsArbitrary,
      durationArbitrary,
      durationArbitrary,
      (steps, durationMs, extraMs) =>
        computeStayPriceCents(steps, durationMs + extraMs) >=
        computeStayPriceCents(steps, durationMs)
    )
  );
});

test('24 more hours add the 24-hour price', () => {
  fc.assert(
    fc.property(
      stepsArbitrary,
      durationArbitrary,
      (steps, durationMs) =>
        computeStayPriceCents(steps, durationMs + DAY_MS) ===
        computeStayPriceCents(steps, durationMs) + steps.at(-1).priceCents
    )
  );
});
