// The lexemes of the `terms` columns. A name's words have weight A and the
// words around it weight B. Marker lexemes start with a symbol, so no typed
// word matches one.

import type { Coordinates } from '@voiela/shared';
import { toIndexWords, toNameKey } from './words';

const CELLS_PER_DEGREE = 10;
const SIZE_MIN_POPULATIONS = [400_000, 50_000, 5_000, 0];

/** One marker per class of town, the largest first. */
export const SIZE_MARKERS = SIZE_MIN_POPULATIONS.map(getSizeMarker);

export function getSizeMarker(population: number): string {
  return `#${SIZE_MIN_POPULATIONS.findIndex(min => population >= min)}`;
}

export function getNameMarker(nameKey: string): string {
  return `=${nameKey}`;
}

/** The only term of a town that has no position. */
export function getUnpositionedMarker(nameKey: string): string {
  return `?${nameKey}`;
}

/** Identifies a grid cell of about 11 km by 8 km, or one offset from it. */
export function getCellMarker(
  { lat, lng }: Coordinates,
  rowOffset = 0,
  columnOffset = 0
): string {
  const row = Math.floor(lat * CELLS_PER_DEGREE) + rowOffset;
  const column = Math.floor(lng * CELLS_PER_DEGREE) + columnOffset;
  return `@${row},${column}`;
}

/** Returns the text form of a tsvector. */
export function formatTerms(
  names: string[],
  contextTexts: string[],
  markers: string[]
): string {
  const wordLists = names.map(toIndexWords);
  return [
    ...wordLists.flat().map(word => `${word}:1A`),
    ...contextTexts.flatMap(toIndexWords).map(word => `${word}:2B`),
    ...wordLists.map(words => getNameMarker(toNameKey(words))),
    ...markers,
  ].join(' ');
}
