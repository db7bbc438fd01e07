import type { FuelGrade } from '../places';
import type { VehicleFuel, VehicleProfile } from './vehicles';

/** Assumed when a trip is planned without a vehicle. */
export const ESTIMATE_VEHICLE: VehicleProfile = {
  vehicleClass: 1,
  fuel: 'petrol',
  consumptionPer100: 6.5,
};

/** In order of preference. */
export const GRADES_BY_FUEL: Record<VehicleFuel, FuelGrade[]> = {
  petrol: ['e10', 'sp95'],
  hybrid: ['e10', 'sp95'],
  diesel: ['diesel'],
  lpg: ['lpg'],
  electric: [],
};

export const DEFAULT_PRICE_MILLI_EURO_BY_FUEL: Record<VehicleFuel, number> = {
  petrol: 1750,
  hybrid: 1750,
  diesel: 1700,
  lpg: 1000,
  electric: 450,
};

/** Rounds once, half up, to a whole cent. */
export function computeEnergyCostCents(
  distanceKm: number,
  consumptionPer100: number,
  unitPriceMilliEuro: number
): number {
  const cents = (distanceKm * consumptionPer100 * unitPriceMilliEuro) / 1000;
  // Removes the binary error that would round an exact half cent down.
  return Math.round(Number(cents.toPrecision(14)));
}
