import {
  accountDeletionSchema,
  DATA_EXPORT_FILE_NAME,
  emailChangeSchema,
  parseInput,
  passwordChangeSchema,
  tagUpdateSchema,
  userUpdateSchema,
} from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { requireCaller, requireUserId } from '../middleware/authentication';
import { createConcurrencyLimiter } from '../middleware/concurrencyLimiting';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { exportUserData } from '../services/accounts/exportUserData';
import { getOperatorContacts } from '../services/accounts/operator';
import {
  getSubscription,
  listOfferedPlans,
} from '../services/accounts/subscriptions';
import {
  declareTagLost,
  getTag,
  listTags,
  updateTag,
} from '../services/accounts/tags';
import { updateProfile } from '../services/accounts/updateProfile';
import { getUser } from '../services/accounts/users';
import { changePassword } from '../services/auth/changePassword';
import { requestEmailChange } from '../services/auth/emailChange';
import { createRateLimiter } from '../services/rateLimits/rateLimiter';
import { parseIdParameter } from './parseIdParameter';

const EXPORT_RATE_LIMIT = {
  name: 'exports',
  maxCount: 20,
  windowSeconds: 3600,
};

export function createAccountsRouter(context: ServerContext): Router {
  const { db } = context;
  const router = Router();
  const exportLimiter = createRateLimiter(context, EXPORT_RATE_LIMIT);
  const exportQueue = createConcurrencyLimiter({
    name: 'exports',
    maxRunning: 1,
  });

  router.get('/operator', async (_request, response) => {
    response.json(await getOperatorContacts(db));
  });

  router.get('/plans', async (_request, response) => {
    response.json({ items: await listOfferedPlans(db) });
  });

  router.get('/me', async (request, response) => {
    response.json(await getUser(db, requireUserId(request)));
  });

  router.put('/me', async (request, response) => {
    const userId = requireUserId(request);
    const update = parseInput(userUpdateSchema, request.body);
    response.json(await updateProfile(db, userId, update));
  });

  router.post('/me/password', async (request, response) => {
    const caller = requireCaller(request);
    const change = parseInput(passwordChangeSchema, request.body);
    await changePassword(context, caller, change);
    response.status(204).end();
  });

  router.post('/me/email', async (request, response) => {
    const userId = requireUserId(request);
    const change = parseInput(emailChangeSchema, request.body);
    await requestEmailChange(context, userId, change);
    response.status(204).end();
  });

  router.get('/me/export', async (request, response) => {
    const userId = requireUserId(request);
    await exportLimiter.consume(userId);
    const json = await exportQueue.runTask(request, async () =>
      JSON.stringify(await exportUserData(context, userId), null, 2)
    );
    response.attachment(DATA_EXPORT_FILE_NAME).send(json);
  });

  router.post('/me/deletion', async (request, response) => {
    const userId = requireUserId(request);
    const deletion = parseInput(accountDeletionSchema, request.body);
    await deleteAccount(context, userId, deletion);
    response.status(204).end();
  });

  router.get('/subscription', async (request, response) => {
    response.json(await getSubscription(db, requireUserId(request)));
  });

  router.get('/tags', async (request, response) => {
    response.json({ items: await listTags(db, requireUserId(request)) });
  });

  router.get('/tags/:id', async (request, response) => {
    const userId = requireUserId(request);
    const tagId = parseIdParameter(request.params.id);
    response.json(await getTag(db, userId, tagId));
  });

  router.patch('/tags/:id', async (request, response) => {
    const userId = requireUserId(request);
    const tagId = parseIdParameter(request.params.id);
    const update = parseInput(tagUpdateSchema, request.body);
    response.json(await updateTag(db, userId, tagId, update));
  });

  router.post('/tags/:id/lost', async (request, response) => {
    const userId = requireUserId(request);
    const tagId = parseIdParameter(request.params.id);
    response.json(await declareTagLost(context, userId, tagId));
  });

  return router;
}
