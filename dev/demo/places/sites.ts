// Positions and addresses for generated places, around real towns.

import {
  loadGeoNamesPlaces,
  type GeoNamesPlace,
} from '@voiela/server/src/services/geocoding/towns/geoNames';
import { EARTH_RADIUS_M, toRadians, type Coordinates } from '@voiela/shared';
import type { Random } from '../../random';

const MIN_TOWN_POPULATION = 10_000;
const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;
const NEIGHBOR_RANGE_DEGREES = 0.15;
const MIN_COASTAL_ASYMMETRY = 0.25;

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

export interface Town extends GeoNamesPlace {
  /** The directions in which there is land, in radians from east. */
  landSector: [start: number, end: number];
}

export interface Site extends Coordinates {
  /** Unique within one call of generateSites. */
  number: number;
  district: string;
  street: string;
  town: Town;
}

/** A coastal town has its neighbouring settlements on one side: the land side. */
function findLandSector(
  town: Coordinates,
  settlements: Coordinates[]
): Town['landSector'] {
  const angles = settlements
    .filter(
      other =>
        Math.abs(other.lat - town.lat) < NEIGHBOR_RANGE_DEGREES &&
        Math.abs(other.lng - town.lng) < NEIGHBOR_RANGE_DEGREES &&
        other !== town
    )
    .map(other => Math.atan2(other.lat - town.lat, other.lng - town.lng));
  const east = angles.reduce((sum, angle) => sum + Math.cos(angle), 0);
  const north = angles.reduce((sum, angle) => sum + Math.sin(angle), 0);
  const isCoastal =
    Math.hypot(east, north) > angles.length * MIN_COASTAL_ASYMMETRY;
  const halfWidth = isCoastal ? Math.PI / 4 : Math.PI;
  const inlandAngle = Math.atan2(north, east);
  return [inlandAngle - halfWidth, inlandAngle + halfWidth];
}

/** Returns the French and Belgian towns of at least 10,000 inhabitants. */
export async function loadTowns(): Promise<Town[]> {
  const settlements = await loadGeoNamesPlaces();
  return settlements
    .filter(
      town => town.population >= MIN_TOWN_POPULATION && !town.isNeighborhood
    )
    .map(town => ({ ...town, landSector: findLandSector(town, settlements) }));
}

export function* generateSites(
  towns: Town[],
  random: Random,
  getSiteCount: (town: Town) => number
): Generator<Site> {
  let number = 0;
  for (const town of towns) {
    const townRadiusM = 6 * Math.sqrt(town.population);
    for (let remaining = getSiteCount(town); remaining > 0; remaining--) {
      const angle = random.nextFloat(...town.landSector);
      const offsetDegrees =
        (random.nextFloat(0.1, 1) * townRadiusM) / METRES_PER_DEGREE;
      const [streetType, district] = random.pickItem(STREETS);
      yield {
        number: ++number,
        lat: town.lat + offsetDegrees * Math.sin(angle),
        lng:
          town.lng +
          (offsetDegrees * Math.cos(angle)) / Math.cos(toRadians(town.lat)),
        district,
        street: `${random.nextInteger(1, 180)} ${streetType} ${district}`,
        town,
      };
    }
  }
}
