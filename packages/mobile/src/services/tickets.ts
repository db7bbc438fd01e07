import {
  ApiError,
  MINUTE_MS,
  type ListResponse,
  type Ticket,
} from '@voiela/shared';
import type { AxiosRequestConfig } from 'axios';
import { getDevice } from '../context/deviceServices';
import { getSignedInUserId } from '../stores/sessionStore';
import type { OutboxTicket } from '../stores/supportStore';
import { sendRequest } from './http';
import { executeRequest } from './transport';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export async function fetchTickets(): Promise<Ticket[]> {
  return (await sendRequest<ListResponse<Ticket>>({ url: '/tickets' })).items;
}

async function buildTicketRequest(
  ticket: OutboxTicket
): Promise<AxiosRequestConfig> {
  const { id, subject, message, email, secret, charge, attachment } = ticket;
  const fields = {
    id,
    subject,
    message,
    ...(ticket.authorId === null && { email, secret }),
    ...(charge && { chargeId: charge.id }),
  };
  const request = { method: 'POST', url: '/tickets' };
  if (!attachment) return { ...request, data: fields };

  const { files } = getDevice();
  // A phone reports the upload of a missing file as a network error.
  if (!(await files.hasFile(attachment.path))) {
    throw new ApiError(
      'unsupported_attachment',
      'The attachment file is missing.'
    );
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await files.appendToForm(form, 'attachment', attachment);
  return { ...request, data: form, timeout: UPLOAD_TIMEOUT_MS };
}

/** Sends `ticket` as its author only. A visitor's goes without a token. */
export async function postTicket(ticket: OutboxTicket): Promise<Ticket> {
  const request = await buildTicketRequest(ticket);
  if (ticket.authorId === null) return executeRequest(request);
  if (ticket.authorId !== getSignedInUserId()) {
    throw new ApiError('unauthorized', "The ticket's author is not signed in.");
  }
  return sendRequest(request);
}
