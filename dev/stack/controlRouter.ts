// The endpoints under /dev that the preview's panel and the browser tests call.

import { randomInt } from 'node:crypto';
import type { SmtpInbox } from '@voiela/server/src/__tests__/support/smtpInbox';
import type { ServerContext } from '@voiela/server/src/context';
import { ACCESS_TOKEN_TTL_MS } from '@voiela/server/src/services/auth/sessions';
import { Router } from 'express';
import {
  buildDemoSubscriberRow,
  importDemoSubscribers,
} from '../demo/subscribers';
import { runCommand, runImport } from '../demo/runCommand';

export function createControlRouter(
  context: ServerContext,
  inbox: SmtpInbox
): Router {
  const router = Router();

  router.get('/mail', (_request, response) => {
    const messages = inbox.messages.map(({ to, subject, text }) => ({
      to: to?.[0]?.address,
      subject,
      text,
    }));
    response.json(messages.reverse());
  });

  router.post('/users/:id/expire-access-token', async (request, response) => {
    await context.db
      .updateTable('authTokens')
      .set({ issuedAt: new Date(Date.now() - ACCESS_TOKEN_TTL_MS) })
      .where('userId', '=', request.params.id)
      .execute();
    response.json({});
  });

  router.post('/users/:id/expire-session', async (request, response) => {
    await context.db
      .deleteFrom('authSessions')
      .where('userId', '=', request.params.id)
      .execute();
    response.json({});
  });

  // Imports a new subscriber, so that a test can change data that no other reads.
  router.post('/subscribers', async (_request, response) => {
    const number = randomInt(1e9, 1e10);
    const row = buildDemoSubscriberRow({
      customer_ref: `E${number}`,
      email: `test${number}@example.org`,
      tag_number: `9${number}`,
    });
    const [user] = await importDemoSubscribers(context, [row]);
    response.json({ ...user, tagNumber: row.tag_number });
  });

  router.post('/ops', async (request, response) => {
    const { args } = request.body as { args: string[] };
    response.json({ output: await runCommand(context, args) });
  });

  router.post('/import/:kind', async (request, response) => {
    const { content } = request.body as { content: string };
    response.json({
      output: await runImport(context, request.params.kind, content),
    });
  });

  return router;
}
