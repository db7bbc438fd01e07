import type { Coordinates } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { getParentCityName } from '../names';
import { getNameMarker, getUnpositionedMarker } from '../terms';
import { listTownContext, type Town } from '../towns/town';
import { isNumeric, toIndexWords } from '../words';
import { indexNames, matchNames } from './matchNames';
import {
  computeDistanceCost,
  computeSizeScore,
  COSTS,
  findCheapest,
  type ScoredResult,
} from './ranking';
import type { Token } from './resolveTokens';
import {
  buildTokenQuery,
  buildWholeNameQuery,
  buildWordsQuery,
  getTokensKey,
  joinWithAnd,
  listRequiredTokens,
  removeCorrections,
} from './textQueries';

const MAX_CANDIDATES_PER_QUERY = 25;

type TownCandidate = Town & Coordinates;

/** The first word must be in the name: "rhone" is not every town of the Rhône. */
function buildTownQuery(tokens: Token[]): string[] {
  const queries = listRequiredTokens(tokens).map((token, index) =>
    buildTokenQuery(token, index === 0 && !isNumeric(token.text) ? 'A' : '')
  );
  return queries.length > 0 ? [joinWithAnd(queries)] : [];
}

async function findCandidates(
  db: Database,
  queries: string[],
  origin: Coordinates | null
): Promise<TownCandidate[]> {
  // Approximates the final score; the distance is in degrees.
  const importance = origin
    ? sql`(population + 100) / (0.03 + (point(lng, lat) <-> point(${origin.lng}, ${origin.lat}))) ^ 1.3`
    : sql`population`;
  const { rows } = await sql<TownCandidate>`
    select distinct on (id) candidates.*
    from unnest(${queries}::tsquery[]) query,
      lateral (
        select id, country, names, aliases, area, postcodes, population,
          city_population, lat, lng
        from towns where terms @@ query
        order by ${importance} desc limit ${MAX_CANDIDATES_PER_QUERY}
      ) candidates`.execute(db);
  return rows;
}

function scoreTown(
  town: TownCandidate,
  tokens: Token[],
  origin: Coordinates | null
): ScoredResult[] {
  const contextWords = listTownContext(town).flatMap(toIndexWords);
  const match = findCheapest([
    matchNames(tokens, indexNames(town.names), contextWords),
    town.aliases.includes(getTokensKey(tokens))
      ? { name: town.names[0], cost: COSTS.alias }
      : null,
  ]);
  if (!match) return [];
  const { area, lat, lng } = town;
  const score =
    computeSizeScore(town.population) -
    computeDistanceCost(town, origin) -
    match.cost;
  return [{ kind: 'town', name: match.name, area, lat, lng, score }];
}

/** A city shares its arrondissements' postcodes, but "69002" means Lyon 2e. */
function removeParentCities(towns: TownCandidate[], tokens: Token[]) {
  const arrondissement = towns.find(
    town =>
      getParentCityName(town.names[0]) !== null &&
      tokens.some(token => town.postcodes.includes(token.text))
  );
  return towns.filter(
    town => town.population !== arrondissement?.cityPopulation
  );
}

export async function searchTowns(
  db: Database,
  tokens: Token[],
  origin: Coordinates | null
): Promise<ScoredResult[]> {
  const queries = new Set([
    buildWholeNameQuery(tokens),
    ...buildTownQuery(tokens.map(removeCorrections)),
    ...buildTownQuery(tokens),
  ]);
  const towns = await findCandidates(db, [...queries], origin);
  return removeParentCities(towns, tokens).flatMap(town =>
    scoreTown(town, tokens, origin)
  );
}

/** Finds the town whose whole name ends the text, for an unknown street. */
export async function searchTrailingTown(
  db: Database,
  tokens: Token[],
  origin: Coordinates | null
): Promise<ScoredResult[]> {
  const literalTokens = tokens.map(removeCorrections);
  const suffixes = tokens.map((_token, index) => literalTokens.slice(index));
  const queries = suffixes.map(buildWholeNameQuery);
  const towns = await findCandidates(db, queries, origin);
  const resultLists = suffixes.map(suffix =>
    towns.flatMap(town => scoreTown(town, suffix, origin))
  );
  return resultLists.find(results => results.length > 0) ?? [];
}

/** Returns the postcode of the town whose whole name ends the text, if it has no position. */
export async function findUnpositionedPostcode(
  db: Database,
  tokens: Token[]
): Promise<string | null> {
  const queries = tokens.map((_token, index) => {
    const key = getTokensKey(tokens.slice(index));
    return buildWordsQuery([getNameMarker(key), getUnpositionedMarker(key)]);
  });
  // The longest name wins, then a namesake that has a position.
  const { rows } = await sql<{ postcode: string | null }>`
    select case when lat is null then postcodes ->> 0 end as postcode
    from unnest(${queries}::tsquery[]) with ordinality as suffixes (query, start_index)
    join towns on terms @@ query
    order by start_index, lat is null, population desc limit 1`.execute(db);
  return rows[0]?.postcode ?? null;
}
