import type { GeocodeResult } from '@voiela/shared';
import * as yup from 'yup';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

const MAX_RECENT_SEARCHES = 8;

const geocodeResultSchema = yup.object({
  kind: yup.string().oneOf(['town', 'street', 'address']).required(),
  label: yup.string().required(),
  name: yup.string().required(),
  area: yup.string().defined(),
  lat: yup.number().required(),
  lng: yup.number().required(),
});

export const useRecentSearchesStore = createPersistedStore<{
  /** Newest first. */
  recentSearches: GeocodeResult[];
}>({
  name: 'recentSearches',
  initialState: { recentSearches: [] },
  fieldSchemas: { recentSearches: createStoredListSchema(geocodeResultSchema) },
});

export function addRecentSearch(result: GeocodeResult): Promise<void> {
  const otherSearches = useRecentSearchesStore
    .getState()
    .recentSearches.filter(({ label }) => label !== result.label);
  return useRecentSearchesStore.saveState({
    recentSearches: [result, ...otherSearches].slice(0, MAX_RECENT_SEARCHES),
  });
}
