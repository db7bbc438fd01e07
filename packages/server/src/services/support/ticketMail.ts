// Mails stored tickets to customer service, at least once each.

import { HOUR_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getOperator } from '../accounts/operator';
import { sendMail } from '../mail/mailer';
import { enqueueJob } from '../queue/enqueueJob';
import { selectAttachments } from './attachments';
import { describeDispute } from './disputes';
import { formatParisDateTime } from './formatParisDateTime';

export const TICKET_MAIL_JOB = 'send_ticket_mail';

export async function enqueueTicketMail(
  db: Database,
  ticketId: string
): Promise<void> {
  await enqueueJob(db, TICKET_MAIL_JOB, { ticketId }, { key: ticketId });
}

async function describeAuthor(
  db: Database,
  userId: string | null
): Promise<string> {
  if (userId === null) return 'Visiteur non connecté, adresse non vérifiée';
  const { customerRef, firstName, lastName } = await db
    .selectFrom('users')
    .select(['customerRef', 'firstName', 'lastName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return `Client ${customerRef}, ${firstName} ${lastName}`;
}

/** Quoting keeps a user's text from imitating the lines that the server writes. */
function quoteText(text: string): string {
  return text.replace(/^/gm, '> ');
}

export async function sendTicketMail(
  { config, db, getCurrentTime }: ServerContext,
  { ticketId }: { ticketId: string }
): Promise<void> {
  const ticket = await db
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', ticketId)
    .where('mailedAt', 'is', null)
    .executeTakeFirst();
  if (!ticket) return;

  const summaryLines = [
    `Demande ${ticket.reference}, reçue le ${formatParisDateTime(ticket.createdAt)}`,
    await describeAuthor(db, ticket.userId),
    `Répondre à ${ticket.email}`,
  ];
  const { userId, charge } = ticket;
  const disputeParagraphs =
    userId && charge ? [await describeDispute(db, userId, charge.id)] : [];
  await sendMail(config, {
    to: (await getOperator(db)).supportEmail,
    replyTo: ticket.email,
    subject: `[${ticket.reference}] ${ticket.subject}`,
    paragraphs: [
      summaryLines.join('\n'),
      ...disputeParagraphs,
      quoteText(ticket.message),
    ],
    attachments: await selectAttachments(db)
      .where('ticketId', '=', ticketId)
      .execute(),
  });
  await db
    .updateTable('tickets')
    .set({ mailedAt: getCurrentTime() })
    .where('id', '=', ticketId)
    .execute();
}

/**
 * Replaces the job of each ticket that has waited over an hour. That resets its
 * attempt count and backoff, so an outage of any length loses no mail.
 */
export async function requeueTicketMail({
  db,
  getCurrentTime,
}: ServerContext): Promise<void> {
  const tickets = await db
    .selectFrom('tickets')
    .select('id')
    .where('mailedAt', 'is', null)
    .where('createdAt', '<', new Date(getCurrentTime().getTime() - HOUR_MS))
    .execute();
  for (const { id } of tickets) await enqueueTicketMail(db, id);
}
