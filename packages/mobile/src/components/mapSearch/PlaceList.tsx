// The scrolling part of the map's sheet: filters, results and data credits.

import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaceResult } from '../../helpers/placeSearch';
import type { MapSearch } from '../../hooks/useMapSearch';
import { spacing } from '../../theme/theme';
import DataCredits from '../places/DataCredits';
import FilterRow from './FilterRow';
import PlaceRow from './PlaceRow';
import ResultSummary from './ResultSummary';
import SearchStatus from './SearchStatus';

interface PlaceListProps {
  search: MapSearch;
  onPlacePress: (placeId: string) => void;
  onAddressPress: () => void;
}

export default function PlaceList({
  search,
  onPlacePress,
  onAddressPress,
}: PlaceListProps) {
  const SheetScrollView = useBottomSheetScrollableCreator();
  const listRef = useRef<FlashListRef<PlaceResult>>(null);
  const { area, kind, results } = search;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [area, kind]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PlaceRow result={item} onPress={onPlacePress} />
      )}
      renderScrollComponent={SheetScrollView}
      // Otherwise a new sort order scrolls to follow the former first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {area && <FilterRow key={kind} search={search} />}
          <ResultSummary search={search} />
        </>
      }
      ListEmptyComponent={
        <SearchStatus search={search} onAddressPress={onAddressPress} />
      }
      ListFooterComponent={
        results.length > 0 ? <DataCredits kind={kind} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l, paddingBottom: spacing.xl },
});
