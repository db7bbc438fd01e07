export const ACCOUNTS_ERROR_STATUS = {
  invalid_credentials: 401,
  invalid_link: 400,
  account_locked: 423,
} as const;

export type AccountsFieldErrorCode =
  'invalid_phone' | 'invalid_plate' | 'invalid_postcode' | 'password_too_short';
