import {
  ApiError,
  computeQuoteExpiry,
  findPeriodErrorCode,
  toReservedPlace,
  type QuoteRequest,
  type ReservationQuote,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getPlaceRecord } from '../places/getPlace';
import { fetchPartnerQuote, requirePartnerSettings } from './partnerClient';

export async function createQuote(
  context: ServerContext,
  request: QuoteRequest
): Promise<ReservationQuote> {
  requirePartnerSettings(context.config);
  const now = context.getCurrentTime();
  const errorCode = findPeriodErrorCode(request, now);
  if (errorCode) {
    throw new ApiError(
      errorCode,
      'from and to are outside the reservable range.'
    );
  }
  const { place, sourceRef } = await getPlaceRecord(context, request.placeId);
  if (place.kind !== 'partner_parking') {
    throw new ApiError('not_found', 'placeId is not a partner car park.');
  }

  const startsAt = new Date(request.from);
  const endsAt = new Date(request.to);
  const period = { from: startsAt.toISOString(), to: endsAt.toISOString() };
  const result = await fetchPartnerQuote(context, {
    ...period,
    carParkId: sourceRef,
  });
  if (result.status === 'refused') {
    throw new ApiError('partner_refused', result.message);
  }
  if (result.status === 'no_response') {
    throw new ApiError(
      'partner_unavailable',
      'The partner gave no valid quote.'
    );
  }

  const terms = {
    ...result.prices,
    placeId: place.id,
    place: toReservedPlace(place),
  };
  const expiresAt = computeQuoteExpiry(period.from, now);
  const { id } = await context.db
    .insertInto('reservationQuotes')
    .values({
      ...terms,
      partnerCarParkId: sourceRef,
      startsAt,
      endsAt,
      expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, ...terms, ...period, expiresAt: expiresAt.toISOString() };
}

/** Deletes the quote and returns its terms, or throws `quote_expired`. */
export function consumeQuote(trx: Database, quoteId: string, now: Date) {
  return trx
    .deleteFrom('reservationQuotes')
    .where('id', '=', quoteId)
    .where('expiresAt', '>', now)
    .returning([
      'placeId',
      'place',
      'partnerCarParkId',
      'startsAt',
      'endsAt',
      'priceCents',
      'publicPriceCents',
    ])
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('quote_expired', 'quoteId is expired, used or unknown.')
    );
}
