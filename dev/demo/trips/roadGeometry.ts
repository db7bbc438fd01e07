import { computeDistanceM, toRadians, type Coordinates } from '@voiela/shared';

/** The length of a degree of longitude in degrees of latitude, in mid-France. */
const LONGITUDE_SCALE = Math.cos(toRadians(47));

export function toPlanePoint({ lat, lng }: Coordinates): [number, number] {
  return [lng * LONGITUDE_SCALE, lat];
}

/**
 * Returns the `pointCount` inner points of an S-curve. `amplitude` is its greatest
 * deviation as a fraction of the straight distance.
 */
export function buildCurve(
  from: Coordinates,
  to: Coordinates,
  amplitude: number,
  pointCount: number
): Coordinates[] {
  const latSpan = to.lat - from.lat;
  const lngSpan = to.lng - from.lng;
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = (index + 1) / (pointCount + 1);
    const deviation = amplitude * Math.sin(2 * Math.PI * fraction);
    return {
      lat:
        from.lat + latSpan * fraction + lngSpan * LONGITUDE_SCALE * deviation,
      lng:
        from.lng + lngSpan * fraction - (latSpan / LONGITUDE_SCALE) * deviation,
    };
  });
}

/** `candidates` must not be empty. */
export function findNearest<Item extends Coordinates>(
  candidates: Item[],
  position: Coordinates
): Item {
  return candidates.reduce((nearest, candidate) =>
    computeDistanceM(candidate, position) < computeDistanceM(nearest, position)
      ? candidate
      : nearest
  );
}
