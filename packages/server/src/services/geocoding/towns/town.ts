import type { CopyRow } from '../../../db/bulkTransaction';
import type { TownsTable } from '../../../db/tables/geocoding';
import { formatTerms, getNameMarker, getUnpositionedMarker } from '../terms';
import { toIndexWords, toNameKey } from '../words';

export type Town = Omit<TownsTable, 'terms'>;

/** Returns what may be typed beside a town's name: "93200", "93", its area. */
export function listTownContext({
  country,
  area,
  postcodes,
}: Pick<Town, 'country' | 'area' | 'postcodes'>): string[] {
  const departmentCode =
    country === 'FR' && /^(97\d|\d\d)/.exec(postcodes[0] ?? '')?.[0];
  return [...postcodes, area, ...(departmentCode ? [departmentCode] : [])];
}

/** In the column order of `towns`. */
export function toTownCopyRow(town: Town): CopyRow {
  const markers = town.aliases.map(getNameMarker);
  return [
    town.id,
    town.addressMunicipalityId,
    town.country,
    JSON.stringify(town.names),
    JSON.stringify(town.aliases),
    town.area,
    JSON.stringify(town.postcodes),
    town.population,
    town.cityPopulation,
    town.lat,
    town.lng,
    town.lat === null
      ? getUnpositionedMarker(toNameKey(toIndexWords(town.names[0])))
      : formatTerms(town.names, listTownContext(town), markers),
  ];
}
