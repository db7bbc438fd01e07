// The CSV export of the French Base Adresse Nationale.

import type { Names } from '../../../db/tables/geocoding';
import type { CsvRow } from '../../imports/csvRow';
import type { CsvLayout } from '../../imports/readCsv';
import { getParentCityName, shortenCommuneName } from '../names';
import {
  createCodeParser,
  createDegreesParser,
  parseHouseNumberKey,
  parseName,
  type Address,
} from './address';

const REQUIRED_COLUMNS = [
  'numero',
  'rep',
  'nom_voie',
  'code_postal',
  'code_insee',
  'nom_commune',
  'lon',
  'lat',
] as const;

type Column = (typeof REQUIRED_COLUMNS)[number] | 'nom_ancienne_commune';

/** BAN's number for a street or place that has no addresses. */
const UNNUMBERED = 99999;
const CODE_LENGTH = 5;

const MAINLAND_PARSERS = {
  lat: createDegreesParser(41, 51.5),
  lng: createDegreesParser(-5.5, 10),
};
const OVERSEAS_PARSERS = {
  lat: createDegreesParser(-90, 90),
  lng: createDegreesParser(-180, 180),
};

// A code has four digits once a spreadsheet has removed its leading zero.
const parseInseeCode = createCodeParser(
  /^(\d{1,2}|2[AB])\d{3}$/,
  'an INSEE code'
);
const parsePostcode = createCodeParser(/^\d{4,5}$/, 'a French postcode');
const parseNumero = createCodeParser(/^\d{1,5}$/, 'a house number');

function parseCommuneNames(text: string): Names {
  const name = shortenCommuneName(parseName(text));
  const cityName = getParentCityName(name);
  return cityName ? [cityName, name] : [name];
}

function parseRow(row: CsvRow<Column>): Address {
  const inseeCode = row
    .parse('code_insee', parseInseeCode)
    .padStart(CODE_LENGTH, '0');
  const postcode = row.parseOptional('code_postal', parsePostcode);
  const formerCommune = row.parseOptional('nom_ancienne_commune', parseName);
  const number = Number(row.parse('numero', parseNumero));
  const suffix = row.parseOptional('rep', text =>
    parseHouseNumberKey(text).replace(/^\d/, ' $&')
  );
  const parsers = inseeCode < '97' ? MAINLAND_PARSERS : OVERSEAS_PARSERS;
  return {
    municipalityId: `FR-${inseeCode}`,
    municipalityNames: row.parse('nom_commune', parseCommuneNames),
    localityNames: formerCommune ? [formerCommune] : [],
    postcode: postcode?.padStart(CODE_LENGTH, '0') ?? '',
    streetNames: [row.parse('nom_voie', parseName)],
    houseNumber: number === UNNUMBERED ? '' : `${number}${suffix ?? ''}`,
    lat: row.parse('lat', parsers.lat),
    lng: row.parse('lon', parsers.lng),
  };
}

export const BAN_LAYOUT: CsvLayout<Column, Address> = {
  requiredColumns: REQUIRED_COLUMNS,
  optionalColumns: ['nom_ancienne_commune'],
  refusesTruncatedFile: true,
  parseRow,
};
