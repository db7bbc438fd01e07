import { computeEnergyCostCents } from './energy';
import type { TollSection, TripPlan, TripRoute, UnitPrice } from './types';

/** `partial`: the amount is a minimum. `unknown`: no section is priced. */
type TollStatus = 'none' | 'complete' | 'partial' | 'unknown';

/** The totals of a one-way trip, or of both legs of a return trip. */
export interface TripTotals {
  distanceKm: number;
  durationMin: number;
  tollCents: number;
  totalCents: number;
  tollStatus: TollStatus;
  isComplete: boolean;
}

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function isPriced(section: TollSection): boolean {
  return section.amountCents !== null;
}

function getTollStatus(sections: TollSection[]): TollStatus {
  if (sections.length === 0) return 'none';
  if (sections.every(isPriced)) return 'complete';
  return sections.some(isPriced) ? 'partial' : 'unknown';
}

/** Totals `route`. Given a TripPlan, it reprices it with `unitPrice`. */
export function priceTrip(route: TripRoute, unitPrice: UnitPrice): TripPlan {
  const pricedSections = route.tollSections.filter(isPriced);
  const tariffDates = pricedSections.map(section => section.validFrom).sort();
  const tollCents = sumBy(pricedSections, section => section.amountCents ?? 0);
  const energyCostCents = computeEnergyCostCents(
    route.distanceKm,
    route.vehicle.consumptionPer100,
    unitPrice.unitPriceMilliEuro
  );
  return {
    ...route,
    ...unitPrice,
    tollCents,
    tollsComplete: route.tollSections.every(isPriced),
    tariffDate: tariffDates[0] ?? null,
    energyCostCents,
    totalCents: tollCents + energyCostCents,
  };
}

export function sumTripLegs(legs: TripPlan[]): TripTotals {
  return {
    distanceKm: sumBy(legs, leg => leg.distanceKm),
    durationMin: sumBy(legs, leg => leg.durationMin),
    tollCents: sumBy(legs, leg => leg.tollCents),
    totalCents: sumBy(legs, leg => leg.totalCents),
    tollStatus: getTollStatus(legs.flatMap(leg => leg.tollSections)),
    isComplete: legs.every(leg => leg.tollsComplete),
  };
}
