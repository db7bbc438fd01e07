import type {
  TripPlan,
  TripPlanRequest,
  TripStopsRequest,
  TripStopsResponse,
} from '@voiela/shared';
import { sendRequest } from './http';

export function fetchTripPlan(
  data: TripPlanRequest,
  signal: AbortSignal
): Promise<TripPlan> {
  return sendRequest({ method: 'POST', url: '/trips/plan', data, signal });
}

export function fetchTripStops(
  data: TripStopsRequest,
  signal: AbortSignal
): Promise<TripStopsResponse> {
  return sendRequest({ method: 'POST', url: '/trips/stops', data, signal });
}
