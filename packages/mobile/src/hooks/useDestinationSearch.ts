import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Coordinates, GeocodeResult } from '@voiela/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getDevice } from '../context/deviceServices';
import { fetchGeocodeResults } from '../services/geocoding';
import {
  addRecentSearch,
  useRecentSearchesStore,
} from '../stores/recentSearchesStore';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 200;

function buildGeocodeQuery(text: string, near?: Coordinates) {
  // Ranking needs no more than 0.01°, so the exact position is not sent.
  const roundedPosition = near && {
    lat: Number(near.lat.toFixed(2)),
    lng: Number(near.lng.toFixed(2)),
  };
  return queryOptions({
    queryKey: ['geocode', text, roundedPosition],
    queryFn: ({ signal }) => fetchGeocodeResults(text, roundedPosition, signal),
  });
}

interface DestinationSearchOptions {
  /** Ranks results near this position first. */
  near?: Coordinates;
  onSelect: (destination: GeocodeResult) => void;
}

/** The state that a DestinationField and its DestinationResults share. */
export function useDestinationSearch({
  near,
  onSelect,
}: DestinationSearchOptions) {
  const queryClient = useQueryClient();
  const { recentSearches } = useRecentSearchesStore();
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText, DEBOUNCE_DELAY_MS);
  const hasQuery = trimmedText !== '' && debouncedText !== '';

  const resultsQuery = useQuery({
    ...buildGeocodeQuery(debouncedText, near),
    enabled: hasQuery,
    placeholderData: keepPreviousData,
  });
  // The visible results can belong to earlier text, so a submission has its own lookup.
  const submission = useMutation({
    mutationFn: (submittedText: string) =>
      queryClient.fetchQuery(buildGeocodeQuery(submittedText, near)),
  });

  /** Also discards the result of a pending submission. */
  function changeText(newText: string): void {
    submission.reset();
    setText(newText);
  }

  function selectResult(result: GeocodeResult): void {
    Keyboard.dismiss();
    changeText('');
    addRecentSearch(result).catch(getDevice().reportError);
    onSelect(result);
  }

  /** Selects the best result for the current text, if there is one. */
  function submitText(): void {
    if (trimmedText === '') return;
    submission.mutate(trimmedText, {
      onSuccess: ([bestResult]) => bestResult && selectResult(bestResult),
    });
  }

  function clearRecentSearches(): void {
    useRecentSearchesStore.resetState().catch(getDevice().reportError);
  }

  return {
    text,
    hasQuery,
    resultsQuery,
    recentSearches,
    changeText,
    selectResult,
    submitText,
    clearRecentSearches,
  };
}

export type DestinationSearch = ReturnType<typeof useDestinationSearch>;
