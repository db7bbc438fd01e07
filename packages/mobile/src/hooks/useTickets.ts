import type { Ticket } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { getDevice, type PickedFile } from '../context/deviceServices';
import {
  discardTicket,
  replaceOutboxAttachment,
  retryTicket,
  syncTickets,
} from '../services/ticketOutbox';
import { useSendingTicketsStore } from '../stores/sendingTicketsStore';
import { selectUserId, useSessionStore } from '../stores/sessionStore';
import { useSupportStore, type OutboxTicket } from '../stores/supportStore';
import { useUserQuery } from './useUserQuery';

export type UnsentTicket = OutboxTicket & { state: 'sending' | 'failed' };
export type TicketItem = Ticket | UnsentTicket;

/** A visitor's tickets stay visible after a sign-in on the same phone. */
function useAuthorFilter() {
  const userId = useSessionStore(selectUserId);
  return ({ authorId }: { authorId: string | null }) =>
    authorId === null || authorId === userId;
}

export function useUnsentTickets(): UnsentTicket[] {
  const isVisible = useAuthorFilter();
  const outbox = useSupportStore(state => state.outbox);
  const sendingIds = useSendingTicketsStore(state => state.ticketIds);
  return outbox.filter(isVisible).map(ticket => ({
    ...ticket,
    state: sendingIds.includes(ticket.id) ? 'sending' : 'failed',
  }));
}

/** Lists the unsent tickets, then those sent from any phone, newest first. */
export function useTickets() {
  const query = useUserQuery({
    queryKey: ['tickets'],
    queryFn: syncTickets,
    staleTime: 0,
  });
  const isVisible = useAuthorFilter();
  const unsentTickets = useUnsentTickets();
  const localTickets = useSupportStore(state => state.sentTickets).filter(
    isVisible
  );

  const localIds = new Set(
    [...unsentTickets, ...localTickets].map(({ id }) => id)
  );
  const remoteTickets = query.data?.filter(({ id }) => !localIds.has(id)) ?? [];
  const sentTickets = [...localTickets, ...remoteTickets].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
  const tickets: TicketItem[] = [...unsentTickets, ...sentTickets];
  return { tickets, query };
}

export function useUnsentTicketActions(ticket: UnsentTicket) {
  const { t } = useTranslation();

  /** Calls `onConfirmed` before the ticket disappears. */
  async function confirmDiscard(onConfirmed: () => void): Promise<void> {
    const isConfirmed = await getDevice().requestConfirmation({
      title: t('support.ticket.discardTitle'),
      message: t('support.ticket.discardMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed();
    await discardTicket(ticket);
  }

  return {
    confirmDiscard,
    retrySending: () => void retryTicket(ticket),
    setAttachment: (file: PickedFile | null) =>
      void replaceOutboxAttachment(ticket, file),
  };
}
