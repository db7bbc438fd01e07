// Extracts Europe's coasts and borders from world-atlas (Natural Earth).

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas = Topology<{ countries: GeometryCollection }>;

const REGION = { west: -25, south: 20, east: 35, north: 66 };

async function readAtlas(): Promise<Atlas> {
  const atlasPath = createRequire(import.meta.url).resolve(
    'world-atlas/countries-10m.json'
  );
  return JSON.parse(await readFile(atlasPath, 'utf8')) as Atlas;
}

function isInRegion([lng = 0, lat = 0]: Position): boolean {
  const { west, south, east, north } = REGION;
  return lng > west && lng < east && lat > south && lat < north;
}

/** Clamps positions to REGION, rounds them to 0.001° and drops repeats. */
function reduceLine(line: Position[]): Position[] {
  const clampDegrees = (value: number, min: number, max: number) =>
    Number(Math.min(Math.max(value, min), max).toFixed(3));
  return line
    .map(([lng = 0, lat = 0]) => [
      clampDegrees(lng, REGION.west, REGION.east),
      clampDegrees(lat, REGION.south, REGION.north),
    ])
    .filter(
      (position, index, all) => position.join() !== all[index - 1]?.join()
    );
}

export async function buildLandLayer(): Promise<MultiPolygon> {
  const atlas = await readAtlas();
  const polygons = feature(atlas, atlas.objects.countries).features.flatMap(
    ({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    }
  );
  return {
    type: 'MultiPolygon',
    coordinates: polygons
      .filter(([outerRing]) => outerRing?.some(isInRegion))
      .map(rings => rings.map(reduceLine)),
  };
}

export async function buildBorderLayer(): Promise<MultiLineString> {
  const atlas = await readAtlas();
  const { coordinates } = mesh(
    atlas,
    atlas.objects.countries,
    (country, neighbour) => country !== neighbour
  );
  return {
    type: 'MultiLineString',
    coordinates: coordinates
      .filter(line => line.some(isInRegion))
      .map(reduceLine),
  };
}
