import * as yup from 'yup';
import { chargeIdSchema } from '../billing';
import {
  createTextSchema,
  emailSchema,
  uuidSchema,
  visitorSecretSchema,
} from '../core';

const MAX_TICKET_SUBJECT_LENGTH = 200;
const MAX_SUPPORT_TEXT_LENGTH = 5000;

const subjectSchema = createTextSchema(MAX_TICKET_SUBJECT_LENGTH).transform(
  (value: unknown) =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value
);

// Multipart encoding turns each line break into CRLF.
const multilineTextSchema = createTextSchema(MAX_SUPPORT_TEXT_LENGTH).transform(
  (value: unknown) =>
    typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value
);

const idempotencyFields = {
  id: uuidSchema,
  secret: visitorSecretSchema,
};

export const ticketFormSchema = yup.object({
  subject: subjectSchema,
  message: multilineTextSchema,
  // Ignored: a subscriber's reply goes to the address of their account.
  email: yup.string().default(''),
});

export const visitorTicketFormSchema = ticketFormSchema.shape({
  email: emailSchema,
});

export const ticketRequestSchema = ticketFormSchema.shape({
  ...idempotencyFields,
  chargeId: chargeIdSchema.optional(),
});

export const visitorTicketRequestSchema = ticketRequestSchema.shape({
  email: emailSchema,
});

export const suggestionFormSchema = yup.object({ text: multilineTextSchema });

export const suggestionRequestSchema =
  suggestionFormSchema.shape(idempotencyFields);

export type TicketFormValues = yup.InferType<typeof ticketFormSchema>;
export type TicketRequest = yup.InferType<typeof ticketRequestSchema>;
export type SuggestionRequest = yup.InferType<typeof suggestionRequestSchema>;
