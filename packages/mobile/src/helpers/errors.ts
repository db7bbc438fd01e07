import { ApiError } from '@voiela/shared';
import type { TFunction } from 'i18next';

/** No response arrived. The server may or may not have received the request. */
export class NetworkError extends Error {
  constructor(axiosCode = 'unknown') {
    super(`The request received no response (${axiosCode}).`);
    this.name = 'NetworkError';
  }
}

/** True if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return (
    error instanceof ApiError &&
    ['service_unavailable', 'internal_error', 'rate_limited'].includes(
      error.code
    )
  );
}

/** Returns the text to show to the user. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('common.networkError');
  if (error instanceof ApiError && error.code === 'partner_refused') {
    return error.message;
  }
  return t(
    `errors.${error instanceof ApiError ? error.code : 'internal_error'}`
  );
}
