// Fetches a bounded set of streets to rank. A search such as "rue" matches a
// million rows, so nothing is sorted here: markers restrict each index scan to
// the nearest cells or the largest towns, and widen until enough rows are found.
// A search with a rare word usually has few matches, and first tries without them.

import type { Coordinates } from '@voiela/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/database';
import type { StreetsTable } from '../../../db/tables/geocoding';
import type { Token } from './resolveTokens';
import {
  buildStreetQueries,
  getMaxStreetCount,
  listScopeSequences,
  type StreetQuery,
} from './streetQueries';
import { listRequiredTokens } from './textQueries';

const MAX_SCOPED_CANDIDATE_COUNT = 30;
const MAX_UNSCOPED_CANDIDATE_COUNT = 100;
/** find_streets reads this many rows, so it tests every street of a rare word. */
const MAX_RARE_WORD_STREET_COUNT = 3000;

export interface StreetCandidate extends Omit<
  StreetsTable,
  'terms' | 'houseNumbers'
> {
  /** The position of each requested house number, or null. */
  housePositions: ([number, number] | null)[];
}

function buildUnscopedScan({ indexQueries, rowFilter }: StreetQuery) {
  return sql`select * from find_streets(${[indexQueries]}, ${rowFilter}, ${MAX_UNSCOPED_CANDIDATE_COUNT})`;
}

function buildScopedScan(
  { indexQueries, rowFilter }: StreetQuery,
  scopes: string[]
) {
  const scans = scopes.map(scope => [...indexQueries, scope]);
  return sql`select * from find_streets(${scans}, ${rowFilter}, ${MAX_SCOPED_CANDIDATE_COUNT})`;
}

async function fetchCandidates(
  db: Database,
  scans: RawBuilder<unknown>[],
  houseNumberKeys: string[]
): Promise<StreetCandidate[]> {
  const { rows } = await sql<StreetCandidate>`
    select distinct municipality_id, names, town_names, postcode, population,
      lat, lng,
      to_jsonb(array(
        select house_numbers -> key from unnest(${houseNumberKeys}::text[]) key
      )) as house_positions
    from (${sql.join(scans, sql` union all `)}) candidates`.execute(db);
  return rows;
}

export async function findStreetCandidates(
  db: Database,
  tokens: Token[],
  houseNumberKeys: string[],
  origin: Coordinates | null
): Promise<StreetCandidate[]> {
  const requiredTokens = listRequiredTokens(tokens);
  if (requiredTokens.length === 0) return [];
  const queries = buildStreetQueries(requiredTokens);

  const hasRareWord = requiredTokens.some(
    token => getMaxStreetCount(token) <= MAX_RARE_WORD_STREET_COUNT
  );
  if (hasRareWord) {
    const scans = queries.map(buildUnscopedScan);
    const streets = await fetchCandidates(db, scans, houseNumberKeys);
    if (streets.length < MAX_UNSCOPED_CANDIDATE_COUNT) return streets;
  }

  const scopedScans = queries.flatMap(query =>
    listScopeSequences(origin).map(scopes => buildScopedScan(query, scopes))
  );
  return fetchCandidates(db, scopedScans, houseNumberKeys);
}
