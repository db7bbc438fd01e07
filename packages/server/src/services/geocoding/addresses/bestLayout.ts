// The "openaddress" CSV export of the Belgian BeST Address register.

import type { Names } from '../../../db/tables/geocoding';
import type { CsvRow } from '../../imports/csvRow';
import { RowError } from '../../imports/errors';
import type { CsvLayout } from '../../imports/readCsv';
import { mergeNames } from '../names';
import {
  createCodeParser,
  createDegreesParser,
  parseHouseNumberKey,
  parseName,
  type Address,
} from './address';

type NameField = 'municipality_name' | 'postname' | 'streetname';
type Column =
  | `${NameField}_${'fr' | 'nl' | 'de'}`
  | `EPSG:4326_${'lat' | 'lon'}`
  | 'house_number'
  | 'municipality_id'
  | 'postcode'
  | 'region_code'
  | 'status';

const INACTIVE_STATUSES = new Set([
  'proposed',
  'rejected',
  'reserved',
  'retired',
]);

const parseLatitude = createDegreesParser(49, 52);
const parseLongitude = createDegreesParser(2, 7);
const parseNisCode = createCodeParser(/^\d{5}$/, 'a NIS code');
const parsePostcode = createCodeParser(/^\d{4}$/, 'a Belgian postcode');

/** Returns the names in each language, the region's own first. */
function parseNames(row: CsvRow<Column>, field: NameField): string[] {
  const languages =
    row.getText('region_code').toUpperCase() === 'BE-VLG'
      ? (['nl', 'fr', 'de'] as const)
      : (['fr', 'nl', 'de'] as const);
  return languages.flatMap(
    language => row.parseOptional(`${field}_${language}`, parseName) ?? []
  );
}

function parseRequiredNames(row: CsvRow<Column>, field: NameField): Names {
  const [name, ...translations] = parseNames(row, field);
  if (!name) throw new RowError(`${field} is empty in every language`);
  return mergeNames([name], translations);
}

/** A postal name can be a list, and in capitals: "OOSTENDE/Stene". */
function splitPostalName(text: string): string[] {
  return text
    .replace(/(?<=\p{Lu})\p{Lu}+/gu, letters => letters.toLowerCase())
    .split(/\s*[/_]\s*/)
    .filter(Boolean);
}

/** Addresses throughout the Brussels region are written with the city's name. */
function parseLocalityNames(row: CsvRow<Column>): string[] {
  const names = parseNames(row, 'postname').flatMap(splitPostalName);
  return row.getText('region_code').toUpperCase() === 'BE-BRU'
    ? [...names, 'Bruxelles', 'Brussel']
    : names;
}

function parseRow(row: CsvRow<Column>): Address | null {
  if (INACTIVE_STATUSES.has(row.getText('status').toLowerCase())) return null;
  return {
    municipalityId: `BE-${row.parse('municipality_id', parseNisCode)}`,
    municipalityNames: parseRequiredNames(row, 'municipality_name'),
    localityNames: parseLocalityNames(row),
    postcode: row.parseOptional('postcode', parsePostcode) ?? '',
    streetNames: parseRequiredNames(row, 'streetname'),
    houseNumber: row.parseOptional('house_number', parseHouseNumberKey) ?? '',
    lat: row.parse('EPSG:4326_lat', parseLatitude),
    lng: row.parse('EPSG:4326_lon', parseLongitude),
  };
}

export const BEST_LAYOUT: CsvLayout<Column, Address> = {
  requiredColumns: [
    'EPSG:4326_lat',
    'EPSG:4326_lon',
    'house_number',
    'municipality_id',
    'municipality_name_fr',
    'municipality_name_nl',
    'postcode',
    'streetname_fr',
    'streetname_nl',
  ],
  optionalColumns: [
    'municipality_name_de',
    'postname_fr',
    'postname_nl',
    'postname_de',
    'streetname_de',
    'region_code',
    'status',
  ],
  refusesTruncatedFile: true,
  parseRow,
};
