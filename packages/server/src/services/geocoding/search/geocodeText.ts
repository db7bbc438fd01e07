import {
  computeDistanceM,
  type GeocodeQuery,
  type GeocodeResult,
} from '@voiela/shared';
import type { Database } from '../../../db/database';
import { parseSearchText } from './parseSearchText';
import type { ScoredResult } from './ranking';
import { resolveTokens } from './resolveTokens';
import { searchStreets } from './searchStreets';
import { searchTowns, searchTrailingTown } from './searchTowns';

const MAX_RESULT_COUNT = 10;
const SAME_TOWN_DISTANCE_M = 10_000;

/** A town can have one row from the packages and others from address files. */
function isDuplicate(first: GeocodeResult, second: GeocodeResult): boolean {
  if (first.label === second.label) return true;
  return (
    first.kind === 'town' &&
    second.kind === 'town' &&
    first.name === second.name &&
    computeDistanceM(first, second) < SAME_TOWN_DISTANCE_M
  );
}

function selectBestResults(candidates: ScoredResult[]): GeocodeResult[] {
  const sorted = candidates.toSorted(
    (first, second) => second.score - first.score
  );
  const results: GeocodeResult[] = [];
  for (const { kind, name, area, lat, lng } of sorted) {
    const result = { label: `${name}, ${area}`, kind, name, area, lat, lng };
    if (!results.some(other => isDuplicate(other, result)))
      results.push(result);
    if (results.length === MAX_RESULT_COUNT) break;
  }
  return results;
}

/** Returns the towns, streets and addresses that match `q`, best first. */
export async function geocodeText(
  db: Database,
  { q, lat, lng }: GeocodeQuery
): Promise<GeocodeResult[]> {
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : null;
  const { words, houseNumber } = parseSearchText(q);
  if (words.length === 0) return [];

  const tokens = await resolveTokens(db, words);
  const [towns, streets] = await Promise.all([
    searchTowns(db, tokens, origin),
    searchStreets(db, tokens, houseNumber, origin),
  ]);
  const candidates = [...towns, ...streets];
  return selectBestResults(
    candidates.length > 0
      ? candidates
      : await searchTrailingTown(db, tokens, origin)
  );
}
