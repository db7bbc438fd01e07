// Drafts, unsent tickets and the tickets sent from this phone. They share one
// storage entry, so that a ticket moves between them in one write.

import type { DisputedCharge, Ticket, TicketFormValues } from '@voiela/shared';
import * as yup from 'yup';
import type { PickedFile } from '../context/deviceServices';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

export interface TicketDraft extends TicketFormValues {
  /** Identifies the form: the contact form, or the dispute of one charge. */
  key: string;
  attachment: PickedFile | null;
}

/** It is `failed` unless a request is in flight, so a kill in mid-send leaves it failed. */
export interface OutboxTicket extends TicketFormValues {
  id: string;
  /** Null for a visitor. */
  authorId: string | null;
  /** Lets a visitor repeat the request. It is discarded once the ticket is sent. */
  secret: string;
  attachment: PickedFile | null;
  charge: DisputedCharge | null;
  createdAt: string;
  /** Why the last attempt was refused. Null if it received no response. */
  errorCode: string | null;
}

export interface SupportState {
  drafts: TicketDraft[];
  outbox: OutboxTicket[];
  sentTickets: (Ticket & { authorId: string | null })[];
  /** The id changes with the text, so that only a true retry repeats it. */
  suggestionDraft: { id: string; text: string } | null;
}

const textSchema = yup.string().defined();
const formFields = {
  subject: textSchema,
  message: textSchema,
  email: textSchema,
};

const attachmentSchema = yup
  .object({
    path: textSchema,
    mimeType: textSchema,
    sizeBytes: yup.number().required(),
  })
  .nullable()
  .defined();

const ticketFields = {
  ...formFields,
  id: textSchema,
  authorId: textSchema.nullable(),
  createdAt: textSchema.datetime(),
  charge: yup
    .object({
      id: textSchema,
      kind: textSchema,
      label: textSchema,
      occurredAt: textSchema.datetime(),
      amountCents: yup.number().required(),
    })
    .nullable()
    .defined(),
};

export const useSupportStore = createPersistedStore<SupportState>({
  name: 'support',
  initialState: {
    drafts: [],
    outbox: [],
    sentTickets: [],
    suggestionDraft: null,
  },
  fieldSchemas: {
    drafts: createStoredListSchema(
      yup.object({
        ...formFields,
        key: textSchema,
        attachment: attachmentSchema,
      })
    ),
    outbox: createStoredListSchema(
      yup.object({
        ...ticketFields,
        secret: textSchema,
        attachment: attachmentSchema,
        errorCode: textSchema.nullable(),
      })
    ),
    sentTickets: createStoredListSchema(
      yup.object({
        ...ticketFields,
        reference: textSchema,
        attachmentMimeType: textSchema.nullable(),
        state: textSchema.oneOf(['sent']),
      })
    ),
    suggestionDraft: yup.object({ id: textSchema, text: textSchema }),
  },
});
