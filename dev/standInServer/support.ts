import { parseAttachmentUpload } from '@voiela/server/src/middleware/attachmentUpload';
import { HELP_ARTICLES } from '@voiela/server/src/services/support/help';
import {
  ApiError,
  buildAuthorKey,
  parseInput,
  suggestionRequestSchema,
  ticketRequestSchema,
  toDisputedCharge,
  visitorTicketRequestSchema,
  type Charge,
  type Suggestion,
  type Ticket,
} from '@voiela/shared';
import { Router, type Request } from 'express';
import type { AuthStandIn } from './auth';
import type { StandInSubscriber } from './subscriber';

// The real server recognises more formats, with a library that Jest cannot load.
const MIME_TYPE_BY_SIGNATURE = new Map([
  ['255044', 'application/pdf'],
  ['89504e', 'image/png'],
  ['ffd8ff', 'image/jpeg'],
]);

function detectMimeType(content: Buffer): string {
  const mimeType = MIME_TYPE_BY_SIGNATURE.get(content.toString('hex', 0, 3));
  if (!mimeType) {
    throw new ApiError(
      'unsupported_attachment',
      'attachment is not a photo or PDF.'
    );
  }
  return mimeType;
}

export function createSupportStandIn(
  auth: AuthStandIn,
  getBillingRecords: (subscriber: StandInSubscriber) => { charges: Charge[] }
) {
  const router = Router();
  /** Newest first. */
  const tickets: Ticket[] = [];
  const suggestions: Suggestion[] = [];
  const authorKeyById = new Map<string, string>();
  /** While `isResponseLost`, a ticket is stored and its connection is dropped. */
  const switches = { isResponseLost: false };

  function insertOnce<Item extends { id: string }>(
    items: Item[],
    authorKey: string,
    item: Item
  ): Item {
    const storedItem = items.find(({ id }) => id === item.id);
    if (!storedItem) {
      items.unshift(item);
      authorKeyById.set(item.id, authorKey);
    } else if (authorKeyById.get(item.id) !== authorKey) {
      throw new ApiError('id_conflict', `Id ${item.id} is already in use.`);
    }
    return storedItem ?? item;
  }

  function getDisputedCharge(request: Request, chargeId: string) {
    const { charges } = getBillingRecords(auth.requireSubscriber(request));
    const charge = charges.find(({ id }) => id === chargeId);
    if (!charge)
      throw new ApiError('not_found', `Charge ${chargeId} not found.`);
    return toDisputedCharge(charge);
  }

  router.get('/help', (_request, response) =>
    response.json({ items: HELP_ARTICLES })
  );

  router.post('/tickets', parseAttachmentUpload, (request, response) => {
    const user = request.get('authorization')
      ? auth.requireSubscriber(request).user
      : null;
    const input = parseInput(
      user ? ticketRequestSchema : visitorTicketRequestSchema,
      request.body
    );
    const { id, secret, email, subject, message } = input;
    const authorKey = buildAuthorKey(user?.id ?? null, secret, [
      email,
      subject,
      message,
    ]);
    const ticket = insertOnce(tickets, authorKey, {
      id,
      reference: `SC-${100_001 + tickets.length}`,
      subject,
      message,
      email: user?.email ?? email,
      attachmentUri: request.file ? `/tickets/${id}/attachment` : null,
      attachmentMimeType: request.file
        ? detectMimeType(request.file.buffer)
        : null,
      charge: input.chargeId
        ? getDisputedCharge(request, input.chargeId)
        : null,
      createdAt: new Date().toISOString(),
      state: 'sent',
    });
    if (switches.isResponseLost) request.socket.destroy();
    else response.json(ticket);
  });

  router.get('/tickets', (request, response) => {
    const { user } = auth.requireSubscriber(request);
    const authorKey = buildAuthorKey(user.id, undefined, []);
    response.json({
      items: tickets.filter(({ id }) => authorKeyById.get(id) === authorKey),
    });
  });

  router.post('/suggestions', (request, response) => {
    const userId = auth.getOptionalUserId(request);
    const { id, text, secret } = parseInput(
      suggestionRequestSchema,
      request.body
    );
    const suggestion = { id, text, createdAt: new Date().toISOString() };
    response.json(
      insertOnce(
        suggestions,
        buildAuthorKey(userId, secret, [text]),
        suggestion
      )
    );
  });

  return { router, tickets, suggestions, switches };
}
