// Sends one route request to Valhalla, and translates its errors.

import { ApiError, type Coordinates } from '@voiela/shared';
import type { RoadNetwork } from './roadNetwork';

const MAX_ROAD_DISTANCE_M = 10_000;
// Valhalla's search box grows without bound towards a pole, where no road lies.
const MAX_ROAD_LATITUDE = 80;
const ENDPOINTS = ['origin', 'destination'] as const;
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

function createNoRoadError(endpoints: string[]): ApiError {
  return new ApiError(
    'no_road_nearby',
    `No road lies within ${MAX_ROAD_DISTANCE_M} m of ${endpoints.join(' and ')}.`,
    Object.fromEntries(endpoints.map(endpoint => [endpoint, 'invalid']))
  );
}

/** Without `avoidTolls`, so that it distinguishes "no road" from "no free road". */
async function findUnreachableEndpoints(
  { actor }: RoadNetwork,
  request: RouteRequest
): Promise<string[]> {
  const endpoints: string[] = [];
  for (const endpoint of ENDPOINTS) {
    const [match] = (await actor.locate({
      locations: [toLocation(request[endpoint])],
      costing: 'auto',
    })) as { edges: unknown[] | null }[];
    if (!match?.edges?.length) endpoints.push(endpoint);
  }
  return endpoints;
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
  const endpoints = await findUnreachableEndpoints(network, request);
  return endpoints.length > 0
    ? createNoRoadError(endpoints)
    : new ApiError('no_route', 'No route joins origin and destination.');
}

export async function requestRoute(
  network: RoadNetwork,
  request: RouteRequest
): Promise<OsrmRoute> {
  const polarEndpoints = ENDPOINTS.filter(
    endpoint => Math.abs(request[endpoint].lat) > MAX_ROAD_LATITUDE
  );
  if (polarEndpoints.length > 0) throw createNoRoadError(polarEndpoints);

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
