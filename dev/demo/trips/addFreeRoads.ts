// The demo's free roads: main roads between neighbouring hub towns, and a local
// road from every other town to its hub.

import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { computeDistanceM } from '@voiela/shared';
import Delaunator from 'delaunator';
import { buildCurve, findNearest, toPlanePoint } from './roadGeometry';
import type { RoadGraph } from './RoadGraph';

/** About 16 km. */
const HUB_SPACING_DEGREES = 0.145;
/** Longer edges of the triangulation cross the sea or a border. */
const MAX_ROAD_LENGTH_M = 50_000;
const CURVE_AMPLITUDE = 0.04;

/** `towns` is sorted largest first, so each hub is the largest of its area. */
function groupByHub(towns: TownSummary[]): Map<TownSummary, TownSummary> {
  const hubs: TownSummary[] = [];
  const hubByTown = new Map<TownSummary, TownSummary>();
  for (const town of towns) {
    const [x, y] = toPlanePoint(town);
    const nearbyHubs = hubs.filter(
      hub =>
        Math.abs(hub.lat - y) < HUB_SPACING_DEGREES &&
        Math.hypot(toPlanePoint(hub)[0] - x, hub.lat - y) < HUB_SPACING_DEGREES
    );
    if (nearbyHubs.length === 0) hubs.push(town);
    hubByTown.set(town, nearbyHubs.length ? findNearest(nearbyHubs, town) : town);
  }
  return hubByTown;
}

/** The Gabriel graph: Delaunay edges that face no obtuse angle. */
function listNeighborPairs(hubs: TownSummary[]): [TownSummary, TownSummary][] {
  const { triangles, halfedges } = new Delaunator(hubs.flatMap(toPlanePoint));

  function getCorners(edgeIndex: number) {
    const firstIndex = edgeIndex - (edgeIndex % 3);
    const [from, to, opposite] = [0, 1, 2].map(
      step => hubs[triangles[firstIndex + ((edgeIndex + step) % 3)] ?? -1]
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
  const hubByTown = groupByHub(towns);
  for (const [from, to] of listNeighborPairs([...new Set(hubByTown.values())])) {
    const curve = buildCurve(from, to, CURVE_AMPLITUDE, 5);
    graph.addWay(
      [
        graph.getCenterNode(from),
        ...curve.map(point => graph.createNode(point)),
        graph.getCenterNode(to),
      ],
      { highway: 'primary', maxspeed: '75' }
    );
  }
  for (const [town, hub] of hubByTown) {
    if (town === hub) continue;
    graph.addWay([graph.getCenterNode(town), graph.getCenterNode(hub)], {
      highway: 'secondary',
      maxspeed: '60',
    });
  }
}
