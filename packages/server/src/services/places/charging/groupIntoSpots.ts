import { computeDistanceM, EARTH_RADIUS_M, toRadians } from '@voiela/shared';
import { InputError } from '../../imports/errors';
import type { ChargePoint } from './chargePoint';

// Some networks give each charger of a row of bays its own position.
const SPOT_RADIUS_M = 15;
// Wider than SPOT_RADIUS_M at any inhabited latitude, and cheap to test first.
const MAX_LNG_DIFFERENCE = 0.001;
const MAX_POINTS_PER_SPOT = 20_000;

/** The points of one network within SPOT_RADIUS_M of the southernmost one. */
export interface Spot {
  anchor: ChargePoint;
  points: ChargePoint[];
}

function isPastSpot(point: ChargePoint, { anchor }: Spot): boolean {
  return (
    point.source !== anchor.source ||
    point.networkKey !== anchor.networkKey ||
    toRadians(point.lat - anchor.lat) * EARTH_RADIUS_M > SPOT_RADIUS_M
  );
}

function isInSpot(point: ChargePoint, { anchor }: Spot): boolean {
  return (
    Math.abs(point.lng - anchor.lng) < MAX_LNG_DIFFERENCE &&
    computeDistanceM(point, anchor) <= SPOT_RADIUS_M
  );
}

/**
 * Sweeps `points`, which must be sorted by source, network and latitude. Only
 * the spots that the sweep line still crosses are in memory.
 */
export async function* groupIntoSpots(
  points: AsyncIterable<ChargePoint>
): AsyncGenerator<Spot> {
  const openSpots: Spot[] = [];
  for await (const point of points) {
    while (openSpots[0] && isPastSpot(point, openSpots[0])) {
      yield openSpots[0];
      openSpots.shift();
    }
    const spot = openSpots.find(candidate => isInSpot(point, candidate));
    if (!spot) {
      openSpots.push({ anchor: point, points: [point] });
    } else if (spot.points.push(point) > MAX_POINTS_PER_SPOT) {
      throw new InputError(
        `Over ${MAX_POINTS_PER_SPOT} charge points have the position ${point.lat}, ${point.lng}.`
      );
    }
  }
  yield* openSpots;
}
