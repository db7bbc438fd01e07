// Chooses what the sheet of Map search shows.

import type { LabeledPosition, PlaceKind } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import type { MapSearch } from '../../hooks/useMapSearch';
import type { SearchSheetState } from '../../hooks/useSearchSheet';
import DestinationPicker from '../map/DestinationPicker';
import PlaceGroup from './PlaceGroup';
import PlaceList from './PlaceList';
import PositionFailureBanner from './PositionFailureBanner';
import SearchHeader from './SearchHeader';

interface SearchSheetContentProps {
  search: MapSearch;
  sheet: SearchSheetState;
  onKindChange: (kind: PlaceKind) => void;
  onPlacePress: (placeId: string) => void;
}

export default function SearchSheetContent({
  search,
  sheet,
  onKindChange,
  onPlacePress,
}: SearchSheetContentProps) {
  const { t } = useTranslation();

  function selectDestination(destination: LabeledPosition): void {
    search.searchNearDestination(destination);
    sheet.showResults();
  }

  if (sheet.isPickingAddress) {
    return (
      <DestinationPicker
        label={t('places.search.destination')}
        near={search.position ?? search.area?.center}
        onSelect={selectDestination}
        onCancel={sheet.showResults}
      >
        {search.positionFailure && (
          <PositionFailureBanner failure={search.positionFailure} />
        )}
      </DestinationPicker>
    );
  }

  const group = search.results.filter(({ id }) =>
    sheet.groupPlaceIds.includes(id)
  );
  if (group.length > 1) {
    return (
      <PlaceGroup
        results={group}
        onPlacePress={onPlacePress}
        onClose={sheet.showResults}
      />
    );
  }

  return (
    <>
      <SearchHeader
        search={search}
        isListShown={sheet.snapPoint === 'expanded'}
        onDestinationPress={sheet.showAddressPicker}
        onListToggle={sheet.toggleList}
        onKindChange={onKindChange}
      />
      <PlaceList
        search={search}
        onPlacePress={onPlacePress}
        onAddressPress={sheet.showAddressPicker}
      />
    </>
  );
}
