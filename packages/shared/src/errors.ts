// The one failure shape of the API: { error: { code, message, fields? } }.

import { ACCOUNTS_ERROR_STATUS, type AccountsFieldErrorCode } from './accounts';
import { BILLING_ERROR_STATUS } from './billing';
import type { CoreFieldErrorCode } from './core';
import { PARKING_ERROR_STATUS } from './parking';
import { RESERVATIONS_ERROR_STATUS } from './reservations';
import { SUPPORT_ERROR_STATUS } from './support';
import { TRIPS_ERROR_STATUS } from './trips';

const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  not_configured: 503,
  service_unavailable: 503,
  ...ACCOUNTS_ERROR_STATUS,
  ...BILLING_ERROR_STATUS,
  ...PARKING_ERROR_STATUS,
  ...RESERVATIONS_ERROR_STATUS,
  ...SUPPORT_ERROR_STATUS,
  ...TRIPS_ERROR_STATUS,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
export type FieldErrorCode = CoreFieldErrorCode | AccountsFieldErrorCode;

/** Maps a field path, such as "address.postcode", to its error code. */
export type FieldErrors = Record<string, string>;

export interface ErrorResponse {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return Object.keys(HTTP_STATUS_BY_ERROR_CODE).some(code => code === value);
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.fields = fields;
  }

  toResponse(): ErrorResponse {
    const { code, message, fields } = this;
    return { error: { code, message, fields } };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
