// The tsqueries of a street search, and the scopes that narrow them.

import type { Coordinates } from '@voiela/shared';
import { getCellMarker, SIZE_MARKERS } from '../terms';
import type { Token } from './resolveTokens';
import {
  buildTokenQuery,
  buildWholeNameQuery,
  buildWordsQuery,
  joinWithAnd,
  joinWithOr,
} from './textQueries';

const CELL_OFFSETS = [-1, 0, 1];

export interface StreetQuery {
  /** A street must match them all. The most selective comes first. */
  indexQueries: string[];
  rowFilter: string | null;
}

export function getMaxStreetCount(token: Token): number {
  return token.streetCount + token.correctedStreetCount;
}

/** Matches a whole street name, followed by any words of its town. */
function buildWholeStreetQuery(tokens: Token[]): StreetQuery {
  const splits = tokens.map((_token, index) =>
    joinWithAnd([
      buildWholeNameQuery(tokens.slice(0, index + 1)),
      ...tokens
        .slice(index + 1)
        .map(token => buildWordsQuery(token.forms, 'B')),
    ])
  );
  return { indexQueries: [joinWithOr(splits)], rowFilter: null };
}

/**
 * Matches the words in any order, in the street's name or its town's. GIN reads
 * every posting of a prefix, so a broad one is tested on the rows instead,
 * where it soon reaches the limit. A frequent whole word is not completed.
 */
function buildAnyOrderQuery(tokens: Token[]): StreetQuery {
  const broadToken = tokens.find(
    token => token.isBroadPrefix && !token.isFrequentWord
  );
  return {
    indexQueries: tokens
      .filter(token => token !== broadToken)
      .sort(
        (first, second) => getMaxStreetCount(first) - getMaxStreetCount(second)
      )
      .map(token =>
        buildTokenQuery(
          token.isFrequentWord ? { ...token, isPrefix: false } : token
        )
      ),
    rowFilter: broadToken ? buildTokenQuery(broadToken) : null,
  };
}

export function buildStreetQueries(tokens: Token[]): StreetQuery[] {
  return [buildWholeStreetQuery(tokens), buildAnyOrderQuery(tokens)];
}

/** Returns lists of disjoint scopes, each list from the most to the least likely. */
export function listScopeSequences(origin: Coordinates | null): string[][] {
  const sizeScopes = SIZE_MARKERS.map(marker => buildWordsQuery([marker]));
  if (!origin) return [sizeScopes];
  const originCell = getCellMarker(origin);
  const adjacentCells = CELL_OFFSETS.flatMap(row =>
    CELL_OFFSETS.map(column => getCellMarker(origin, row, column))
  ).filter(cell => cell !== originCell);
  return [
    sizeScopes,
    [buildWordsQuery([originCell]), buildWordsQuery(adjacentCells)],
  ];
}
