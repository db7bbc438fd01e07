import polyline from '@mapbox/polyline';
import type { Coordinates } from '@voiela/shared';
import simplify from 'simplify-js';

/** About 50 m. */
const TOLERANCE_DEGREES = 0.0005;

export function decodeRoute(encoded: string): Coordinates[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

/** Reduces a route to a few kilobytes, to be stored or sent. */
export function simplifyRoute(encoded: string): string {
  const points = polyline.decode(encoded).map(([y, x]) => ({ x, y }));
  return polyline.encode(
    simplify(points, TOLERANCE_DEGREES).map(({ x, y }) => [y, x])
  );
}
