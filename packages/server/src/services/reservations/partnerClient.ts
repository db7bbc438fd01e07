// The HTTP client of the parking partner. A response that fails validation is
// treated as no response.

import { MINUTE_MS, parseInput } from '@voiela/shared';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { Config } from '../../config/config';
import { requireSetting } from '../../config/requireSetting';
import type { ServerContext } from '../../context';
import { sendBearerRequest } from '../http/sendBearerRequest';
import { InputError } from '../imports/errors';
import {
  partnerBookingSchema,
  partnerConfirmationSchema,
  partnerQuoteSchema,
  partnerRefusalSchema,
  type BookingResult,
  type PartnerBookingRequest,
  type PartnerQuoteRequest,
  type RefusalResult,
} from './partnerProtocol';

const MAX_CAR_PARK_LIST_BYTES = 32 * 1024 * 1024;
// These report a wrong key or URL, or overload. None is a decision on the request.
const NON_REFUSAL_STATUSES = [401, 403, 404, 405, 407, 408, 429];

export function isPartnerConfigured(config: Config): boolean {
  return config.PARTNER_URL !== undefined && config.PARTNER_KEY !== undefined;
}

/** Throws `not_configured` if a setting is missing. */
export function requirePartnerSettings(config: Config) {
  return {
    url: requireSetting(config, 'PARTNER_URL'),
    key: requireSetting(config, 'PARTNER_KEY'),
  };
}

function isRefusalStatus(status: number): boolean {
  return (
    status >= 400 && status < 500 && !NON_REFUSAL_STATUSES.includes(status)
  );
}

function getSuccessBody({ status, data }: AxiosResponse<unknown>): unknown {
  if (status === 200 || status === 201) return data;
  throw new Error(`Unexpected HTTP status ${status}`);
}

/** Rejects only with `not_configured`. */
async function callPartner<Result>(
  { config, logger }: ServerContext,
  request: AxiosRequestConfig,
  parseResponse: (response: AxiosResponse<unknown>) => Result
): Promise<Result | RefusalResult | { status: 'no_response' }> {
  const settings = requirePartnerSettings(config);
  let response: AxiosResponse<unknown> | undefined;
  try {
    response = await sendBearerRequest(settings, {
      ...request,
      signal: AbortSignal.timeout(config.PARTNER_TIMEOUT_MS),
      validateStatus: null,
    });
    if (!isRefusalStatus(response.status)) return parseResponse(response);
    const { code, message } = parseInput(partnerRefusalSchema, response.data);
    return { status: 'refused', code, message };
  } catch (err) {
    const status = response?.status;
    if (status === 401 || status === 403) {
      logger.error({ status }, 'partner rejected PARTNER_KEY');
    } else {
      logger.warn({ err, status }, 'partner request failed');
    }
    return { status: 'no_response' };
  }
}

function parseBooking(
  id: string,
  response: AxiosResponse<unknown>
): BookingResult {
  const booking = parseInput(partnerBookingSchema, getSuccessBody(response));
  if (booking.id !== id)
    throw new Error('The response has another booking id.');
  if (booking.status === 'cancelled') return { status: 'cancelled' };
  const { accessCode, priceCents } = parseInput(
    partnerConfirmationSchema,
    response.data
  );
  return { status: 'confirmed', accessCode, priceCents };
}

export function fetchPartnerQuote(
  context: ServerContext,
  data: PartnerQuoteRequest
) {
  return callPartner(
    context,
    { method: 'POST', url: '/quotes', data },
    response => {
      const { priceCents, publicPriceCents } = parseInput(
        partnerQuoteSchema,
        getSuccessBody(response)
      );
      return {
        status: 'quoted' as const,
        prices: { priceCents, publicPriceCents },
      };
    }
  );
}

export function putBooking(
  context: ServerContext,
  id: string,
  data: PartnerBookingRequest
) {
  const request = { method: 'PUT', url: `/bookings/${id}`, data };
  return callPartner(context, request, response => parseBooking(id, response));
}

export function fetchBooking(context: ServerContext, id: string) {
  return callPartner(context, { url: `/bookings/${id}` }, response =>
    response.status === 404
      ? { status: 'absent' as const }
      : parseBooking(id, response)
  );
}

export function deleteBooking(context: ServerContext, id: string) {
  const request = { method: 'DELETE', url: `/bookings/${id}` };
  return callPartner(context, request, response => {
    const booking = parseBooking(id, response);
    if (booking.status === 'cancelled') return booking;
    throw new Error('The booking is not cancelled after DELETE.');
  });
}

/** Returns unvalidated items, so that the importer can reject them one by one. */
export async function fetchCarParkItems({
  config,
}: ServerContext): Promise<unknown[]> {
  const { data } = await sendBearerRequest(requirePartnerSettings(config), {
    url: '/car-parks',
    signal: AbortSignal.timeout(MINUTE_MS),
    maxContentLength: MAX_CAR_PARK_LIST_BYTES,
  }).catch((cause: unknown) => {
    throw new InputError(
      `GET /car-parks failed (${String(cause)}). Check PARTNER_URL and PARTNER_KEY.`
    );
  });
  const { items } = Object(data) as { items?: unknown };
  if (Array.isArray(items)) return items as unknown[];
  throw new InputError('The response to GET /car-parks has no "items" array.');
}
