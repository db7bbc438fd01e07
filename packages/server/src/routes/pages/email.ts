// The hosted page that confirms a new email address. Only its POST applies the
// change, because mail scanners open links.

import { hasErrorCode } from '@voiela/shared';
import { Router, type ErrorRequestHandler } from 'express';
import type { ServerContext } from '../../context';
import {
  confirmEmailChange,
  getEmailChange,
} from '../../services/auth/emailChange';
import {
  renderConfirmEmailPage,
  renderEmailChangedPage,
  renderExpiredEmailLinkPage,
} from './emailViews';
import { getLinkToken, getPageLanguage, sendPage } from './layout';

const handleInvalidLink: ErrorRequestHandler = (
  error,
  request,
  response,
  next
) => {
  if (!hasErrorCode(error, 'invalid_link')) return next(error);
  const page = renderExpiredEmailLinkPage(getPageLanguage(request));
  sendPage(response.status(400), page);
};

export function createEmailPagesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/email/confirm', async (request, response) => {
    const { newEmail } = await getEmailChange(
      context.db,
      getLinkToken(request),
      context.getCurrentTime()
    );
    const language = getPageLanguage(request);
    sendPage(response, renderConfirmEmailPage(language, newEmail));
  });

  router.post('/email/confirm', async (request, response) => {
    await confirmEmailChange(context, getLinkToken(request));
    sendPage(response, renderEmailChangedPage(getPageLanguage(request)));
  });

  return router.use('/email/confirm', handleInvalidLink);
}
