// A ticket is saved before it is sent, and leaves the outbox only once the
// server has it. Every attempt carries the same id.

import {
  ApiError,
  type DisputedCharge,
  type Ticket,
  type TicketFormValues,
} from '@voiela/shared';
import { v4 as createUuid } from 'uuid';
import { getDevice, type PickedFile } from '../context/deviceServices';
import { NetworkError } from '../helpers/errors';
import { useSendingTicketsStore } from '../stores/sendingTicketsStore';
import { getSignedInUserId } from '../stores/sessionStore';
import { useSupportStore, type OutboxTicket } from '../stores/supportStore';
import {
  deleteAttachment,
  getDraftKey,
  getTicketDraft,
  listOtherDrafts,
  saveSupportState,
} from './supportDrafts';
import { fetchTickets, postTicket } from './tickets';

const MAX_SENT_TICKETS = 100;

function findOutboxTicket(id: string): OutboxTicket | undefined {
  return useSupportStore.getState().outbox.find(ticket => ticket.id === id);
}

function listOtherOutboxTickets(id: string): OutboxTicket[] {
  return useSupportStore.getState().outbox.filter(ticket => ticket.id !== id);
}

function updateOutboxTicket(
  id: string,
  changes: Partial<OutboxTicket>
): Promise<void> {
  const outbox = useSupportStore
    .getState()
    .outbox.map(ticket =>
      ticket.id === id ? { ...ticket, ...changes } : ticket
    );
  return saveSupportState({ outbox });
}

/** Does nothing if `ticket` has left the outbox, as it does at sign-out. */
async function markTicketSent(ticket: Ticket): Promise<void> {
  const outboxTicket = findOutboxTicket(ticket.id);
  if (!outboxTicket) return;
  const sentTickets = [
    { ...ticket, authorId: outboxTicket.authorId },
    ...useSupportStore.getState().sentTickets,
  ];
  await saveSupportState({
    outbox: listOtherOutboxTickets(ticket.id),
    sentTickets: sentTickets.slice(0, MAX_SENT_TICKETS),
  });
  await deleteAttachment(outboxTicket.attachment);
}

async function markTicketFailed(id: string, error: unknown): Promise<void> {
  if (error instanceof NetworkError) {
    await updateOutboxTicket(id, { errorCode: null });
  } else if (error instanceof ApiError) {
    await updateOutboxTicket(id, { errorCode: error.code });
  } else {
    getDevice().reportError(error);
    await updateOutboxTicket(id, { errorCode: 'internal_error' });
  }
}

/** Shows ticket `id` as sending while `send` runs. One attempt is in flight at a time. */
async function runSendAttempt(
  id: string,
  send: () => Promise<Ticket>
): Promise<void> {
  const { ticketIds } = useSendingTicketsStore.getState();
  if (ticketIds.includes(id)) return;
  useSendingTicketsStore.setState({ ticketIds: [...ticketIds, id] });
  try {
    await markTicketSent(await send());
  } catch (error) {
    await markTicketFailed(id, error);
  } finally {
    useSendingTicketsStore.setState(state => ({
      ticketIds: state.ticketIds.filter(ticketId => ticketId !== id),
    }));
  }
}

/** Moves the draft for `charge` to the outbox, synchronously, then sends it. */
export function submitTicket(
  id: string,
  values: TicketFormValues,
  charge: DisputedCharge | null
): Promise<void> {
  return runSendAttempt(id, async () => {
    const draftKey = getDraftKey(charge);
    const ticket: OutboxTicket = {
      ...values,
      id,
      charge,
      authorId: getSignedInUserId(),
      secret: createUuid(),
      attachment: getTicketDraft(draftKey).attachment,
      createdAt: new Date().toISOString(),
      errorCode: null,
    };
    await saveSupportState({
      drafts: listOtherDrafts(draftKey),
      outbox: [ticket, ...listOtherOutboxTickets(id)],
    });
    return postTicket(ticket);
  });
}

export function retryTicket(ticket: OutboxTicket): Promise<void> {
  return runSendAttempt(ticket.id, () => postTicket(ticket));
}

export async function replaceOutboxAttachment(
  ticket: OutboxTicket,
  attachment: PickedFile | null
): Promise<void> {
  await updateOutboxTicket(ticket.id, { attachment });
  await deleteAttachment(ticket.attachment);
}

export async function discardTicket(ticket: OutboxTicket): Promise<void> {
  await saveSupportState({ outbox: listOtherOutboxTickets(ticket.id) });
  await deleteAttachment(ticket.attachment);
}

/** Fetches the user's tickets, and marks as sent those whose response was lost. */
export async function syncTickets(): Promise<Ticket[]> {
  const tickets = await fetchTickets();
  for (const ticket of tickets) await markTicketSent(ticket);
  return tickets;
}
