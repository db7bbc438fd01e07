import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addMonths,
  fromParisWallClock,
  getParisMonthRange,
  isValidDate,
  toParisDate,
  toParisMonth,
  toParisWallClock,
} from '..';

const instantArbitrary = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});

describe('Paris time', () => {
  test('toParisDate agrees with Intl', () => {
    const format = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Paris' });
    fc.assert(
      fc.property(instantArbitrary, instant => {
        expect(toParisDate(instant)).toBe(format.format(instant));
      })
    );
  });

  test('an instant lies inside the range of its month', () => {
    fc.assert(
      fc.property(instantArbitrary, instant => {
        const { start, end } = getParisMonthRange(toParisMonth(instant));
        expect(start <= instant && instant < end).toBe(true);
      })
    );
  });

  test('consecutive month ranges have no gap', () => {
    fc.assert(
      fc.property(instantArbitrary, instant => {
        const month = toParisMonth(instant);
        expect(getParisMonthRange(month).end).toEqual(
          getParisMonthRange(addMonths(month, 1)).start
        );
      })
    );
  });

  test('a wall-clock time survives a round trip', () => {
    fc.assert(
      fc.property(instantArbitrary, instant => {
        const wallClock = toParisWallClock(instant);
        expect(toParisWallClock(fromParisWallClock(+wallClock))).toEqual(
          wallClock
        );
      })
    );
  });

  test.each([
    ['ambiguous', '2026-10-25T02:30:00Z', '2026-10-25T00:30:00.000Z'],
    ['post-change', '2026-10-25T03:30:00Z', '2026-10-25T02:30:00.000Z'],
    ['skipped', '2026-03-29T02:30:00Z', '2026-03-29T01:30:00.000Z'],
  ])('resolves a %s wall-clock time', (_name, wallClock, expected) => {
    expect(fromParisWallClock(Date.parse(wallClock)).toISOString()).toBe(
      expected
    );
  });
});

test.each([
  ['2028-02-29', true],
  ['2026-02-29', false],
  ['2026-04-31', false],
  ['0000-01-01', false],
  ['2026-1-1', false],
])('isValidDate(%s) is %s', (date, expected) => {
  expect(isValidDate(date)).toBe(expected);
});
