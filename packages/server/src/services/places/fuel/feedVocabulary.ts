// The names that the French price feed gives to grades and services.

import type { FuelGrade, FuelService } from '@voiela/shared';

export const FEED_GRADES: Record<FuelGrade, { id: string; name: string }> = {
  diesel: { id: '1', name: 'Gazole' },
  sp95: { id: '2', name: 'SP95' },
  e85: { id: '3', name: 'E85' },
  lpg: { id: '4', name: 'GPLc' },
  e10: { id: '5', name: 'E10' },
  sp98: { id: '6', name: 'SP98' },
};

export const FEED_SERVICE_LABELS: Record<FuelService, string> = {
  card_pump_24h: 'Automate CB 24/24',
  toilets: 'Toilettes publiques',
  food_shop: 'Boutique alimentaire',
  shop: 'Boutique non alimentaire',
  restaurant: 'Restauration sur place',
  takeaway: 'Restauration à emporter',
  bar: 'Bar',
  air_pump: 'Station de gonflage',
  automatic_wash: 'Lavage automatique',
  manual_wash: 'Lavage manuel',
  ev_charging: 'Bornes électriques',
  truck_lane: 'Piste poids lourds',
  premium_fuel: 'Carburant additivé',
  adblue: 'AdBlue',
  natural_gas: 'GNV',
  repairs: 'Services réparation / entretien',
  car_rental: 'Location de véhicule',
  cash_machine: 'DAB (Distributeur automatique de billets)',
  wifi: 'Wifi',
  showers: 'Douches',
  baby_area: 'Espace bébé',
  motorhome_area: 'Aire de camping-cars',
  laundry: 'Laverie',
  parcel_pickup: 'Relais colis',
  bottled_gas: 'Vente de gaz domestique (Butane, Propane)',
  heating_oil: 'Vente de fioul domestique',
  kerosene: 'Vente de pétrole lampant',
  fuel_additives: "Vente d'additifs carburants",
};

/** Labels of the older yearly archives. */
export const LEGACY_SERVICE_LABELS: Partial<Record<FuelService, string>> = {
  automatic_wash: 'Lavage multi-programmes',
  manual_wash: 'Lavage haute-pression',
  premium_fuel: 'Carburant qualité supérieure',
  repairs: 'Baie de service auto',
  bottled_gas: 'Vente de gaz domestique',
};
