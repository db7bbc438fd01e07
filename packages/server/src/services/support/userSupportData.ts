// One user's support data, for the data export and account deletion.

import type { Suggestion, Ticket } from '@voiela/shared';
import type { Database } from '../../db/database';
import { selectSuggestions, toSuggestion } from './suggestions';
import { selectTickets, toTicket } from './tickets';

export async function listUserSupportData(
  db: Database,
  userId: string
): Promise<{ tickets: Ticket[]; suggestions: Suggestion[] }> {
  const ticketRows = await selectTickets(db)
    .where('userId', '=', userId)
    .execute();
  const suggestionRows = await selectSuggestions(db)
    .where('userId', '=', userId)
    .execute();
  return {
    tickets: ticketRows.map(toTicket),
    suggestions: suggestionRows.map(toSuggestion),
  };
}

/**
 * Deletes the user's tickets, attachments and suggestions, and the visitor
 * tickets that give the account's email. Call it before that email is replaced.
 */
export async function eraseUserSupportData(
  db: Database,
  userId: string
): Promise<void> {
  const emailQuery = db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId);
  await db
    .deleteFrom('tickets')
    .where('userId', 'is', null)
    .where('email', '=', emailQuery)
    .execute();
  await db.deleteFrom('tickets').where('userId', '=', userId).execute();
  await db.deleteFrom('suggestions').where('userId', '=', userId).execute();
}
