import { Router } from 'express';
import type { ServerContext } from '../context';
import { requireUserId } from '../middleware/authentication';
import { getOperatorContacts } from '../services/accounts/operator';
import {
  getSubscription,
  listOfferedPlans,
} from '../services/accounts/subscriptions';
import { getTag, listTags } from '../services/accounts/tags';
import { getUser } from '../services/accounts/users';
import { parseIdParameter } from './parseIdParameter';

export function createAccountsRouter({ db }: ServerContext): Router {
  const router = Router();

  router.get('/operator', async (_request, response) => {
    response.json(await getOperatorContacts(db));
  });

  router.get('/plans', async (_request, response) => {
    response.json({ items: await listOfferedPlans(db) });
  });

  router.get('/me', async (request, response) => {
    response.json(await getUser(db, requireUserId(request)));
  });

  router.get('/subscription', async (request, response) => {
    response.json(await getSubscription(db, requireUserId(request)));
  });

  router.get('/tags', async (request, response) => {
    response.json({ items: await listTags(db, requireUserId(request)) });
  });

  router.get('/tags/:id', async (request, response) => {
    const userId = requireUserId(request);
    response.json(
      await getTag(db, userId, parseIdParameter(request.params.id))
    );
  });

  return router;
}
