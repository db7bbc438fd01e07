import { randomUUID } from 'node:crypto';
import type { PlaceKind, PlaceOfKind } from '@voiela/shared';

const COMMON_DETAILS = { brand: null, openingHours: null, maxHeightCm: null };

const DEFAULT_DETAILS: { [Kind in PlaceKind]: PlaceOfKind<Kind>['details'] } = {
  fuel: {
    ...COMMON_DETAILS,
    fuelPrices: [],
    outOfStockGrades: [],
    services: [],
    isOnMotorway: false,
  },
  ev: {
    ...COMMON_DETAILS,
    evPoints: 2,
    connectors: [],
    connectorGroups: [],
    maxPowerKw: null,
    evPrice: null,
    evTariff: null,
    isFree: false,
  },
  car_wash: { ...COMMON_DETAILS, washTypes: [] },
  car_park: {
    ...COMMON_DETAILS,
    capacity: 400,
    isFree: false,
    tariffSteps: [
      { maxHours: 1, priceCents: 240 },
      { maxHours: 24, priceCents: 2400 },
    ],
    intercomPhone: '+33465710000',
    hasEntryButton: true,
  },
  partner_parking: { ...COMMON_DETAILS, capacity: 120, maxSavingPercent: 40 },
};

export type PlaceOverrides<Kind extends PlaceKind> = Partial<
  Omit<PlaceOfKind<Kind>, 'details'>
> & {
  details?: Partial<PlaceOfKind<Kind>['details']>;
};

/** Builds a place in the centre of Lyon. A car park accepts the tag by default. */
export function buildPlace<Kind extends PlaceKind>(
  kind: Kind,
  overrides?: PlaceOverrides<Kind>
): PlaceOfKind<Kind> {
  return {
    id: randomUUID(),
    kind,
    name: 'Cordeliers',
    address: '1 quai Jules Courmont, 69002 Lyon',
    lat: 45.764,
    lng: 4.8357,
    tagCompatible: kind === 'car_park',
    ...(kind === 'ev' && { availability: null }),
    ...overrides,
    details: { ...DEFAULT_DETAILS[kind], ...overrides?.details },
  } as unknown as PlaceOfKind<Kind>;
}
