import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeQuoteExpiry, computeSaving, DAY_MS, QUOTE_TTL_MS } from '..';

const centsArbitrary = fc.nat(1_000_000);

test('the saving percent is the largest integer that does not overstate it', () => {
  fc.assert(
    fc.property(
      centsArbitrary,
      fc.integer({ min: 1, max: 1_000_000 }),
      (priceCents, savingCents) => {
        const publicPriceCents = priceCents + savingCents;
        const { percent } = computeSaving({ priceCents, publicPriceCents });
        expect(percent * publicPriceCents).toBeLessThanOrEqual(
          savingCents * 100
        );
        expect((percent + 1) * publicPriceCents).toBeGreaterThan(
          savingCents * 100
        );
      }
    )
  );
});

test('a price at or above the public rate has no saving', () => {
  fc.assert(
    fc.property(
      centsArbitrary,
      centsArbitrary,
      (publicPriceCents, extraCents) => {
        expect(
          computeSaving({
            priceCents: publicPriceCents + extraCents,
            publicPriceCents,
          })
        ).toBeNull();
      }
    )
  );
});

test.each([
  [1000, 1000],
  [DAY_MS, QUOTE_TTL_MS],
])(
  'a quote that starts in %i ms expires in %i ms',
  (leadTimeMs, expectedMs) => {
    const from = new Date(leadTimeMs).toISOString();
    expect(computeQuoteExpiry(from, new Date(0)).getTime()).toBe(expectedMs);
  }
);
