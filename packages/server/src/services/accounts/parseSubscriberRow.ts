// Validates one row of the subscriber file.

import {
  emailSchema,
  normalizePhone,
  normalizeSearchText,
  plateSchema,
  POSTCODE_LENGTH_BY_COUNTRY,
  type Country,
  type PostalAddress,
} from '@voiela/shared';
import type { CsvRow } from '../imports/csvRow';
import { RowError } from '../imports/errors';
import { parseDate } from '../imports/parseDates';
import {
  createSchemaParser,
  parseIdentifier,
  parseTagNumber,
  parseText,
  parseVehicleClass,
} from '../imports/parseValues';

export const SUBSCRIBER_COLUMNS = [
  'customer_ref',
  'email',
  'first_name',
  'last_name',
  'phone',
  'address_line1',
  'postcode',
  'city',
  'country',
  'plan_code',
  'start_date',
  'payment_last4',
  'tag_number',
  'plate',
  'vehicle_class',
] as const;

type SubscriberRow = CsvRow<(typeof SUBSCRIBER_COLUMNS)[number]>;

const COUNTRY_BY_NAME = new Map<string, Country>([
  ['fr', 'FR'],
  ['france', 'FR'],
  ['be', 'BE'],
  ['belgique', 'BE'],
  ['belgie', 'BE'],
  ['belgium', 'BE'],
]);

const parseEmail = createSchemaParser(emailSchema, 'an email address');
const parsePlate = createSchemaParser(plateSchema, 'a registration plate');

function parseCountry(text: string): Country {
  const country = COUNTRY_BY_NAME.get(normalizeSearchText(text));
  if (!country) throw new RowError('is not FR or BE');
  return country;
}

/** Restores the leading zero that a spreadsheet strips from 01000 to 09999. */
function parsePostcode(text: string, country: Country): string {
  const digitCount = POSTCODE_LENGTH_BY_COUNTRY[country];
  const digits = text.replace(/\s/g, '');
  const postcode =
    country === 'FR' && /^[1-9]\d{3}$/.test(digits) ? `0${digits}` : digits;
  if (postcode.length !== digitCount || !/^\d+$/.test(postcode)) {
    throw new RowError(`is not a ${digitCount}-digit ${country} postcode`);
  }
  return postcode;
}

function parsePaymentLast4(text: string): string {
  if (!/^\d{1,4}$/.test(text)) throw new RowError('is not 4 digits');
  return text.padStart(4, '0');
}

function parsePhone(text: string, country: Country): string {
  const phone = normalizePhone(text, country);
  if (!phone) throw new RowError('is not a phone number');
  return phone;
}

function parsePlanCode(text: string, planCodes: ReadonlySet<string>): string {
  const code = text.toLowerCase();
  if (!planCodes.has(code)) {
    throw new RowError(`is not one of ${[...planCodes].join(', ')}`);
  }
  return code;
}

function parseAddress(row: SubscriberRow): PostalAddress {
  const country = row.parse('country', parseCountry);
  return {
    line1: row.parse('address_line1', text => parseText(text, 200)),
    postcode: row.parse('postcode', text => parsePostcode(text, country)),
    city: row.parse('city', parseText),
    country,
  };
}

export function parseSubscriberRow(
  row: SubscriberRow,
  planCodes: ReadonlySet<string>
) {
  const address = parseAddress(row);
  return {
    line: row.line,
    customerRef: row.parse('customer_ref', parseIdentifier),
    email: row.parse('email', parseEmail),
    firstName: row.parse('first_name', parseText),
    lastName: row.parse('last_name', parseText),
    phone:
      row.parseOptional('phone', text => parsePhone(text, address.country)) ??
      '',
    address,
    planCode: row.parse('plan_code', text => parsePlanCode(text, planCodes)),
    startDate: row.parse('start_date', parseDate),
    paymentLast4: row.parse('payment_last4', parsePaymentLast4),
    tagNumber: row.parse('tag_number', parseTagNumber),
    plate: row.parse('plate', parsePlate),
    vehicleClass: row.parse('vehicle_class', parseVehicleClass),
  };
}
