import { isFixInconclusive } from '../proximity';

const CAR_PARK = { lat: 45, lng: 5 };
const METERS_PER_DEGREE = 111_195;

test.each([
  ['a precise fix just outside the limit', 320, 20, false],
  ['an aged fix from the top of the ramp', 40, 900, false],
  ['an approximate fix in another town', 30_000, 2000, false],
  ['a cell tower fix outside the limit', 900, 600, true],
  ['an approximate fix inside the limit', 200, 2000, true],
])(
  '%s (%i m ± %i m) is inconclusive: %s',
  (_name, distanceM, accuracyM, expected) => {
    const position = { lat: 45 + distanceM / METERS_PER_DEGREE, lng: 5 };
    expect(isFixInconclusive({ position, accuracyM }, CAR_PARK)).toBe(expected);
  }
);
