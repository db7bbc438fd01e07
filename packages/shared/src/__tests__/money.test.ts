import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeVatCents, formatCents, LOCALE_BY_LANGUAGE } from '..';

const centsArbitrary = fc.integer({ min: -1e11, max: 1e11 });

test.each([
  [47350, 7892],
  [33380, 5563],
  [3, 1],
  [-3, -1],
])('the VAT in %i cents is %i cents', (totalCents, expected) => {
  expect(computeVatCents(totalCents)).toBe(expected);
});

test('VAT is within half a cent of one sixth of the total', () => {
  fc.assert(
    fc.property(centsArbitrary, cents => {
      expect(Math.abs(computeVatCents(cents) * 6 - cents)).toBeLessThanOrEqual(
        3
      );
    })
  );
});

test.each(['fr', 'en'] as const)(
  'formatCents agrees with Intl in %s',
  language => {
    const format = new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], {
      style: 'currency',
      currency: 'EUR',
    });
    fc.assert(
      fc.property(centsArbitrary, cents => {
        const expected = format
          .format(cents / 100)
          .replaceAll('\u202f', '\u00a0');
        expect(formatCents(cents, language)).toBe(expected);
      })
    );
  }
);
