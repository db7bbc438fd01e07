// Lays the demo's motorways out as legs between the junctions of their towns.

import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { computeOffsetsM } from '@voiela/server/src/services/trips/polylines';
import {
  EARTH_RADIUS_M,
  normalizeSearchText,
  type Coordinates,
} from '@voiela/shared';
import { MOTORWAYS, type Motorway } from './motorways';
import { buildCurve, findNearest } from './roadGeometry';

/** Puts a town's junction 1.3 km north of its centre. */
const JUNCTION_OFFSET_DEGREES = 0.012;
const CURVE_AMPLITUDE = 0.05;
const CURVE_POINT_COUNT = 15;
const VALHALLA_EARTH_RADIUS_M = 6_378_160;

export interface MotorwayLeg {
  motorway: Motorway;
  from: TownSummary;
  to: TownSummary;
  /** The points between the two junctions. */
  curve: Coordinates[];
}

export function getJunctionPosition({ lat, lng }: TownSummary): Coordinates {
  return { lat: lat + JUNCTION_OFFSET_DEGREES, lng };
}

/** Among towns of one name, takes the nearest to the previous, else the largest. */
function resolveTowns(
  { ref, townNames }: Motorway,
  townsByName: Map<string, TownSummary[]>
): TownSummary[] {
  const towns: TownSummary[] = [];
  for (const name of townNames) {
    const candidates = townsByName.get(normalizeSearchText(name)) ?? [];
    const [largest] = candidates;
    if (!largest) throw new Error(`Town ${name} on the ${ref} is not loaded.`);
    towns.push(findNearest(candidates, towns.at(-1) ?? largest));
  }
  return towns;
}

function buildLegs(
  motorway: Motorway,
  towns: TownSummary[],
  amplitude: number
): MotorwayLeg[] {
  return towns.flatMap((from, index) => {
    const to = towns[index + 1];
    if (!to) return [];
    const curve = buildCurve(
      getJunctionPosition(from),
      getJunctionPosition(to),
      amplitude,
      CURVE_POINT_COUNT
    );
    return { motorway, from, to, curve };
  });
}

/** Measures from the first town's centre to the last's, as Valhalla does. */
function measureCourseKm(legs: MotorwayLeg[]): number {
  const points = legs.flatMap(({ from, to, curve }, index) => [
    ...(index === 0 ? [from, getJunctionPosition(from)] : []),
    ...curve,
    getJunctionPosition(to),
    ...(index === legs.length - 1 ? [to] : []),
  ]);
  const lengthM = computeOffsetsM(points).at(-1) ?? 0;
  return (lengthM * VALHALLA_EARTH_RADIUS_M) / EARTH_RADIUS_M / 1000;
}

/** Finds by bisection the amplitude at which a course has its fixed length. */
function findAmplitude(motorway: Motorway, towns: TownSummary[]): number {
  if (!motorway.lengthKm) return CURVE_AMPLITUDE;
  let [low, high] = [0, 0.5];
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    const lengthKm = measureCourseKm(buildLegs(motorway, towns, middle));
    if (lengthKm < motorway.lengthKm) low = middle;
    else high = middle;
  }
  return low;
}

/** `allTowns` is sorted largest first. */
export function listMotorwayLegs(allTowns: TownSummary[]): MotorwayLeg[] {
  const townsByName = new Map<string, TownSummary[]>();
  for (const town of allTowns) {
    const name = normalizeSearchText(town.name);
    townsByName.set(name, [...(townsByName.get(name) ?? []), town]);
  }
  return MOTORWAYS.flatMap(motorway => {
    const towns = resolveTowns(motorway, townsByName);
    return buildLegs(motorway, towns, findAmplitude(motorway, towns));
  });
}
