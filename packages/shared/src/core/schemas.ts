// Field schemas shared by the app's forms and the server's routes. A message is
// a FieldErrorCode, which the app translates.

import * as yup from 'yup';
import { isValidDate, isValidMonth } from './calendar';
import { LANGUAGES, VEHICLE_CLASSES, type VehicleClass } from './types';

export type CoreFieldErrorCode =
  | 'required'
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_large'
  | 'invalid_email'
  | 'invalid_date'
  | 'invalid_number';

yup.setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'invalid',
    notType: 'invalid',
  },
  string: { min: 'too_short', max: 'too_long', matches: 'invalid' },
  number: {
    min: 'too_small',
    moreThan: 'too_small',
    positive: 'too_small',
    max: 'too_large',
    integer: 'invalid_number',
  },
  array: { min: 'too_short', max: 'too_long' },
});

const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e-\d+)?$/;

export const emailSchema = yup
  .string()
  .trim()
  .lowercase()
  .required()
  .max(254)
  .matches(EMAIL_PATTERN, {
    message: 'invalid_email',
    excludeEmptyString: true,
  });

export const uuidSchema = yup
  .string()
  .lowercase()
  .required()
  .matches(UUID_PATTERN);

/** Made by the app. It proves that a visitor created an object. */
export const visitorSecretSchema = yup.string().min(16).max(200);

export const monthSchema = yup
  .string()
  .required()
  .test('month', 'invalid_date', value => !value || isValidMonth(value));

export const dateSchema = yup
  .string()
  .required()
  .test('date', 'invalid_date', value => !value || isValidDate(value));

/** Accepts a finite number, or its text with a decimal point or comma. */
export const decimalSchema = yup
  .number()
  .transform((value: unknown, input: unknown) => {
    if (typeof input === 'number') return Number.isFinite(input) ? input : NaN;
    if (input === null) return value;
    if (typeof input !== 'string') return NaN;
    const text = input.trim();
    if (text === '') return undefined;
    return text.length <= 32 && DECIMAL_PATTERN.test(text)
      ? Number(text.replace(',', '.'))
      : NaN;
  })
  .typeError('invalid_number');

export const latitudeSchema = decimalSchema.required().min(-90).max(90);
export const longitudeSchema = decimalSchema.required().min(-180).max(180);

export const languageSchema = yup.string().oneOf(LANGUAGES).default('fr');

export const vehicleClassSchema = yup
  .number<VehicleClass>()
  .oneOf(VEHICLE_CLASSES)
  .required();

/** Creates a schema for required, trimmed text of at most `maxLength`. */
export function createTextSchema(maxLength: number) {
  return yup.string().trim().required().max(maxLength);
}
