// The hosted forgot-password and set-password pages.

import {
  ApiError,
  hasErrorCode,
  parseInput,
  passwordResetConfirmSchema,
  passwordResetSchema,
} from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../../context';
import { createMailLimiter } from '../../middleware/rateLimiting';
import {
  getPasswordLinkUser,
  setPasswordFromLink,
} from '../../services/auth/passwordLinks';
import { requestPasswordReset } from '../../services/auth/passwordMail';
import {
  getLinkToken,
  getPageLanguage,
  parseFormBody,
  sendPage,
} from './layout';
import {
  renderExpiredLinkPage,
  renderForgotPage,
  renderLinkSentPage,
  renderPasswordSavedPage,
  renderSetPasswordPage,
} from './passwordViews';

const setPasswordFormSchema = passwordResetConfirmSchema.pick(['password']);

export function createPasswordPagesRouter(context: ServerContext): Router {
  const router = Router();
  const resetLimiter = createMailLimiter(context, 'password_reset');

  router.get('/password/forgot', (request, response) => {
    sendPage(response, renderForgotPage(getPageLanguage(request)));
  });

  router.post('/password/forgot', parseFormBody, async (request, response) => {
    const language = getPageLanguage(request);
    try {
      const { email } = parseInput(passwordResetSchema, request.body);
      await resetLimiter.consume(request, email);
      await requestPasswordReset(context, email, language);
      sendPage(response, renderLinkSentPage(language));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      sendPage(
        response.status(error.status),
        renderForgotPage(language, error.code)
      );
    }
  });

  router.get('/password/set', async (request, response) => {
    const language = getPageLanguage(request);
    try {
      await getPasswordLinkUser(
        context.db,
        getLinkToken(request),
        context.getCurrentTime()
      );
      sendPage(response, renderSetPasswordPage(language));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_link')) throw error;
      sendPage(response.status(400), renderExpiredLinkPage(language));
    }
  });

  router.post('/password/set', parseFormBody, async (request, response) => {
    const language = getPageLanguage(request);
    try {
      const { password } = parseInput(setPasswordFormSchema, request.body);
      await setPasswordFromLink(context, getLinkToken(request), password);
      sendPage(response, renderPasswordSavedPage(language));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const page =
        error.code === 'invalid_link'
          ? renderExpiredLinkPage(language)
          : renderSetPasswordPage(language, true);
      sendPage(response.status(error.status), page);
    }
  });

  return router;
}
