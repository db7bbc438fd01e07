import {
  parseInput,
  suggestionRequestSchema,
  ticketRequestSchema,
  visitorTicketRequestSchema,
} from '@voiela/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { acceptAttachmentUpload } from '../middleware/uploadLimiting';
import { getOptionalUserId, requireUserId } from '../middleware/authentication';
import { getSender } from '../middleware/rateLimiting';
import {
  getAuthorAttachment,
  parseAttachment,
} from '../services/support/attachments';
import { createTicket } from '../services/support/createTicket';
import { HELP_ARTICLES } from '../services/support/help';
import { createSuggestion } from '../services/support/suggestions';
import { listTickets } from '../services/support/tickets';
import { parseIdParameter } from './parseIdParameter';

export function createSupportRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/help', (_request, response) => {
    response.json({ items: HELP_ARTICLES });
  });

  router.post(
    '/tickets',
    acceptAttachmentUpload(async (request, response) => {
      const sender = getSender(request);
      const input = parseInput(
        sender.userId ? ticketRequestSchema : visitorTicketRequestSchema,
        request.body
      );
      const attachment =
        request.file && (await parseAttachment(request.file.buffer));
      response.json(await createTicket(context, sender, input, attachment));
    })
  );

  router.get('/tickets', async (request, response) => {
    response.json({
      items: await listTickets(context.db, requireUserId(request)),
    });
  });

  router.get('/tickets/:id/attachment', async (request, response) => {
    const { filename, contentType, content } = await getAuthorAttachment(
      context.db,
      parseIdParameter(request.params.id),
      getOptionalUserId(request),
      request.get('x-ticket-secret')
    );
    response.attachment(filename).type(contentType).send(content);
  });

  router.post('/suggestions', async (request, response) => {
    const sender = getSender(request);
    const input = parseInput(suggestionRequestSchema, request.body);
    response.json(await createSuggestion(context, sender, input));
  });

  return router;
}
