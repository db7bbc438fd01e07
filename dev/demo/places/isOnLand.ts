// Tests positions against Natural Earth's coastline, from world-atlas.

import { createRequire } from 'node:module';
import type { Coordinates } from '@voiela/shared';
import { mesh } from 'topojson-client';

const BANDS_PER_DEGREE = 20;

type Edge = [start: Coordinates, end: Coordinates];

let edgesByBand: Map<number, Edge[]> | undefined;

function getBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function* readCoastEdges(): Generator<Edge> {
  const require = createRequire(import.meta.url);
  const topology = require('world-atlas/land-10m.json') as Parameters<
    typeof mesh
  >[0];
  for (const line of mesh(topology).coordinates) {
    let previous: Coordinates | undefined;
    for (const [lng = 0, lat = 0] of line) {
      const vertex = { lat, lng };
      if (previous) yield [previous, vertex];
      previous = vertex;
    }
  }
}

function indexCoastEdges(): Map<number, Edge[]> {
  const index = new Map<number, Edge[]>();
  for (const edge of readCoastEdges()) {
    const [start, end] = edge;
    const firstBand = getBand(Math.min(start.lat, end.lat));
    const lastBand = getBand(Math.max(start.lat, end.lat));
    for (let band = firstBand; band <= lastBand; band++) {
      const edges = index.get(band) ?? [];
      edges.push(edge);
      index.set(band, edges);
    }
  }
  return index;
}

/** From land, a line to the east crosses the coast an odd number of times. */
export function isOnLand({ lat, lng }: Coordinates): boolean {
  edgesByBand ??= indexCoastEdges();
  const edges = edgesByBand.get(getBand(lat)) ?? [];
  const crossedEdges = edges.filter(([start, end]) => {
    const spansLatitude =
      Math.min(start.lat, end.lat) <= lat && lat < Math.max(start.lat, end.lat);
    const fraction = (lat - start.lat) / (end.lat - start.lat);
    return spansLatitude && lng < start.lng + (end.lng - start.lng) * fraction;
  });
  return crossedEdges.length % 2 === 1;
}
