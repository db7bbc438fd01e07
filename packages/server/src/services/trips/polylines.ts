import polyline from '@mapbox/polyline';
import { computeDistanceM, type Coordinates } from '@voiela/shared';

export function decodePolyline(encoded: string): Coordinates[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns each point's distance along the line from the first point. */
export function computeOffsetsM(points: Coordinates[]): number[] {
  let offsetM = 0;
  return points.map((point, index) => {
    offsetM += computeDistanceM(points[index - 1] ?? point, point);
    return offsetM;
  });
}
