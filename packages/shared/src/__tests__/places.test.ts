import { expect, test } from 'vitest';
import {
  getFreshAvailability,
  getMaxPowerKw,
  isFuelPriceOutdated,
  type EvPlace,
} from '../places';

const updatedAt = '2026-07-01T10:00:00.000Z';

const CHARGING_PLACE: EvPlace = {
  id: '1',
  kind: 'ev',
  name: 'Gare',
  address: '',
  lat: 47,
  lng: 5,
  tagCompatible: false,
  availability: { availablePoints: 1, reportingPoints: 2, updatedAt },
  details: {
    brand: null,
    openingHours: null,
    maxHeightCm: null,
    evPoints: 2,
    connectors: ['type2', 'ccs'],
    connectorGroups: [
      { connector: 'type2', pointCount: 1, maxPowerKw: 22 },
      { connector: 'ccs', pointCount: 1, maxPowerKw: 150 },
    ],
    maxPowerKw: 150,
    evPrice: null,
    evTariff: null,
    isFree: false,
  },
};

test('a fuel price is outdated only after 7 days', () => {
  const price = { grade: 'diesel', priceMilliEuro: 1800, updatedAt } as const;

  expect(isFuelPriceOutdated(price, new Date('2026-07-08T10:00:00Z'))).toBe(
    false
  );
  expect(isFuelPriceOutdated(price, new Date('2026-07-08T10:00:01Z'))).toBe(
    true
  );
});

test('a loaded availability expires after one hour', () => {
  expect(
    getFreshAvailability(CHARGING_PLACE, new Date('2026-07-01T10:59:59Z'))
  ).not.toBeNull();
  expect(
    getFreshAvailability(CHARGING_PLACE, new Date('2026-07-01T11:00:00Z'))
  ).toBeNull();
});

test.each([
  [undefined, 150],
  ['type2', 22],
  ['chademo', null],
] as const)('the power on connector %s is %s', (connector, expectedKw) => {
  expect(getMaxPowerKw(CHARGING_PLACE.details, connector)).toBe(expectedKw);
});
