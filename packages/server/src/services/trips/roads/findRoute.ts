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
  const [{ steps }] = route.legs;
  return steps.flatMap(step =>
    step.intersections.map(intersection => {
      // Valhalla does not flag a booth at the destination itself.
      const mayBeBooth = intersection.toll_collection || step === steps.at(-1);
      return {
        offsetM: offsetsM[intersection.geometry_index] ?? 0,
        booth: mayBeBooth ? findBoothAt(booths, intersection) : undefined,
        roadKind: getRoadKind(intersection),
        roadName: step.ref ?? step.name,
      };
    })
  );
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
