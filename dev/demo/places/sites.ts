// Positions and addresses for generated places, around real towns.

import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { EARTH_RADIUS_M, toRadians, type Coordinates } from '@voiela/shared';
import type { Random } from '../../random';
import { isOnLand } from './isOnLand';

export const MIN_TOWN_POPULATION = 10_000;

const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;
const MAX_POSITION_ATTEMPTS = 100;

const STREETS = [
  ['avenue de la', 'Gare'],
  ['rue des', 'Tilleuls'],
  ['boulevard de la', 'Liberté'],
  ['rue des', 'Tanneurs'],
  ['avenue du', 'Stade'],
  ['cours', 'Pasteur'],
  ['rue du', 'Marché'],
  ['boulevard des', 'Remparts'],
  ['allée des', 'Platanes'],
  ['rue', 'Victor-Hugo'],
  ['place du', 'Théâtre'],
  ['avenue', 'Marie-Curie'],
  ['rue des', 'Halles'],
  ['rue', 'Ampère'],
  ['avenue du', 'Belvédère'],
  ['rue de la', 'Manufacture'],
] as const;

export type Town = Omit<TownSummary, 'code' | 'postcode'>;

export interface Site extends Coordinates {
  /** Unique within one call of generateSites. */
  number: number;
  district: string;
  street: string;
  town: Town;
}

/** Each attempt looks further, as a port's centre can lie off the coarse coast. */
function pickLandPosition(town: Town, random: Random): Coordinates {
  for (let attempt = 0; attempt < MAX_POSITION_ATTEMPTS; attempt++) {
    const radiusM = 6 * Math.sqrt(town.population) + 100 * attempt;
    const offsetDegrees =
      (random.nextFloat(0.1, 1) * radiusM) / METRES_PER_DEGREE;
    const angle = random.nextFloat(0, 2 * Math.PI);
    const position = {
      lat: town.lat + offsetDegrees * Math.sin(angle),
      lng:
        town.lng +
        (offsetDegrees * Math.cos(angle)) / Math.cos(toRadians(town.lat)),
    };
    if (isOnLand(position)) return position;
  }
  return { lat: town.lat, lng: town.lng };
}

export function* generateSites(
  towns: Town[],
  random: Random,
  getSiteCount: (town: Town) => number
): Generator<Site> {
  let number = 0;
  for (const town of towns) {
    for (let remaining = getSiteCount(town); remaining > 0; remaining--) {
      const [streetType, district] = random.pickItem(STREETS);
      yield {
        number: ++number,
        ...pickLandPosition(town, random),
        district,
        street: `${random.nextInteger(1, 180)} ${streetType} ${district}`,
        town,
      };
    }
  }
}
