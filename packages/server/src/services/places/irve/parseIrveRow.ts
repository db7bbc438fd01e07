// Reads a row of the static IRVE file (etalab/schema-irve), which is one point.

import type { Coordinates } from '@voiela/shared';
import type { CsvRow } from '../../imports/csvRow';
import { RowError } from '../../imports/errors';
import { parseDate } from '../../imports/parseDates';
import {
  normalizeChargePointId,
  normalizePowerKw,
  type ChargePoint,
} from '../charging/chargePoint';
import { toNumber } from '../parsing/looseValues';
import { parseHeightCm } from '../parsing/parseHeightCm';
import { parseOsmOpeningHours } from '../parsing/parseOsmOpeningHours';
import { parseFrenchFeedPosition } from '../parsing/position';
import { buildNameKey, cleanText, parseFlag } from '../parsing/text';

const CONNECTOR_COLUMNS = [
  ['type2', 'prise_type_2'],
  ['ccs', 'prise_type_combo_ccs'],
  ['chademo', 'prise_type_chademo'],
  ['domestic', 'prise_type_ef'],
  ['other', 'prise_type_autre'],
] as const;

export const REQUIRED_COLUMNS = [
  'id_pdc_itinerance',
  'coordonneesXY',
  'puissance_nominale',
] as const;
export const OPTIONAL_COLUMNS = [
  'nom_enseigne',
  'nom_operateur',
  'nom_amenageur',
  'nom_station',
  'adresse_station',
  ...CONNECTOR_COLUMNS.map(([, column]) => column),
  'gratuit',
  'tarification',
  'condition_acces',
  'horaires',
  'restriction_gabarit',
  'date_maj',
  'last_modified',
] as const;

const MAX_PRICE_TEXT_LENGTH = 500;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const PRICE_PLACEHOLDER_PATTERN =
  /^(payante?|inconnue?|non (communiqu|renseign|concern)\S*|n\/?[ac]|null|true|false|oui|non|[-0.,/ €]+)$/i;
/** An operator's internal reference, such as "FR*S61_GA". */
const TARIFF_ID_PATTERN = /^[A-Z]{2}\*\S+$/;

type IrveRow = CsvRow<
  (typeof REQUIRED_COLUMNS | typeof OPTIONAL_COLUMNS)[number]
>;

function parseCoordinates(text: string): Coordinates {
  const values = text.replace(/[[\]"]/g, '').split(',');
  if (values.length !== 2) throw new RowError('is not [longitude, latitude]');
  return parseFrenchFeedPosition(toNumber(values[1]), toNumber(values[0]));
}

function parseOutlets(row: IrveRow): ChargePoint['outlets'] {
  const powerKw = normalizePowerKw(
    toNumber(row.getText('puissance_nominale').replace(/\s|k?W$/gi, ''))
  );
  const connectors = CONNECTOR_COLUMNS.filter(([, column]) =>
    parseFlag(row.getText(column))
  ).map(([connector]) => connector);
  if (connectors.length === 0) return [{ connector: 'other', powerKw }];
  return connectors.map(connector => ({ connector, powerKw }));
}

/** Returns an empty string for text that states no price. */
function parsePriceText(row: IrveRow): string {
  const text = cleanText(row.getText('tarification'), MAX_PRICE_TEXT_LENGTH);
  return PRICE_PLACEHOLDER_PATTERN.test(text) || TARIFF_ID_PATTERN.test(text)
    ? ''
    : text;
}

/** The date only orders repeated points, so a year such as 0023 rejects no row. */
function parseUpdateDate(text: string): string {
  return ISO_DATE_PATTERN.test(text) ? text : parseDate(text);
}

export function parseIrveRow(row: IrveRow, source: string): ChargePoint {
  const { lat, lng } = row.parse('coordonneesXY', parseCoordinates);
  const id = normalizeChargePointId(row.getText('id_pdc_itinerance'));
  const brand = cleanText(
    row.getText('nom_enseigne') ||
      row.getText('nom_operateur') ||
      row.getText('nom_amenageur')
  );
  return {
    source,
    networkKey: buildNameKey(brand),
    id,
    uniqueKey: id,
    updatedAt: row.parseOptional('date_maj', parseUpdateDate) ?? '',
    publishedAt: row.getText('last_modified'),
    lat,
    lng,
    siteName: cleanText(row.getText('nom_station')),
    address: cleanText(row.getText('adresse_station')),
    brand,
    openingHours: parseOsmOpeningHours(row.getText('horaires')),
    maxHeightCm: parseHeightCm(row.getText('restriction_gabarit')),
    isAccessRestricted: /r\S{1,2}serv/i.test(row.getText('condition_acces')),
    outlets: parseOutlets(row),
    isFree: parseFlag(row.getText('gratuit')) === true,
    priceText: parsePriceText(row),
    tariffs: [],
  };
}
