import type { Names } from '../../db/tables/geocoding';

/** Appends the non-empty `otherNames` that `names` lacks. */
export function mergeNames(names: Names, otherNames: string[]): Names {
  const [defaultName] = names;
  const distinctNames = [...new Set([...names, ...otherNames])];
  return [defaultName, ...distinctNames.slice(1).filter(Boolean)];
}

/** "Lyon 2e Arrondissement" is "Lyon 2e". */
export function shortenCommuneName(name: string): string {
  return name.replace(/ arrondissement$/i, '');
}

/** Returns "Lyon" for "Lyon 2e", and null if `name` is no arrondissement's. */
export function getParentCityName(name: string): string | null {
  return /^(.+) \d+er?$/.exec(name)?.[1] ?? null;
}
