import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** The URL itself is never logged: it can hold a position, search or token. */
function getRoutePattern(request: Request): string {
  const route = request.route as { path: string } | undefined;
  return route?.path ?? 'unmatched';
}

export function logRequests({ logger }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('finish', () => {
      logger.info(
        {
          requestId,
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request'
      );
    });
    next();
  };
}
