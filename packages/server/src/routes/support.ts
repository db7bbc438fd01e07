import { Router } from 'express';
import { HELP_ARTICLES } from '../services/support/help';

export function createSupportRouter(): Router {
  const router = Router();

  router.get('/help', (_request, response) => {
    response.json({ items: HELP_ARTICLES });
  });

  return router;
}
