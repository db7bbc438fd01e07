import type { Coordinates } from '@voiela/shared';
import { RowError } from '../../imports/errors';

// Where the French feeds have places. No box overlaps the transpose of another,
// so a position with swapped axes is never mistaken for a valid one.
const FRENCH_FEED_REGIONS = [
  { name: 'Europe', south: 35, north: 72, west: -11, east: 32 },
  { name: 'Antilles and Guiana', south: 2, north: 19, west: -64, east: -51 },
  { name: 'Réunion and Mayotte', south: -22, north: -12, west: 44, east: 56 },
  { name: 'Saint-Pierre', south: 46, north: 48, west: -57, east: -56 },
  { name: 'Polynesia', south: -28, north: -7, west: -179, east: -134 },
  { name: 'New Caledonia', south: -23, north: -19, west: 163, east: 169 },
];

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

function isInFrenchFeedRegion(lat: number, lng: number): boolean {
  return FRENCH_FEED_REGIONS.some(
    ({ south, north, west, east }) =>
      lat >= south && lat <= north && lng >= west && lng <= east
  );
}

/** Throws RowError for a missing or impossible position, and for 0, 0. */
export function parsePosition(
  lat: number | null,
  lng: number | null
): Coordinates {
  if (lat === null || lng === null || (lat === 0 && lng === 0)) {
    throw new RowError('has no position');
  }
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new RowError(`has a position out of range (${lat}, ${lng})`);
  }
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Like parsePosition, but restores swapped axes and rejects other regions. */
export function parseFrenchFeedPosition(
  lat: number | null,
  lng: number | null
): Coordinates {
  const isSwapped =
    lat !== null && lng !== null && isInFrenchFeedRegion(lng, lat);
  const position = isSwapped
    ? parsePosition(lng, lat)
    : parsePosition(lat, lng);
  if (!isInFrenchFeedRegion(position.lat, position.lng)) {
    throw new RowError(
      `has a position outside Europe and overseas France (latitude ${lat}, longitude ${lng})`
    );
  }
  return position;
}
