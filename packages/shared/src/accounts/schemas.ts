import * as yup from 'yup';
import {
  createTextSchema,
  emailSchema,
  languageSchema,
  uuidSchema,
} from '../core';
import { normalizePhone } from './phone';
import { COUNTRIES, type Country } from './types';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_NICKNAME_LENGTH = 30;

export const POSTCODE_LENGTH_BY_COUNTRY: Record<Country, number> = {
  FR: 5,
  BE: 4,
};

function toCountry(value: unknown): Country {
  return value === 'BE' ? 'BE' : 'FR';
}

const tokenSchema = yup.string().required().max(256);
const passwordSchema = yup.string().required().max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  'password_too_short'
);

export const loginSchema = yup.object({
  email: emailSchema,
  password: passwordSchema,
});
export type LoginRequest = yup.InferType<typeof loginSchema>;

export const refreshTokenSchema = yup.object({ refreshToken: tokenSchema });

export const refreshSchema = refreshTokenSchema.shape({
  /** The same id marks a retry of one refresh, as opposed to a reused token. */
  id: uuidSchema.optional(),
});
export type RefreshRequest = yup.InferType<typeof refreshSchema>;

export const passwordResetSchema = yup.object({
  email: emailSchema,
  language: languageSchema,
});

export const passwordResetConfirmSchema = yup.object({
  token: tokenSchema,
  password: newPasswordSchema,
});

/** `language` is that of the mail that the request causes. */
const reauthenticationSchema = yup.object({
  currentPassword: passwordSchema,
  language: languageSchema,
});

export const passwordChangeSchema = reauthenticationSchema.shape({
  newPassword: newPasswordSchema,
});
export type PasswordChangeRequest = yup.InferType<typeof passwordChangeSchema>;

export const emailChangeSchema = reauthenticationSchema.shape({
  email: emailSchema,
});
export type EmailChangeRequest = yup.InferType<typeof emailChangeSchema>;

export const accountDeletionSchema = reauthenticationSchema;
export type AccountDeletionRequest = yup.InferType<
  typeof accountDeletionSchema
>;

export const postalAddressSchema = yup.object({
  line1: createTextSchema(200),
  postcode: createTextSchema(10).when('country', ([country], schema) => {
    const digitCount = POSTCODE_LENGTH_BY_COUNTRY[toCountry(country)];
    return schema.matches(new RegExp(`^\\d{${digitCount}}$`), {
      message: 'invalid_postcode',
      excludeEmptyString: true,
    });
  }),
  city: createTextSchema(100),
  country: yup.string().trim().uppercase().oneOf(COUNTRIES).required(),
});

/** Casts to E.164, reading a national number in the sibling address's country. */
const phoneSchema = yup
  .string()
  .trim()
  .max(40)
  .defined()
  .when('address.country', ([countryValue], schema) => {
    const country = toCountry(countryValue);
    return schema
      .transform(
        (text: string) => text && (normalizePhone(text, country) ?? text)
      )
      .test(
        'phone',
        'invalid_phone',
        text => !text || normalizePhone(text, country) !== null
      );
  });

export const profileSchema = yup.object({
  firstName: createTextSchema(100),
  lastName: createTextSchema(100),
  phone: phoneSchema,
  address: postalAddressSchema.required(),
});
export type Profile = yup.InferType<typeof profileSchema>;

/** The body of PUT /me. The other fields of a User are read-only. */
export const userUpdateSchema = profileSchema.shape({
  email: emailSchema.optional(),
});
export type UserUpdateRequest = yup.InferType<typeof userUpdateSchema>;

const FRENCH_PLATE_PATTERN = /^([A-Z]{2})[ -]?(\d{3})[ -]?([A-Z]{2})$/;

/** Accepts any European plate, and casts a French one to AA-123-AA. */
export const plateSchema = yup
  .string()
  .trim()
  .uppercase()
  .transform(
    (text: string) => text && text.replace(FRENCH_PLATE_PATTERN, '$1-$2-$3')
  )
  .required()
  .matches(/^[A-Z0-9][A-Z0-9 -]{1,10}[A-Z0-9]$/, {
    message: 'invalid_plate',
    excludeEmptyString: true,
  });

/** An absent field keeps its value. An empty or null nickname removes it. */
export const tagUpdateSchema = yup.object({
  nickname: yup.string().trim().max(MAX_NICKNAME_LENGTH).nullable(),
  plate: plateSchema.optional(),
});
export type TagUpdateRequest = yup.InferType<typeof tagUpdateSchema>;
