import {
  loginSchema,
  parseInput,
  passwordResetConfirmSchema,
  passwordResetSchema,
  refreshSchema,
  refreshTokenSchema,
} from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createMailLimiter } from '../middleware/rateLimiting';
import { createSignInLimiter } from '../middleware/signInLimiting';
import { setPasswordFromLink } from '../services/auth/passwordLinks';
import { requestPasswordReset } from '../services/auth/passwordMail';
import { endSession, refreshSession } from '../services/auth/sessions';
import { signIn } from '../services/auth/signIn';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();
  const signInLimiter = createSignInLimiter(context);
  const resetLimiter = createMailLimiter(context, 'password_reset');

  router.post('/auth/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    response.json(
      await signInLimiter.runAttempt(request, () =>
        signIn(context, credentials)
      )
    );
  });

  router.post('/auth/refresh', async (request, response) => {
    const refreshRequest = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshRequest));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    await endSession(context.db, refreshToken);
    response.status(204).end();
  });

  router.post('/auth/password-reset', async (request, response) => {
    const { email, language } = parseInput(passwordResetSchema, request.body);
    await resetLimiter.consume(request, email);
    await requestPasswordReset(context, email, language);
    response.status(204).end();
  });

  router.post('/auth/password-reset/confirm', async (request, response) => {
    const { token, password } = parseInput(
      passwordResetConfirmSchema,
      request.body
    );
    await setPasswordFromLink(context, token, password);
    response.status(204).end();
  });

  return router;
}
