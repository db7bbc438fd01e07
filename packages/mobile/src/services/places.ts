import type {
  Place,
  PlaceSearchQuery,
  PlaceSearchResponse,
} from '@voiela/shared';
import { sendRequest } from './http';

export function fetchPlaces(
  query: PlaceSearchQuery,
  signal: AbortSignal
): Promise<PlaceSearchResponse> {
  return sendRequest({ url: '/places', params: query, signal });
}

export function fetchPlace(placeId: string): Promise<Place> {
  return sendRequest({ url: `/places/${placeId}` });
}
