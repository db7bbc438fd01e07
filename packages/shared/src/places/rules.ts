import { DAY_MS, HOUR_MS } from '../core';
import type {
  EvAvailability,
  EvDetails,
  EvPlace,
  FuelDetails,
  FuelPrice,
} from './types';
import type { Connector, FuelGrade } from './vocabulary';

export const FUEL_PRICE_MAX_AGE_MS = 7 * DAY_MS;
export const EV_STATUS_MAX_AGE_MS = HOUR_MS;

export function isFuelPriceOutdated(price: FuelPrice, now: Date): boolean {
  return now.getTime() - Date.parse(price.updatedAt) > FUEL_PRICE_MAX_AGE_MS;
}

export function findFuelPrice(
  details: FuelDetails,
  grade: FuelGrade
): FuelPrice | undefined {
  return details.fuelPrices.find(price => price.grade === grade);
}

/** Returns null once a loaded availability is an hour old. */
export function getFreshAvailability(
  { availability }: EvPlace,
  now: Date
): EvAvailability | null {
  return availability &&
    now.getTime() - Date.parse(availability.updatedAt) < EV_STATUS_MAX_AGE_MS
    ? availability
    : null;
}

/** Returns the highest power on `connector`, or on any connector without it. */
export function getMaxPowerKw(
  details: EvDetails,
  connector?: Connector
): number | null {
  if (!connector) return details.maxPowerKw;
  const group = details.connectorGroups.find(
    candidate => candidate.connector === connector
  );
  return group?.maxPowerKw ?? null;
}
