import {
  computeDistanceM,
  type Coordinates,
  type GeocodeQuery,
  type GeocodeResult,
} from '@voiela/shared';
import type { Database } from '../../../db/database';
import { isStopWord } from '../words';
import { parseSearchText } from './parseSearchText';
import type { ScoredResult } from './ranking';
import { resolveTokens, type Token } from './resolveTokens';
import { restoreMissingSpace } from './restoreMissingSpace';
import { searchStreets } from './searchStreets';
import {
  findUnpositionedPostcode,
  searchTowns,
  searchTrailingTown,
} from './searchTowns';
import { removeCorrections } from './textQueries';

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

/** A last "France" may end the name ("roissy france") or follow it ("nice france"). */
async function searchTownsWithCountry(
  db: Database,
  tokens: Token[],
  origin: Coordinates | null
): Promise<ScoredResult[]> {
  const results = await searchTowns(db, tokens, origin);
  const [previousToken, lastToken] = tokens.slice(-2);
  const mayEndWithCountry =
    lastToken?.text === 'france' && !isStopWord(previousToken?.text ?? '');
  if (!mayEndWithCountry) return results;
  return [...results, ...(await searchTowns(db, tokens.slice(0, -1), origin))];
}

/** Correcting every word of a street is slow, so known words come last. */
async function searchIndexes(
  db: Database,
  text: string,
  origin: Coordinates | null
) {
  const { words, houseNumber } = parseSearchText(text);
  const tokens = await resolveTokens(db, words);
  const strictTokens = tokens.map(token =>
    token.isKnown ? removeCorrections(token) : token
  );
  const resultLists = await Promise.all([
    searchTownsWithCountry(db, tokens, origin),
    searchStreets(db, strictTokens, houseNumber, origin),
  ]);
  const strictResults = resultLists.flat();
  const hasUntriedCorrections = tokens.some(
    token => token.isKnown && token.corrections.length > 0
  );
  const results =
    strictResults.length === 0 && hasUntriedCorrections
      ? await searchStreets(db, tokens, houseNumber, origin)
      : strictResults;
  return { words, tokens, results };
}

async function searchWithFallbacks(
  db: Database,
  text: string,
  origin: Coordinates | null
): Promise<ScoredResult[]> {
  const { words, tokens, results } = await searchIndexes(db, text, origin);
  if (results.length > 0) return results;

  // "France" also ends street names, so it is dropped only if nothing matches.
  if (words.length > 1 && words.at(-1) === 'france') {
    return searchWithFallbacks(db, words.slice(0, -1).join(' '), origin);
  }

  // The later fallbacks would give a distant town with a similar name.
  const postcode = await findUnpositionedPostcode(db, tokens);
  if (postcode) return (await searchIndexes(db, postcode, origin)).results;

  const spacedText = await restoreMissingSpace(db, words);
  if (spacedText) {
    const retry = await searchIndexes(db, spacedText, origin);
    if (retry.results.length > 0) return retry.results;
  }
  return searchTrailingTown(db, tokens, origin);
}

/** Returns the towns, streets and addresses that match `q`, best first. */
export async function geocodeText(
  db: Database,
  { q, lat, lng }: GeocodeQuery
): Promise<GeocodeResult[]> {
  if (parseSearchText(q).words.length === 0) return [];
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : null;
  return selectBestResults(await searchWithFallbacks(db, q, origin));
}
