// In every field, null means that the source does not publish the value.

import type { Coordinates, ListResponse } from '../core';
import type { OpeningHours } from './openingHours';
import type {
  Connector,
  FuelGrade,
  FuelService,
  PlaceKind,
  TariffStepHours,
  WashType,
} from './vocabulary';

interface CommonDetails {
  brand: string | null;
  openingHours: OpeningHours | null;
  maxHeightCm: number | null;
  /** True where only customers, residents or season-ticket holders may enter. */
  isAccessRestricted?: boolean;
}

export interface FuelPrice {
  grade: FuelGrade;
  priceMilliEuro: number;
  updatedAt: string;
}

export interface FuelDetails extends CommonDetails {
  /** In FUEL_GRADES order. A grade that is out of stock has no price. */
  fuelPrices: FuelPrice[];
  outOfStockGrades: FuelGrade[];
  services: FuelService[];
  isOnMotorway: boolean;
}

export interface ConnectorGroup {
  connector: Connector;
  /** The number of charge points that have this connector. */
  pointCount: number;
  maxPowerKw: number | null;
}

/** Amounts are thousandths of `currency`; null where nothing is charged. */
export interface EvTariff {
  /** ISO 4217 code. */
  currency: string;
  perKwhMilli: number | null;
  perChargingHourMilli: number | null;
  /** Charged while plugged in and not charging. */
  perIdleHourMilli: number | null;
  perSessionMilli: number | null;
  /** The session minutes before `perChargingHourMilli` applies, if any. */
  chargingFeeDelayMin?: number;
  /** The session minutes before `perIdleHourMilli` applies, if any. */
  idleFeeDelayMin?: number;
  includesVat: boolean;
  /** The price varies by connector or time; the amounts are the lowest. */
  isStartingPrice: boolean;
}

export interface EvDetails extends CommonDetails {
  evPoints: number;
  connectors: Connector[];
  connectorGroups: ConnectorGroup[];
  maxPowerKw: number | null;
  /** The price as text. Show `isFree` or `evTariff` instead where set. */
  evPrice: string | null;
  evTariff: EvTariff | null;
  isFree: boolean;
}

/** Counts only the charge points whose status is under an hour old. */
export interface EvAvailability {
  availablePoints: number;
  reportingPoints: number;
  /** The time of the oldest status counted. */
  updatedAt: string;
}

export interface CarWashDetails extends CommonDetails {
  washTypes: WashType[];
}

/** The price of a stay of up to `maxHours`. */
export interface TariffStep {
  maxHours: TariffStepHours;
  priceCents: number;
}

export interface CarParkDetails extends CommonDetails {
  capacity: number | null;
  isFree: boolean;
  /** The published steps, shortest first. */
  tariffSteps: TariffStep[];
  intercomPhone: string | null;
  /** The tag is accepted, the barrier is connected and 24 hours have a price. */
  hasEntryButton: boolean;
}

interface PartnerParkingDetails extends CommonDetails {
  capacity: number | null;
  /** The partner's best saving on the public rate. */
  maxSavingPercent: number | null;
}

interface BasePlace<Kind extends PlaceKind, Details> extends Coordinates {
  id: string;
  kind: Kind;
  name: string;
  /** Empty if the source has none. */
  address: string;
  tagCompatible: boolean;
  details: Details;
}

export type FuelPlace = BasePlace<'fuel', FuelDetails>;
export type CarWashPlace = BasePlace<'car_wash', CarWashDetails>;
export type CarParkPlace = BasePlace<'car_park', CarParkDetails>;
export type PartnerParkingPlace = BasePlace<
  'partner_parking',
  PartnerParkingDetails
>;
export interface EvPlace extends BasePlace<'ev', EvDetails> {
  availability: EvAvailability | null;
}

export type Place =
  FuelPlace | EvPlace | CarWashPlace | CarParkPlace | PartnerParkingPlace;

export type PlaceOfKind<Kind extends PlaceKind> = Extract<
  Place,
  { kind: Kind }
>;

export type NearbyPlace = Place & { distanceM: number };

export interface PlaceSearchResponse extends ListResponse<NearbyPlace> {
  /** More places match than `limit`. */
  truncated: boolean;
}
