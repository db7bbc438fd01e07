// Sends one route request to Valhalla, and translates its errors.

import { ApiError, type Coordinates, type FieldErrors } from '@voiela/shared';
import type { RoadNetwork } from './roadNetwork';

const MAX_ROAD_DISTANCE_M = 10_000;
const NO_EDGE_ERROR_CODE = 171;
// Over the distance limit; unconnected regions; unreachable location; no path.
const NO_ROUTE_ERROR_CODES = [154, 170, 441, 442];

export interface RouteRequest {
  origin: Coordinates;
  destination: Coordinates;
  isLorry: boolean;
  avoidTolls: boolean;
}

export interface OsrmIntersection {
  location: [lng: number, lat: number];
  geometry_index: number;
  /** Describes the road that leaves the intersection. */
  classes?: string[];
  toll_collection?: object;
}

export interface OsrmStep {
  distance: number;
  duration: number;
  name: string;
  ref?: string;
  intersections: OsrmIntersection[];
}

export interface OsrmRoute {
  distance: number;
  duration: number;
  geometry: string;
  legs: [{ summary: string; steps: OsrmStep[] }];
}

function toLocation({ lat, lng }: Coordinates) {
  return { lat, lon: lng, search_cutoff: MAX_ROAD_DISTANCE_M };
}

/** Without `avoidTolls`, so that it distinguishes "no road" from "no free road". */
async function findUnreachableEndpoints(
  { actor }: RoadNetwork,
  request: RouteRequest
): Promise<FieldErrors> {
  const fields: FieldErrors = {};
  for (const endpoint of ['origin', 'destination'] as const) {
    const [match] = (await actor.locate({
      locations: [toLocation(request[endpoint])],
      costing: 'auto',
    })) as { edges: unknown[] | null }[];
    if (!match?.edges?.length) fields[endpoint] = 'invalid';
  }
  return fields;
}

async function translateError(
  network: RoadNetwork,
  request: RouteRequest,
  error: unknown
): Promise<unknown> {
  const { code = 0 } = error as { code?: number };
  if (code !== NO_EDGE_ERROR_CODE && !NO_ROUTE_ERROR_CODES.includes(code)) {
    return error;
  }
  const fields = await findUnreachableEndpoints(network, request);
  const endpoints = Object.keys(fields).join(' and ');
  if (!endpoints) {
    return new ApiError('no_route', 'No route joins origin and destination.');
  }
  return new ApiError(
    'no_road_nearby',
    `No road lies within ${MAX_ROAD_DISTANCE_M} m of ${endpoints}.`,
    fields
  );
}

export async function requestRoute(
  network: RoadNetwork,
  request: RouteRequest
): Promise<OsrmRoute> {
  const { origin, destination, isLorry, avoidTolls } = request;
  const costing = isLorry ? 'truck' : 'auto';
  try {
    const response = await network.actor.route({
      locations: [origin, destination].map(position => ({
        ...toLocation(position),
        // exclude_tolls alone still starts and ends on a toll road.
        search_filter: { exclude_toll: avoidTolls },
      })),
      costing,
      costing_options: {
        [costing]: {
          exclude_tolls: avoidTolls,
          // The European limits, in metres. Valhalla's defaults are American.
          ...(isLorry && { height: 4, width: 2.55, length: 16.5 }),
        },
      },
      // Only this format reports booths, and only with directions enabled.
      format: 'osrm',
      directions_type: 'maneuvers',
      shape_format: 'polyline5',
    });
    return (response as { routes: [OsrmRoute] }).routes[0];
  } catch (error) {
    throw await translateError(network, request, error);
  }
}
