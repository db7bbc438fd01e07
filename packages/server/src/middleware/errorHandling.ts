import { ApiError } from '@voiela/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../db/errors';
import { RateLimitError } from '../services/rateLimits/rateLimiter';
import { REQUEST_ID_HEADER } from './requestLogging';

/** Express and its body parsers mark a malformed request with a 4xx status. */
function getClientErrorStatus(error: unknown): number | undefined {
  if (error instanceof URIError) return 400;
  const { expose, status } = Object(error) as {
    expose?: boolean;
    status?: number;
  };
  return expose ? status : undefined;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413) {
    return new ApiError('payload_too_large', 'The request body is too large.');
  }
  if (clientErrorStatus) {
    return new ApiError(
      'invalid_request',
      'The request URL or body is malformed.'
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable.');
  }
  return new ApiError('internal_error', 'Internal server error.');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'No route matches this method and path.');
};

export function handleErrors({ logger }: ServerContext): ErrorRequestHandler {
  // Express identifies an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (err: unknown, _request, response, _next) => {
    const apiError = toApiError(err);
    if (apiError.status >= 500) {
      const requestId = response.getHeader(REQUEST_ID_HEADER);
      logger.error({ err, requestId }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError) {
      response.setHeader('Retry-After', apiError.retryAfterSeconds);
    }
    response.status(apiError.status).json(apiError.toResponse());
  };
}
