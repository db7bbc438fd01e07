// The one axios client. Every failure leaves it as an ApiError or NetworkError.

import { ApiError, isErrorCode, type ErrorResponse } from '@voiela/shared';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { NetworkError } from '../helpers/errors';

const MAX_ERROR_BODY_BYTES = 4096;

const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of a page that the server hosts. */
export function getHostedPageUrl(path: string, language: string): string {
  return client.getUri({ url: path, params: { lang: language } });
}

/** A failed file download carries its JSON error as bytes. */
function readErrorBody({ config, data }: AxiosResponse<unknown>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  const bytes = new Uint8Array(data as ArrayBuffer).slice(
    0,
    MAX_ERROR_BODY_BYTES
  );
  try {
    return JSON.parse(String.fromCharCode(...bytes));
  } catch {
    return null;
  }
}

function toApiError(response: AxiosResponse<unknown>): ApiError {
  const { error } = Object(readErrorBody(response)) as Partial<ErrorResponse>;
  if (error && isErrorCode(error.code)) {
    return new ApiError(error.code, error.message, error.fields);
  }
  // A proxy's error page, or a code that is newer than this app.
  return new ApiError('service_unavailable', `HTTP status ${response.status}.`);
}

export async function executeRequest<Body>(
  config: AxiosRequestConfig
): Promise<Body> {
  try {
    return (await client.request<Body>(config)).data;
  } catch (error) {
    // An AxiosError is not rethrown, because it holds the token and the URL.
    if (!axios.isAxiosError(error)) throw error;
    throw error.response
      ? toApiError(error.response)
      : new NetworkError(error.code);
  }
}
