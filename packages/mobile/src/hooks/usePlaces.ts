import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PlaceSearchQuery, PlaceSearchResponse } from '@voiela/shared';
import { fetchPlace, fetchPlaces } from '../services/places';
import { useIsOnline } from './useIsOnline';

const SEARCH_QUERY_KEY = ['placeSearch'];

/** Does not search while offline, or without `query`. */
export function usePlaceSearch(query: PlaceSearchQuery | undefined) {
  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, query],
    queryFn: query ? ({ signal }) => fetchPlaces(query, signal) : skipToken,
    enabled: useIsOnline(),
  });
}

/** Starts from the newest search that holds the place, so it also shows offline. */
export function usePlace(placeId: string) {
  const queryClient = useQueryClient();

  function findInSearches() {
    return queryClient
      .getQueriesData<PlaceSearchResponse>({ queryKey: SEARCH_QUERY_KEY })
      .map(([queryKey, response]) => ({
        place: response?.items.find(({ id }) => id === placeId),
        updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
      }))
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .find(({ place }) => place);
  }

  return useQuery({
    queryKey: ['place', placeId],
    queryFn: () => fetchPlace(placeId),
    initialData: () => findInSearches()?.place,
    initialDataUpdatedAt: () => findInSearches()?.updatedAt,
  });
}
