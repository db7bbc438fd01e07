// Conversions between positions, radii and the map's bounds.

import {
  computeDistanceM,
  EARTH_RADIUS_M,
  toRadians,
  type Coordinates,
} from '@voiela/shared';
import type { MapBounds } from '../context/deviceViews';

const METRES_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;

/** Mainland France, Corsica and Belgium. */
export const COUNTRY_BOUNDS: MapBounds = {
  north: 51.6,
  south: 41.3,
  east: 9.7,
  west: -5.2,
};

/** Returns the square that encloses the circle of `radiusM` around `center`. */
export function getBoundsAround(
  center: Coordinates,
  radiusM: number
): MapBounds {
  const latDelta = radiusM / METRES_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(toRadians(center.lat));
  return {
    north: center.lat + latDelta,
    south: center.lat - latDelta,
    east: center.lng + lngDelta,
    west: center.lng - lngDelta,
  };
}

/** Returns the smallest bounds that hold `points`, which must not be empty. */
export function getEnclosingBounds(points: Coordinates[]): MapBounds {
  return points.reduce(
    (bounds, { lat, lng }) => ({
      north: Math.max(bounds.north, lat),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      west: Math.min(bounds.west, lng),
    }),
    { north: -90, south: 90, east: -180, west: 180 }
  );
}

/** Adds `marginRatio` of the width and of the height to each side. */
export function expandBounds(
  bounds: MapBounds,
  marginRatio: number
): MapBounds {
  const latMargin = (bounds.north - bounds.south) * marginRatio;
  const lngMargin = (bounds.east - bounds.west) * marginRatio;
  return {
    north: Math.min(bounds.north + latMargin, MAX_LATITUDE),
    south: Math.max(bounds.south - latMargin, -MAX_LATITUDE),
    east: bounds.east + lngMargin,
    west: bounds.west - lngMargin,
  };
}

export function getBoundsCenter(bounds: MapBounds): Coordinates {
  return {
    lat: (bounds.north + bounds.south) / 2,
    lng: (bounds.east + bounds.west) / 2,
  };
}

/** Returns the distance from the centre of `bounds` to a southern corner. */
export function getBoundsRadiusM(bounds: MapBounds): number {
  const corner = { lat: bounds.south, lng: bounds.east };
  return computeDistanceM(getBoundsCenter(bounds), corner);
}

export function isInsideBounds(
  { lat, lng }: Coordinates,
  { north, south, east, west }: MapBounds
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
