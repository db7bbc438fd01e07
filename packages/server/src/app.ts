// The Express app factory.

import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import { identifyCaller } from './middleware/authentication';
import { handleErrors, rejectUnknownRoute } from './middleware/errorHandling';
import { limitRequestRate } from './middleware/rateLimiting';
import { recordRequests } from './middleware/requestLogging';
import { ROUTER_FACTORIES } from './routes';
import { createHealthRouter } from './routes/health';
import { createMetricsRouter } from './routes/metrics';
import { createMetrics } from './services/metrics/createMetrics';

const MAX_JSON_BODY_SIZE = '64kb';

/** Express reads a number as a hop count and a string as a list of subnets. */
function parseTrustProxy(value: string | undefined): number | string {
  if (value === undefined || value === 'false') return 0;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

export function createApp(context: ServerContext): Express {
  const metrics = createMetrics(context);
  const app = express();
  app.set('trust proxy', parseTrustProxy(context.config.TRUST_PROXY));
  app.set('etag', false);

  app.use(recordRequests(context, metrics));
  app.use(
    helmet({
      // The pages load no subresource, and upgrading breaks their forms on plain HTTP.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    })
  );
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createHealthRouter(context));
  app.use(createMetricsRouter(context, metrics));
  app.use(identifyCaller(context));
  app.use(limitRequestRate(context));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(context));
  app.use(rejectUnknownRoute);
  app.use(handleErrors(context));
  return app;
}
