import type { Coordinates } from '@voiela/shared';
import type { Database } from '../../../db/database';
import { isNumeric, isStopWord } from '../words';
import {
  findStreetCandidates,
  type StreetCandidate,
} from './findStreetCandidates';
import { indexNames, matchNames } from './matchNames';
import type { HouseNumber } from './parseSearchText';
import {
  computeDistanceCost,
  computeSizeScore,
  COSTS,
  findCheapest,
  type ScoredResult,
} from './ranking';
import type { Token } from './resolveTokens';
import { formatAddressName, formatStreetArea } from './streetLabels';

/** A street is less important than its town, and more often sought nearby. */
const TOWN_SIZE_WEIGHT = 0.5;

interface StreetMatch extends Omit<ScoredResult, 'score'> {
  cost: number;
}

function isWholeArticle({ text, isPrefix }: Token): boolean {
  return isStopWord(text) && !isPrefix;
}

/** Tries each split of `tokens` into a street and a town, in either order. */
function matchStreet(
  street: StreetCandidate,
  tokens: Token[]
): StreetMatch | null {
  const { postcode, lat, lng } = street;
  const names = indexNames(street.names);
  const townNames = indexNames(street.townNames);
  const contextWords = [postcode, ...townNames.flatMap(name => name.words)];
  const matchParts = (
    nameTokens: Token[],
    townTokens: Token[]
  ): StreetMatch | null => {
    // The "le" of "le mans" does not designate a street of Le Mans.
    if (nameTokens.every(isWholeArticle)) return null;
    const nameMatch = matchNames(nameTokens, names);
    if (!nameMatch) return null;
    const townMatch =
      townTokens.length > 0
        ? matchNames(townTokens, townNames, contextWords)
        : { name: street.townNames[0], cost: 0 };
    if (!townMatch) return null;
    const area = formatStreetArea(street, townMatch.name);
    const cost = nameMatch.cost + townMatch.cost;
    return { kind: 'street', name: nameMatch.name, area, lat, lng, cost };
  };
  return findCheapest(
    tokens.flatMap((_token, index) => {
      const [head, tail] = [tokens.slice(0, index), tokens.slice(index)];
      return [matchParts(head, tail), matchParts(tail, head)];
    })
  );
}

/** A number that the street lacks gives the street, never a guessed position. */
function addHouseNumber(
  match: StreetMatch,
  street: StreetCandidate,
  keys: string[]
): StreetMatch {
  for (const [index, key] of keys.entries()) {
    const position = street.housePositions[index];
    if (!position) continue;
    return {
      kind: 'address',
      name: formatAddressName(street, match.name, key),
      area: match.area,
      lat: position[0],
      lng: position[1],
      cost: match.cost + (COSTS.unknownHouseNumber * index) / keys.length,
    };
  }
  return { ...match, cost: match.cost + COSTS.unknownHouseNumber };
}

export async function searchStreets(
  db: Database,
  tokens: Token[],
  houseNumber: HouseNumber | null,
  origin: Coordinates | null
): Promise<ScoredResult[]> {
  if (tokens.every(token => isNumeric(token.text))) return [];
  const keys = houseNumber?.keys ?? [];
  const otherTokens = tokens.filter(
    (_token, index) => index !== houseNumber?.wordIndex
  );
  const streets = await findStreetCandidates(db, otherTokens, keys, origin);
  return streets.flatMap(street => {
    const numberedMatch = houseNumber && matchStreet(street, otherTokens);
    const match = findCheapest([
      numberedMatch && addHouseNumber(numberedMatch, street, keys),
      matchStreet(street, tokens),
    ]);
    if (!match) return [];
    const { cost, ...result } = match;
    const score =
      TOWN_SIZE_WEIGHT * computeSizeScore(street.population) -
      computeDistanceCost(result, origin) -
      COSTS.street -
      cost;
    return { ...result, score };
  });
}
