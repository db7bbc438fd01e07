import type { Coordinates } from '@voiela/shared';

/** Approximate centres by INSEE code. GeoNames has only Lyon's and Marseille's. */
export const PARIS_ARRONDISSEMENT_CENTERS: Record<string, Coordinates> = {
  75101: { lat: 48.863, lng: 2.336 },
  75102: { lat: 48.868, lng: 2.343 },
  75103: { lat: 48.863, lng: 2.36 },
  75104: { lat: 48.854, lng: 2.358 },
  75105: { lat: 48.844, lng: 2.351 },
  75106: { lat: 48.849, lng: 2.333 },
  75107: { lat: 48.856, lng: 2.312 },
  75108: { lat: 48.873, lng: 2.313 },
  75109: { lat: 48.877, lng: 2.337 },
  75110: { lat: 48.876, lng: 2.361 },
  75111: { lat: 48.859, lng: 2.38 },
  75112: { lat: 48.84, lng: 2.388 },
  75113: { lat: 48.828, lng: 2.362 },
  75114: { lat: 48.829, lng: 2.327 },
  75115: { lat: 48.84, lng: 2.293 },
  75116: { lat: 48.86, lng: 2.275 },
  75117: { lat: 48.887, lng: 2.307 },
  75118: { lat: 48.893, lng: 2.348 },
  75119: { lat: 48.887, lng: 2.385 },
  75120: { lat: 48.863, lng: 2.401 },
};
