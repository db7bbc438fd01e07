import { HELP_ARTICLES } from '@voiela/server/src/services/support/help';
import { Router } from 'express';
import type { AuthStandIn } from './auth';

export function createSupportStandIn(auth: AuthStandIn) {
  const router = Router();
  router.get('/help', (_request, response) =>
    response.json({ items: HELP_ARTICLES })
  );
  return { router, auth };
}
