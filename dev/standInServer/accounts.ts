import { ApiError } from '@voiela/shared';
import { Router } from 'express';
import { DEMO_CONTACTS, DEMO_PLANS } from '../demo/operator';
import type { AuthStandIn } from './auth';

export function createAccountsStandIn({ requireSubscriber }: AuthStandIn) {
  const router = Router();

  router.get('/operator', (_request, response) => response.json(DEMO_CONTACTS));
  router.get('/plans', (_request, response) =>
    response.json({ items: DEMO_PLANS })
  );
  router.get('/me', (request, response) =>
    response.json(requireSubscriber(request).user)
  );
  router.get('/subscription', (request, response) =>
    response.json(requireSubscriber(request).subscription)
  );
  router.get('/tags', (request, response) =>
    response.json({ items: requireSubscriber(request).tags })
  );
  router.get('/tags/:id', (request, response) => {
    const tag = requireSubscriber(request).tags.find(
      ({ id }) => id === request.params.id
    );
    if (!tag)
      throw new ApiError('not_found', `Tag ${request.params.id} not found.`);
    response.json(tag);
  });

  return { router };
}
