import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '@voiela/shared';
import { Router } from 'express';
import type { Config } from '../config/config';
import { requireSetting } from '../config/requireSetting';
import type { ServerContext } from '../context';
import { getBearerToken } from '../middleware/authentication';
import { hashSecret } from '../services/auth/secrets';
import type { Metrics } from '../services/metrics/createMetrics';

function isMetricsToken(config: Config, token: string): boolean {
  const expectedToken = requireSetting(config, 'METRICS_TOKEN');
  return timingSafeEqual(hashSecret(token), hashSecret(expectedToken));
}

export function createMetricsRouter(
  { config }: ServerContext,
  metrics: Metrics
): Router {
  return Router().get('/metrics', async (request, response) => {
    const token = getBearerToken(request);
    if (!token || !isMetricsToken(config, token)) {
      throw new ApiError(
        'unauthorized',
        'Expected METRICS_TOKEN as a bearer token.'
      );
    }
    const text = await metrics.renderText();
    response.type(metrics.contentType).send(text);
  });
}
