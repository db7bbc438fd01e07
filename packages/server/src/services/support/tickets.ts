import type { Ticket } from '@voiela/shared';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/database';

const MAX_LISTED_TICKETS = 100;

/** Newest first, without the attachment's content. */
export function selectTickets(db: Database) {
  return db
    .selectFrom('tickets')
    .leftJoin('ticketAttachments', 'ticketId', 'tickets.id')
    .selectAll('tickets')
    .select('mimeType as attachmentMimeType')
    .orderBy('createdAt', 'desc')
    .orderBy('reference', 'desc');
}

export type TicketRow = InferResult<ReturnType<typeof selectTickets>>[number];

export function toTicket(row: TicketRow): Ticket {
  const { id, reference, subject, message, email, attachmentMimeType, charge } =
    row;
  return {
    id,
    reference,
    subject,
    message,
    email,
    attachmentUri: attachmentMimeType ? `/tickets/${id}/attachment` : null,
    attachmentMimeType,
    charge,
    createdAt: row.createdAt.toISOString(),
    state: 'sent',
  };
}

export async function listTickets(
  db: Database,
  userId: string
): Promise<Ticket[]> {
  const rows = await selectTickets(db)
    .where('userId', '=', userId)
    .limit(MAX_LISTED_TICKETS)
    .execute();
  return rows.map(toTicket);
}

/** Lists every author's tickets, for the operator. */
export function listRecentTickets(db: Database, since: Date, limit: number) {
  return selectTickets(db)
    .leftJoin('users', 'users.id', 'userId')
    .select('customerRef')
    .where('createdAt', '>=', since)
    .limit(limit)
    .execute();
}
