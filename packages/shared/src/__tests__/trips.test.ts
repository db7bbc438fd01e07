import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  computeEnergyCostCents,
  ESTIMATE_VEHICLE,
  priceTrip,
  sumTripLegs,
  vehicleSchema,
} from '../index';

function buildPlan(amountsCents: (number | null)[]) {
  const route = {
    distanceKm: 200,
    durationMin: 120,
    vehicle: { ...ESTIMATE_VEHICLE, consumptionPer100: 6 },
    tollSections: amountsCents.map((amountCents, index) => ({
      name: '',
      amountCents,
      validFrom: `${2026 - index}-02-01`,
    })),
  };
  return priceTrip(route, {
    unitPriceMilliEuro: 1800,
    unitPriceSource: 'user',
  });
}

describe('computeEnergyCostCents', () => {
  test('200 km at 6 L/100 km and 1.80 euros cost 21.60 euros', () => {
    expect(computeEnergyCostCents(200, 6, 1800)).toBe(2160);
  });

  test('equals exact integer arithmetic, rounded half up once', () => {
    // Multiples of 5 and 50 make exact half cents frequent.
    fc.assert(
      fc.property(
        fc.nat(6000).map(count => count * 5),
        fc.integer({ min: 1, max: 3000 }),
        fc.nat(60).map(count => count * 50),
        (hectometres, decilitres, price) => {
          const product = BigInt(hectometres * decilitres) * BigInt(price);
          expect(
            computeEnergyCostCents(hectometres / 10, decilitres / 10, price)
          ).toBe(Number((product + 50_000n) / 100_000n));
        }
      ),
      { numRuns: 5000 }
    );
  });
});

describe('priceTrip', () => {
  test('totals only the priced sections, and marks the total incomplete', () => {
    expect(buildPlan([4090, null])).toMatchObject({
      tollCents: 4090,
      totalCents: 6250,
      tollsComplete: false,
    });
  });

  test('dates the tolls by the oldest tariff that gave a price', () => {
    expect(buildPlan([100, 200, null]).tariffDate).toBe('2025-02-01');
  });
});

test.each([
  [[], [], 'none'],
  [[0], [], 'complete'],
  [[500], [null], 'partial'],
  [[null], [null], 'unknown'],
])('legs with tolls %j and %j have status %s', (outbound, inbound, status) => {
  expect(
    sumTripLegs([buildPlan(outbound), buildPlan(inbound)]).tollStatus
  ).toBe(status);
});

describe('vehicleSchema', () => {
  test('reads a consumption with a decimal comma', () => {
    expect(
      vehicleSchema.validateSyncAt('consumptionPer100', {
        consumptionPer100: '6,5',
      })
    ).toBe(6.5);
  });

  test('treats a blank plate as absent', () => {
    expect(
      vehicleSchema.validateSyncAt('plate', { plate: ' ' })
    ).toBeUndefined();
  });
});
