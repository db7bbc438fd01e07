// Groups ranked points into pins that never overlap.

import { toRadians, type Coordinates } from '@voiela/shared';
import Supercluster from 'supercluster';
import type { MapBounds } from '../context/deviceViews';

interface RankedPoint extends Coordinates {
  rank: number;
}

export interface PinCluster<Point> {
  /** The member of lowest rank. The pin stands on it and shows its figure. */
  best: Point;
  members: Point[];
}

/** The size of the largest PillPin with a gap around it, in points. */
export const PIN_FOOTPRINT = { width: 100, height: 38 };
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 32;
const MAX_CLUSTER_ZOOM = 17;
const ZOOM_STEPS_PER_LEVEL = 4;

/** Rounded down to a step, so that panning does not regroup the pins. */
export function getZoom({ east, west }: MapBounds, mapWidth: number): number {
  const lngSpan = east > west ? east - west : east - west + 360;
  const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE * lngSpan));
  return Math.floor(zoom * ZOOM_STEPS_PER_LEVEL) / ZOOM_STEPS_PER_LEVEL;
}

/** Projects to Web Mercator, in screen points at `zoom`. */
export function projectPosition({ lat, lng }: Coordinates, zoom: number) {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  return {
    x: toRadians(lng) * pointsPerRadian,
    y: Math.asinh(Math.tan(toRadians(lat))) * pointsPerRadian,
  };
}

// Supercluster groups within a circle, while a pill is far wider than tall.
function mergeOverlappingPins<Point extends RankedPoint>(
  clusters: PinCluster<Point>[],
  zoom: number
): PinCluster<Point>[] {
  const pins: (PinCluster<Point> & { x: number; y: number })[] = [];
  const bestFirst = [...clusters].sort((a, b) => a.best.rank - b.best.rank);
  for (const cluster of bestFirst) {
    const { x, y } = projectPosition(cluster.best, zoom);
    const overlappedPin = pins.find(
      pin =>
        Math.abs(pin.x - x) < PIN_FOOTPRINT.width &&
        Math.abs(pin.y - y) < PIN_FOOTPRINT.height
    );
    if (overlappedPin) overlappedPin.members.push(...cluster.members);
    else pins.push({ ...cluster, x, y });
  }
  return pins;
}

/** Indexes `points` once, and returns the function that groups them at a zoom. */
export function createPinClusterer<Point extends RankedPoint>(points: Point[]) {
  const index = new Supercluster<{ point: Point }, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    points.map(point => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    }))
  );

  return function getClusters(zoom: number): PinCluster<Point>[] {
    const clusters = index
      .getClusters([-180, -90, 180, 90], zoom)
      .map(({ properties }) =>
        'cluster' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.point)
          : [properties.point]
      )
      .map(members => ({
        members,
        best: members.reduce((a, b) => (b.rank < a.rank ? b : a)),
      }));
    return mergeOverlappingPins(clusters, zoom);
  };
}
