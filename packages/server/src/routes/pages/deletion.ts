// The hosted page that deletes an account without the app.

import { ApiError, loginSchema, parseInput } from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../../context';
import { createSignInLimiter } from '../../middleware/signInLimiting';
import { deleteAccountByCredentials } from '../../services/accounts/deleteAccount';
import { renderDeletedPage, renderDeletionPage } from './deletionViews';
import { getPageLanguage, parseFormBody, sendPage } from './layout';

export function createDeletionPagesRouter(context: ServerContext): Router {
  const router = Router();
  const signInLimiter = createSignInLimiter(context);

  router.get('/account/delete', (request, response) => {
    sendPage(response, renderDeletionPage(getPageLanguage(request)));
  });

  router.post('/account/delete', parseFormBody, async (request, response) => {
    const language = getPageLanguage(request);
    try {
      const credentials = parseInput(loginSchema, request.body);
      await signInLimiter.runAttempt(request, () =>
        deleteAccountByCredentials(context, credentials, language)
      );
      sendPage(response, renderDeletedPage(language));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      sendPage(
        response.status(error.status),
        renderDeletionPage(language, error.code)
      );
    }
  });

  return router;
}
