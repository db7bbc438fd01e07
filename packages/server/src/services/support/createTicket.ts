import { createHash } from 'node:crypto';
import {
  ApiError,
  buildAuthorKey,
  type Ticket,
  type TicketRequest,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import { getUser } from '../accounts/users';
import { hashSecret } from '../auth/secrets';
import { consumeInTransaction, type Sender } from '../rateLimits/rateLimiter';
import type { Attachment } from './attachments';
import { getDisputedCharge } from './disputes';
import { enqueueTicketMail } from './ticketMail';
import { selectTickets, toTicket } from './tickets';

const TICKET_RATE_LIMIT = {
  name: 'tickets',
  maxCount: 20,
  windowSeconds: 3600,
};

function hashAuthorKey(
  userId: string | null,
  { secret, email, subject, message }: TicketRequest,
  attachment: Attachment | undefined
): Buffer {
  const attachmentHash = createHash('sha256')
    .update(attachment?.content ?? '')
    .digest('hex');
  return hashSecret(
    buildAuthorKey(userId, secret, [email, subject, message, attachmentHash])
  );
}

/**
 * Stores a ticket with its attachment and mail job, once per `request.id`. A
 * repeat by its author returns the stored ticket and uses no rate limit.
 */
export async function createTicket(
  { db, getCurrentTime }: ServerContext,
  { userId, rateLimitKey }: Sender,
  request: TicketRequest,
  attachment: Attachment | undefined
): Promise<Ticket> {
  const { id, subject, message } = request;
  const authorKeyHash = hashAuthorKey(userId, request, attachment);
  const { email } = userId === null ? request : await getUser(db, userId);
  const charge = await getDisputedCharge(db, userId, request.chargeId);

  await db.transaction().execute(async trx => {
    const insertedRow = await trx
      .insertInto('tickets')
      .values({
        id,
        userId,
        authorKeyHash,
        email,
        subject,
        message,
        charge,
        createdAt: getCurrentTime(),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return;

    await consumeInTransaction(trx, TICKET_RATE_LIMIT, rateLimitKey);
    if (attachment) {
      await trx
        .insertInto('ticketAttachments')
        .values({ ticketId: id, ...attachment })
        .execute();
    }
    await enqueueTicketMail(trx, id);
  });

  const row = await selectTickets(db)
    .where('id', '=', id)
    .where('authorKeyHash', '=', authorKeyHash)
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', `Ticket id ${id} is already in use.`)
    );
  return toTicket(row);
}
