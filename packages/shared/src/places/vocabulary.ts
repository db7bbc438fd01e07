// The codes that describe places. The app translates them.

export const PLACE_KINDS = [
  'car_park',
  'partner_parking',
  'ev',
  'fuel',
  'car_wash',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const FUEL_GRADES = [
  'diesel',
  'sp95',
  'e10',
  'sp98',
  'e85',
  'lpg',
] as const;
export type FuelGrade = (typeof FUEL_GRADES)[number];

export const CONNECTORS = [
  'type2',
  'ccs',
  'chademo',
  'domestic',
  'other',
] as const;
export type Connector = (typeof CONNECTORS)[number];

export const WASH_TYPES = ['automatic', 'self_service'] as const;
export type WashType = (typeof WASH_TYPES)[number];

export const FUEL_SERVICES = [
  'card_pump_24h',
  'toilets',
  'food_shop',
  'shop',
  'restaurant',
  'takeaway',
  'bar',
  'air_pump',
  'automatic_wash',
  'manual_wash',
  'ev_charging',
  'truck_lane',
  'premium_fuel',
  'adblue',
  'natural_gas',
  'repairs',
  'car_rental',
  'cash_machine',
  'wifi',
  'showers',
  'baby_area',
  'motorhome_area',
  'laundry',
  'parcel_pickup',
  'bottled_gas',
  'heating_oil',
  'kerosene',
  'fuel_additives',
] as const;
export type FuelService = (typeof FUEL_SERVICES)[number];

export const TARIFF_STEP_HOURS = [1, 2, 3, 4, 24] as const;
export type TariffStepHours = (typeof TARIFF_STEP_HOURS)[number];
