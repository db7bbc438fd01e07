import type { ListResponse } from '../core';
import type { LabeledPosition } from '../geocoding';
import type { EvPlace, FuelGrade, FuelPlace } from '../places';
import type { VehicleProfile } from './vehicles';

export interface TollSection {
  /** "Entry → Exit", a barrier or a road. Empty if the map names none. */
  name: string;
  /** Null if the price is not known. */
  amountCents: number | null;
  /** The start date of the tariff used. */
  validFrom: string | null;
}

export interface UnitPrice {
  /** Per litre, or per kWh for an electric vehicle. */
  unitPriceMilliEuro: number;
  unitPriceSource: 'nearby' | 'default' | 'user';
}

/** A route before its costs are totalled. */
export interface TripRoute {
  origin: LabeledPosition;
  destination: LabeledPosition;
  vehicle: VehicleProfile;
  /** The request had no vehicle, so `vehicle` is ESTIMATE_VEHICLE. */
  isEstimate: boolean;
  avoidTolls: boolean;
  /** Rounded to 0.1 km. */
  distanceKm: number;
  durationMin: number;
  /** The main roads taken, such as "A 6, A 46". May be empty. */
  via: string;
  /** An encoded polyline with precision 5. */
  polyline: string;
  tollSections: TollSection[];
}

export interface TripPlan extends TripRoute, UnitPrice {
  /** The sum of the priced sections: a minimum unless `tollsComplete`. */
  tollCents: number;
  tollsComplete: boolean;
  /** The earliest `validFrom` among the priced sections. */
  tariffDate: string | null;
  energyCostCents: number;
  totalCents: number;
}

export type TripStop = (FuelPlace | EvPlace) & {
  /** The distance along the route from its start. */
  routeOffsetM: number;
  /** The straight-line distance from the route. */
  distanceM: number;
  /** Null for a charger. */
  priceMilliEuro: number | null;
  /** Per litre, against the motorway's mean price. Null unless positive. */
  savingMilliEuro: number | null;
};

export interface TripStopsResponse extends ListResponse<TripStop> {
  /** The grade that is priced. Null if `items` holds no fuel station. */
  grade: FuelGrade | null;
  /** The mean price of the motorway stations on the route, if it has any. */
  motorwayPriceMilliEuro: number | null;
}
