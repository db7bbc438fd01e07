import fc from 'fast-check';
import {
  createPinClusterer,
  getZoom,
  PIN_FOOTPRINT,
  projectPosition,
} from '../clusterPins';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const zoomArbitrary = fc.integer({ min: 8, max: 80 }).map(steps => steps / 4);
const pointsArbitrary = fc.array(
  fc.record({
    lat: fc.nat(10_000).map(offset => 45.7 + offset / 1e5),
    lng: fc.nat(10_000).map(offset => 4.8 + offset / 1e5),
    rank: fc.nat(2000),
  }),
  { maxLength: 200, size: 'max' }
);

function assertForAllClusterings(check) {
  fc.assert(
    fc.property(pointsArbitrary, zoomArbitrary, (points, zoom) => {
      check({ points, zoom, clusters: createPinClusterer(points)(zoom) });
    }),
    PROPERTY_OPTIONS
  );
}

test('every point is in exactly one cluster', () => {
  assertForAllClusterings(({ points, clusters }) => {
    const members = clusters.flatMap(cluster => cluster.members);
    expect(members).toHaveLength(points.length);
    expect(new Set(members).size).toBe(points.length);
  });
});

test('a cluster stands on its member of lowest rank', () => {
  assertForAllClusterings(({ clusters }) => {
    for (const { best, members } of clusters) {
      expect(best.rank).toBe(Math.min(...members.map(({ rank }) => rank)));
    }
  });
});

test('no two pins overlap', () => {
  assertForAllClusterings(({ clusters, zoom }) => {
    const pins = clusters.map(({ best }) => projectPosition(best, zoom));
    const overlappingPins = pins.filter(pin =>
      pins.some(
        other =>
          other !== pin &&
          Math.abs(other.x - pin.x) < PIN_FOOTPRINT.width &&
          Math.abs(other.y - pin.y) < PIN_FOOTPRINT.height
      )
    );
    expect(overlappingPins).toEqual([]);
  });
});

test('getZoom handles bounds that cross the antimeridian', () => {
  expect(getZoom({ north: 1, south: 0, west: 135, east: -135 }, 256)).toBe(2);
});
