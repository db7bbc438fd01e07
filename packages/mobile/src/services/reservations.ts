import {
  RESERVATION_SECRET_HEADER,
  type ListResponse,
  type QuoteRequest,
  type Reservation,
  type ReservationQuote,
  type ReservationRequest,
} from '@voiela/shared';
import { sendRequest } from './http';
import { executeRequest } from './transport';

export function fetchQuote(data: QuoteRequest): Promise<ReservationQuote> {
  return sendRequest({ method: 'POST', url: '/reservations/quote', data });
}

/** A request with a secret carries no token, so a sign-in does not change its owner. */
export function postReservation(
  data: ReservationRequest
): Promise<Reservation> {
  const config = { method: 'POST', url: '/reservations', data };
  return data.secret ? executeRequest(config) : sendRequest(config);
}

export async function fetchReservations(): Promise<Reservation[]> {
  const { items } = await sendRequest<ListResponse<Reservation>>({
    url: '/reservations',
  });
  return items;
}

function sendAsOwner(
  method: 'GET' | 'DELETE',
  id: string,
  secret: string | null
): Promise<Reservation> {
  const config = { method, url: `/reservations/${id}` };
  return secret
    ? executeRequest({
        ...config,
        headers: { [RESERVATION_SECRET_HEADER]: secret },
      })
    : sendRequest(config);
}

export function fetchReservation(id: string, secret: string | null) {
  return sendAsOwner('GET', id, secret);
}

export function deleteReservation(id: string, secret: string | null) {
  return sendAsOwner('DELETE', id, secret);
}
