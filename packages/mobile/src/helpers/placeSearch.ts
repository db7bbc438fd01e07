// The rules that turn the map's area and filters into a search.

import {
  MAX_PLACE_LIMIT,
  MAX_SEARCH_RADIUS_M,
  type Coordinates,
  type NearbyPlace,
  type PlaceFilters,
  type PlaceKind,
  type PlaceSearchQuery,
} from '@voiela/shared';
import type { PlaceFigure } from './placeFigure';

export interface SearchArea {
  center: Coordinates;
  radiusM: number;
  /** The searched destination's name. Absent for "Near me" and a map area. */
  label?: string;
  /** The area was read from the map, so the camera must stay where it is. */
  isMapView?: boolean;
}

export type SearchFilters = PlaceFilters & Pick<PlaceSearchQuery, 'sort'>;

export type PlaceResult = NearbyPlace & PlaceFigure;

const WIDER_RADII_M = [10_000, 25_000, MAX_SEARCH_RADIUS_M];
const FRAMED_PLACE_COUNT = 10;
const MIN_FRAME_RADIUS_M = 400;
/** Leaves room for the pins at the edge of the frame. */
const FRAME_MARGIN_FACTOR = 1.3;

export function buildPlaceSearchQuery(
  kind: PlaceKind,
  { center, radiusM }: SearchArea,
  filters: SearchFilters
): PlaceSearchQuery {
  const { lat, lng } = center;
  return {
    ...filters,
    kind,
    lat,
    lng,
    radius: radiusM,
    limit: MAX_PLACE_LIMIT,
  };
}

/** Returns undefined at the largest radius. */
export function getWiderRadiusM(radiusM: number): number | undefined {
  return WIDER_RADII_M.find(widerRadiusM => widerRadiusM > radiusM);
}

/** Returns the radius that shows the top of the list, or undefined if it is empty. */
export function getFrameRadiusM(places: NearbyPlace[]): number | undefined {
  if (places.length === 0) return undefined;
  const distances = places
    .slice(0, FRAMED_PLACE_COUNT)
    .map(place => place.distanceM);
  return Math.max(MIN_FRAME_RADIUS_M, ...distances) * FRAME_MARGIN_FACTOR;
}
