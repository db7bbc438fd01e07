// Invented car parks in the largest French and Belgian towns.

import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import type { PartnerCarPark } from '@voiela/server/src/services/reservations/partnerProtocol';
import { createRandom } from '../../random';

export const MIN_TOWN_POPULATION = 30_000;

const POPULATION_PER_CAR_PARK = 90_000;
const SITES = [
  { name: 'Hôtel de Ville', street: 'place de l’Hôtel de Ville' },
  { name: 'Gare', street: 'avenue de la Gare' },
  { name: 'Les Halles', street: 'rue des Halles' },
  { name: 'Théâtre', street: 'rue du Théâtre' },
  { name: 'Palais de Justice', street: 'rue du Palais' },
  { name: 'Université', street: 'boulevard de l’Université' },
];

export interface SimulatedCarPark extends PartnerCarPark {
  maxSavingPercent: number;
  /** The number of bookings that may overlap. */
  reservableSpaces: number;
  publicHourlyRateCents: number;
}

/** Seeded by the town's code, so that a restart yields the same car parks. */
export function buildCarParks(town: TownSummary): SimulatedCarPark[] {
  const random = createRandom(parseInt(town.code, 36));
  const siteCount = Math.ceil(town.population / POPULATION_PER_CAR_PARK);
  const locality = `${town.postcode} ${town.name}`.trim();
  return SITES.slice(0, siteCount).map((site, index) => {
    const spreadDegrees = 0.003 * (index + 1);
    return {
      id: `${town.country}-${town.code}-${index + 1}`,
      name: `${town.name} ${site.name}`,
      address: `${random.nextInteger(1, 60)} ${site.street}, ${locality}`,
      lat: town.lat + random.nextFloat(-spreadDegrees, spreadDegrees),
      lng: town.lng + random.nextFloat(-spreadDegrees, spreadDegrees),
      brand: 'Parcs Démo',
      capacity: random.nextInteger(8, 60) * 10,
      maxHeightCm: random.pickItem([180, 190, 200, 210]),
      maxSavingPercent: random.nextInteger(4, 12) * 5,
      reservableSpaces: random.nextInteger(12, 30),
      publicHourlyRateCents: random.nextInteger(16, 42) * 10,
    };
  });
}
