import { skipToken, useQuery } from '@tanstack/react-query';
import {
  MINUTE_MS,
  priceTrip,
  type TripPlan,
  type TripPlanRequest,
} from '@voiela/shared';
import { useMemo } from 'react';
import { simplifyRoute } from '../helpers/routeShapes';
import { fetchTripPlan, fetchTripStops } from '../services/trips';
import type { TripLegs } from '../stores/savedTripsStore';

const TRIP_STALE_TIME_MS = 10 * MINUTE_MS;

interface TripRequest extends TripPlanRequest {
  isReturnTrip: boolean;
}

/** Each way has its own route and tolls, so each is its own request. */
function fetchTripLegs(
  { isReturnTrip, ...request }: TripRequest,
  signal: AbortSignal
): Promise<TripLegs> {
  const { origin, destination } = request;
  const returnRequest = {
    ...request,
    origin: destination,
    destination: origin,
  };
  return Promise.all([
    fetchTripPlan(request, signal),
    ...(isReturnTrip ? [fetchTripPlan(returnRequest, signal)] : []),
  ]);
}

/** The user's own `unitPriceMilliEuro` is applied on the phone, without a request. */
export function useTripLegs(
  request: TripRequest | undefined,
  unitPriceMilliEuro: number | undefined
) {
  function applyUnitPrice(leg: TripPlan): TripPlan {
    return unitPriceMilliEuro === undefined
      ? leg
      : priceTrip(leg, { unitPriceMilliEuro, unitPriceSource: 'user' });
  }

  return useQuery({
    queryKey: ['tripLegs', request],
    queryFn: request
      ? ({ signal }) => fetchTripLegs(request, signal)
      : skipToken,
    staleTime: TRIP_STALE_TIME_MS,
    select: ([outboundLeg, ...returnLegs]): TripLegs => [
      applyUnitPrice(outboundLeg),
      ...returnLegs.map(applyUnitPrice),
    ],
  });
}

export function useTripStops(leg: TripPlan | undefined) {
  const polyline = leg?.polyline;
  const fuel = leg?.vehicle.fuel;
  const request = useMemo(
    () => polyline && fuel && { polyline: simplifyRoute(polyline), fuel },
    [polyline, fuel]
  );
  return useQuery({
    queryKey: ['tripStops', request],
    queryFn: request
      ? ({ signal }) => fetchTripStops(request, signal)
      : skipToken,
    staleTime: TRIP_STALE_TIME_MS,
  });
}
