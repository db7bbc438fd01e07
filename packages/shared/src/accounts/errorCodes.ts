export const ACCOUNTS_ERROR_STATUS = {
  invalid_credentials: 401,
  invalid_link: 400,
  // Not 401, on which a client refreshes its tokens and repeats the request.
  wrong_password: 403,
  email_change_requires_link: 409,
  stay_in_progress: 409,
  tag_returned: 409,
  account_locked: 423,
} as const;

export type AccountsFieldErrorCode =
  | 'email_unchanged'
  | 'invalid_phone'
  | 'invalid_plate'
  | 'invalid_postcode'
  | 'password_too_short'
  | 'wrong_password';
