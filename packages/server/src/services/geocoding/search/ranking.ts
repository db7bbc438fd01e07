// A score is in powers of ten of population: a cost of 1 is made up for by a
// town ten times as large.

import {
  computeDistanceM,
  type Coordinates,
  type GeocodeResult,
} from '@voiela/shared';

export const COSTS = {
  prefix: 1.6,
  typo: 3.5,
  extraArticle: 1.2,
  omittedArticle: 0.1,
  /** Paid once if the name has words that were not typed. */
  partialName: 1.2,
  omittedWord: 0.1,
  omittedFirstWord: 0.5,
  wordOutOfOrder: 1.5,
  /** A word of the postcode or area, not of the name. */
  contextWord: 1,
  alias: 2,
  /** Puts a town before the streets named after it. */
  street: 1,
  unknownHouseNumber: 1.5,
};

/** Allows two typos in a name, and not three. */
export const MAX_NAME_COST = 10;

const DISTANCE_WEIGHT = 1.3;
const DISTANCE_SCALE_M = 3000;

export interface ScoredResult extends Omit<GeocodeResult, 'label'> {
  score: number;
}

export function computeSizeScore(population: number): number {
  return Math.log10(population + 100);
}

export function computeDistanceCost(
  position: Coordinates,
  origin: Coordinates | null
): number {
  if (!origin) return 0;
  const distanceM = computeDistanceM(origin, position);
  return DISTANCE_WEIGHT * Math.log10(1 + distanceM / DISTANCE_SCALE_M);
}

/** Returns the first match with the lowest cost. */
export function findCheapest<Match extends { cost: number }>(
  matches: (Match | null)[]
): Match | null {
  return matches.reduce(
    (best, match) =>
      match && (!best || match.cost < best.cost) ? match : best,
    null
  );
}
