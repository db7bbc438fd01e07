// Compares a position of limited accuracy with a car park's.

import {
  computeDistanceM,
  MAX_ENTRY_DISTANCE_M,
  type Coordinates,
} from '@voiela/shared';
import type { PositionFix } from '../context/deviceServices';

/** A third of the entry limit. */
export const PRECISE_ACCURACY_M = 100;
/** Admits a fix from the top of the ramp, but not the system's approximate location. */
const MAX_ENTRY_ACCURACY_M = 1000;
/** A phone reports a radius of 68 % confidence. Twice that radius exceeds 95 %. */
const CONFIDENCE_FACTOR = 2;

/** Returns the shortest distance to `target` that is consistent with `fix`. */
export function computeMinDistanceM(
  { position, accuracyM }: PositionFix,
  target: Coordinates
): number {
  return Math.max(
    0,
    computeDistanceM(position, target) - CONFIDENCE_FACTOR * accuracyM
  );
}

/** True if `fix` cannot tell whether the phone is within the entry limit. */
export function isFixInconclusive(
  fix: PositionFix,
  carPark: Coordinates
): boolean {
  if (computeMinDistanceM(fix, carPark) > MAX_ENTRY_DISTANCE_M) return false;
  const isWithinLimit =
    computeDistanceM(fix.position, carPark) <= MAX_ENTRY_DISTANCE_M;
  return (
    fix.accuracyM > (isWithinLimit ? MAX_ENTRY_ACCURACY_M : PRECISE_ACCURACY_M)
  );
}
