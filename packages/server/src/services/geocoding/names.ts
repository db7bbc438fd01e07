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
