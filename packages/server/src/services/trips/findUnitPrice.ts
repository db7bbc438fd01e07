import {
  DEFAULT_PRICE_MILLI_EURO_BY_FUEL,
  GRADES_BY_FUEL,
  type TripPlanRequest,
  type UnitPrice,
  type VehicleFuel,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import { getMeanFuelPrice } from '../places/getMeanFuelPrice';

/** Prefers the user's own price, then recent prices near the origin. */
export async function findUnitPrice(
  context: ServerContext,
  { origin, unitPriceMilliEuro }: TripPlanRequest,
  fuel: VehicleFuel
): Promise<UnitPrice> {
  if (typeof unitPriceMilliEuro === 'number') {
    return { unitPriceMilliEuro, unitPriceSource: 'user' };
  }
  for (const grade of GRADES_BY_FUEL[fuel]) {
    const mean = await getMeanFuelPrice(context, grade, origin);
    if (mean) {
      return {
        unitPriceMilliEuro: mean.priceMilliEuro,
        unitPriceSource: 'nearby',
      };
    }
  }
  return {
    unitPriceMilliEuro: DEFAULT_PRICE_MILLI_EURO_BY_FUEL[fuel],
    unitPriceSource: 'default',
  };
}
