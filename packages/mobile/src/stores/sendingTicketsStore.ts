import { create } from 'zustand';

/** The outbox tickets with a request in flight. It is never saved. */
export const useSendingTicketsStore = create<{ ticketIds: string[] }>(() => ({
  ticketIds: [],
}));
