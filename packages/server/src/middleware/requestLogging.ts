import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import type { Metrics } from '../services/metrics/createMetrics';

export const REQUEST_ID_HEADER = 'X-Request-Id';

// nginx's convention for a client that disconnects before the response.
const CLIENT_CLOSED_STATUS = 499;

/** The URL itself is never logged: it can hold a position, search or token. */
function getRoutePattern(request: Request): string {
  const route = request.route as { path: string } | undefined;
  return route?.path ?? 'unmatched';
}

/** Gives each request an id, and records it in the log and the metrics. */
export function recordRequests(
  { logger }: ServerContext,
  metrics: Metrics
): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      const labels = {
        method: request.method,
        route: getRoutePattern(request),
        status: response.headersSent
          ? response.statusCode
          : CLIENT_CLOSED_STATUS,
      };
      metrics.recordRequest(labels, durationMs);
      logger.info(
        { requestId, ...labels, durationMs: Math.round(durationMs) },
        'request'
      );
    });
    next();
  };
}
