// The demo's free roads: main roads between neighbouring hub towns, and local
// roads between all neighbouring towns.

import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { computeDistanceM } from '@voiela/shared';
import Delaunator from 'delaunator';
import { buildCurve, toPlanePoint } from './roadGeometry';
import type { RoadGraph } from './RoadGraph';

/** About 16 km. */
const HUB_SPACING_DEGREES = 0.145;
/** Longer edges of the triangulation cross the sea or a border. */
const MAX_ROAD_LENGTH_M = 50_000;
const CURVE_AMPLITUDE = 0.06;
const CURVE_POINT_COUNT = 7;

/** `towns` is sorted largest first, so each hub is the largest of its area. */
function pickHubs(towns: TownSummary[]): TownSummary[] {
  const hubs: TownSummary[] = [];
  for (const town of towns) {
    const [x, y] = toPlanePoint(town);
    const isNearHub = hubs.some(
      hub =>
        Math.abs(hub.lat - y) < HUB_SPACING_DEGREES &&
        Math.abs(toPlanePoint(hub)[0] - x) < HUB_SPACING_DEGREES
    );
    if (!isNearHub) hubs.push(town);
  }
  return hubs;
}

/** The Gabriel graph: Delaunay edges that face no obtuse angle. */
function listNeighborPairs(towns: TownSummary[]): [TownSummary, TownSummary][] {
  const { triangles, halfedges } = new Delaunator(towns.flatMap(toPlanePoint));

  function getCorners(edgeIndex: number) {
    const firstIndex = edgeIndex - (edgeIndex % 3);
    const [from, to, opposite] = [0, 1, 2].map(
      step => towns[triangles[firstIndex + ((edgeIndex + step) % 3)] ?? -1]
    );
    return from && to && opposite ? { from, to, opposite } : null;
  }

  return [...halfedges].flatMap((twinIndex, edgeIndex) => {
    const corners = getCorners(edgeIndex);
    if (!corners || twinIndex > edgeIndex) return [];
    const { from, to } = corners;
    const lengthM = computeDistanceM(from, to);
    const facesObtuseAngle = [corners, getCorners(twinIndex)].some(
      side =>
        side &&
        Math.hypot(
          computeDistanceM(from, side.opposite),
          computeDistanceM(to, side.opposite)
        ) < lengthM
    );
    return facesObtuseAngle || lengthM > MAX_ROAD_LENGTH_M ? [] : [[from, to]];
  });
}

export function addFreeRoads(graph: RoadGraph, towns: TownSummary[]): void {
  for (const [from, to] of listNeighborPairs(pickHubs(towns))) {
    const curve = buildCurve(from, to, CURVE_AMPLITUDE, CURVE_POINT_COUNT);
    graph.addWay(
      [
        graph.getCenterNode(from),
        ...curve.map(point => graph.createNode(point)),
        graph.getCenterNode(to),
      ],
      { highway: 'primary', maxspeed: '68' }
    );
  }
  for (const pair of listNeighborPairs(towns)) {
    graph.addWay(
      pair.map(town => graph.getCenterNode(town)),
      { highway: 'secondary', maxspeed: '50' }
    );
  }
}
