import { computeDistanceM, toRadians, type Coordinates } from '@voiela/shared';

const MAX_SEGMENT_LENGTH_M = 1_000;
const SECTION_LENGTH_M = 5_000;

interface Segment {
  start: Coordinates;
  end: Coordinates;
  /** The distance along the route to `start`. */
  offsetM: number;
  lengthM: number;
}

/** Consecutive segments, all within `radiusM` of `center`. */
export interface RouteSection {
  center: Coordinates;
  radiusM: number;
  segments: Segment[];
}

export interface RouteProjection {
  /** The straight distance to the nearest point of the route. */
  distanceM: number;
  /** The distance along the route to that point. */
  routeOffsetM: number;
}

/** Takes the shorter way, which may cross the antimeridian. */
function computeLngDelta(from: Coordinates, to: Coordinates): number {
  const delta = to.lng - from.lng;
  return delta - 360 * Math.round(delta / 360);
}

function interpolatePosition(
  start: Coordinates,
  end: Coordinates,
  fraction: number
): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + computeLngDelta(start, end) * fraction,
  };
}

/** Yields segments short enough to be treated as planar. */
function* generateSegments(points: Coordinates[]): Generator<Segment> {
  let offsetM = 0;
  for (const [index, from] of points.entries()) {
    const to = points[index + 1];
    if (!to) return;
    const partCount = Math.ceil(
      computeDistanceM(from, to) / MAX_SEGMENT_LENGTH_M
    );
    for (let part = 0; part < partCount; part++) {
      const start = interpolatePosition(from, to, part / partCount);
      const end = interpolatePosition(from, to, (part + 1) / partCount);
      const lengthM = computeDistanceM(start, end);
      yield { start, end, offsetM, lengthM };
      offsetM += lengthM;
    }
  }
}

export function splitRoute(points: Coordinates[]): RouteSection[] {
  const sections: RouteSection[] = [];
  for (const segment of generateSegments(points)) {
    const index = Math.floor(segment.offsetM / SECTION_LENGTH_M);
    sections[index] ??= { center: segment.start, radiusM: 0, segments: [] };
    const section = sections[index];
    section.segments.push(segment);
    section.radiusM = Math.max(
      section.radiusM,
      computeDistanceM(section.center, segment.end)
    );
  }
  return sections;
}

function projectOntoSegment(
  point: Coordinates,
  { start, end, offsetM, lengthM }: Segment
): RouteProjection {
  const lngScale = Math.cos(toRadians(start.lat));
  const segmentX = computeLngDelta(start, end) * lngScale;
  const segmentY = end.lat - start.lat;
  const dotProduct =
    computeLngDelta(start, point) * lngScale * segmentX +
    (point.lat - start.lat) * segmentY;
  const fraction = Math.min(
    1,
    Math.max(0, dotProduct / (segmentX ** 2 + segmentY ** 2))
  );
  return {
    distanceM: computeDistanceM(
      point,
      interpolatePosition(start, end, fraction)
    ),
    routeOffsetM: offsetM + lengthM * fraction,
  };
}

export function projectOntoSections(
  point: Coordinates,
  sections: RouteSection[]
): RouteProjection {
  let nearest = { distanceM: Infinity, routeOffsetM: 0 };
  for (const { segments } of sections) {
    for (const segment of segments) {
      const projection = projectOntoSegment(point, segment);
      if (projection.distanceM < nearest.distanceM) nearest = projection;
    }
  }
  return nearest;
}
