// Map search: a full-bleed map under the sheet that holds the search and its results.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { PlaceKind } from '@voiela/shared';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import MapSheet from '../../components/map/MapSheet';
import MapControls from '../../components/mapSearch/MapControls';
import PlacesMap from '../../components/mapSearch/PlacesMap';
import SearchSheetContent from '../../components/mapSearch/SearchSheetContent';
import { useMapSearch } from '../../hooks/useMapSearch';
import { useSearchSheet } from '../../hooks/useSearchSheet';

type MapSearchScreenProps = StaticScreenProps<{ kind: PlaceKind } | undefined>;

export default function MapSearchScreen({ route }: MapSearchScreenProps) {
  const navigation = useNavigation();
  const search = useMapSearch(route.params?.kind ?? 'car_park');
  const sheet = useSearchSheet();

  const openPlace = useCallback(
    (placeId: string): void => navigation.navigate('PlaceDetail', { placeId }),
    [navigation]
  );

  function changeKind(kind: PlaceKind): void {
    if (search.hasUserMovedMap && search.isOnline) search.searchVisibleArea();
    navigation.setParams({ kind });
  }

  function searchVisibleArea(): void {
    sheet.showResults();
    search.searchVisibleArea();
  }

  function searchNearUser(): void {
    sheet.showResults();
    search.searchNearUser(sheet.showAddressPicker);
  }

  return (
    <View onLayout={sheet.onLayout} style={styles.screen}>
      <PlacesMap
        search={search}
        width={sheet.mapWidth}
        padding={sheet.mapPadding}
        onPlacePress={openPlace}
        onGroupPress={sheet.showGroup}
      />
      <MapControls
        search={search}
        onAreaPress={searchVisibleArea}
        onNearMePress={searchNearUser}
      />
      <MapSheet
        snapPoints={sheet.snapPoints}
        snapPoint={sheet.snapPoint}
        onSnapPointChange={sheet.setSnapPoint}
      >
        <SearchSheetContent
          search={search}
          sheet={sheet}
          onKindChange={changeKind}
          onPlacePress={openPlace}
        />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
