// Fetches a bounded set of streets to rank. A search such as "rue" matches a
// million rows, so nothing is sorted here: markers restrict each index scan to
// the nearest cells or the largest towns, and widen until enough rows are found.

import type { Coordinates } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import type { StreetsTable } from '../../../db/tables/geocoding';
import { getCellMarker, SIZE_MARKERS } from '../terms';
import type { Token } from './resolveTokens';
import {
  buildTokenQuery,
  buildWholeNameQuery,
  buildWordsQuery,
  joinWithAnd,
  joinWithOr,
  listRequiredTokens,
} from './textQueries';

const MAX_CANDIDATES_PER_SCAN = 30;
const CELL_OFFSETS = [-1, 0, 1];

export interface StreetCandidate extends Omit<
  StreetsTable,
  'terms' | 'houseNumbers'
> {
  /** The position of each requested house number, or null. */
  housePositions: ([number, number] | null)[];
}

interface StreetQuery {
  /** A street must match them all. */
  indexQueries: string[];
  rowFilter: string | null;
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
      .map(token =>
        buildTokenQuery(
          token.isFrequentWord ? { ...token, isPrefix: false } : token
        )
      ),
    rowFilter: broadToken ? buildTokenQuery(broadToken) : null,
  };
}

/** Returns lists of disjoint scopes, each list from the most to the least likely. */
function listScopeSequences(origin: Coordinates | null): string[][] {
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

export async function findStreetCandidates(
  db: Database,
  tokens: Token[],
  houseNumberKeys: string[],
  origin: Coordinates | null
): Promise<StreetCandidate[]> {
  const requiredTokens = listRequiredTokens(tokens);
  if (requiredTokens.length === 0) return [];

  const scans = [
    buildWholeStreetQuery(requiredTokens),
    buildAnyOrderQuery(requiredTokens),
  ].flatMap(({ indexQueries, rowFilter }) =>
    listScopeSequences(origin).map(scopes => {
      const queries = scopes.map(scope =>
        joinWithAnd([scope, ...indexQueries])
      );
      return sql`select * from find_streets(${queries}, ${rowFilter}, ${MAX_CANDIDATES_PER_SCAN})`;
    })
  );
  const { rows } = await sql<StreetCandidate>`
    select distinct municipality_id, names, town_names, postcode, population,
      lat, lng,
      to_jsonb(array(
        select house_numbers -> key from unnest(${houseNumberKeys}::text[]) key
      )) as house_positions
    from (${sql.join(scans, sql` union all `)}) candidates`.execute(db);
  return rows;
}
