import { computeOffsetsM, decodePolyline } from '../polylines';
import type { RoadKind, RouteNode } from '../tolls/types';
import {
  requestRoute,
  type OsrmIntersection,
  type OsrmRoute,
  type OsrmStep,
  type RouteRequest,
} from './requestRoute';
import type { RoadNetwork } from './roadNetwork';
import type { BoothNode } from './roadsDirectory';

/** Covers Valhalla's rounding of positions to six decimals. */
const POSITION_TOLERANCE_DEGREES = 2e-6;
const LORRY_MAX_SPEED_M_PER_S = 25;

export interface Route {
  distanceM: number;
  durationSeconds: number;
  via: string;
  polyline: string;
  nodes: RouteNode[];
}

// The match is exact, never nearest: booths that the route does not pass can lie
// metres away, and a start just past a booth is itself reported as one.
function findBoothAt(
  booths: BoothNode[],
  { location: [lng, lat] }: OsrmIntersection
): BoothNode | undefined {
  return booths.find(
    booth =>
      Math.abs(booth.lat - lat) <= POSITION_TOLERANCE_DEGREES &&
      Math.abs(booth.lng - lng) <= POSITION_TOLERANCE_DEGREES
  );
}

function getRoadKind({ classes = [] }: OsrmIntersection): RoadKind {
  if (classes.includes('toll')) return 'toll';
  return classes.includes('motorway') ? 'motorway' : 'ordinary';
}

function listRouteNodes(route: OsrmRoute, booths: BoothNode[]): RouteNode[] {
  const offsetsM = computeOffsetsM(decodePolyline(route.geometry));
  const intersections = route.legs[0].steps.flatMap(step =>
    step.intersections.map(intersection => ({
      intersection,
      roadKind: getRoadKind(intersection),
      roadName: step.ref ?? step.name,
    }))
  );

  // A booth at either end is passed only if the route is on its toll side.
  // Valhalla does not flag the one at the destination.
  function canPassBooth(index: number): boolean {
    if (index === 0) return intersections[0]?.roadKind === 'toll';
    if (index === intersections.length - 1) {
      return intersections[index - 1]?.roadKind === 'toll';
    }
    return intersections[index]?.intersection.toll_collection !== undefined;
  }

  return intersections.map(({ intersection, roadKind, roadName }, index) => ({
    offsetM: offsetsM[intersection.geometry_index] ?? 0,
    booth: canPassBooth(index) ? findBoothAt(booths, intersection) : undefined,
    roadKind,
    roadName,
  }));
}

/** Valhalla drives a lorry at the speed limit for cars where it knows no other. */
function computeLorryDurationSeconds(steps: OsrmStep[]): number {
  return steps.reduce(
    (sum, { duration, distance }) =>
      sum + Math.max(duration, distance / LORRY_MAX_SPEED_M_PER_S),
    0
  );
}

export async function findRoute(
  network: RoadNetwork,
  request: RouteRequest
): Promise<Route> {
  const route = await requestRoute(network, request);
  const [{ summary, steps }] = route.legs;
  return {
    distanceM: route.distance,
    durationSeconds: request.isLorry
      ? computeLorryDurationSeconds(steps)
      : route.duration,
    via: summary,
    polyline: route.geometry,
    nodes: listRouteNodes(route, network.booths),
  };
}
