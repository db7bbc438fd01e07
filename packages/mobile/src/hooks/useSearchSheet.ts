import { useState } from 'react';
import { useMapSheet, type SnapPointName } from './useMapSheet';

/** Map search's sheet. It shows the results, the address picker or a group of places. */
export function useSearchSheet() {
  const sheet = useMapSheet();
  const [isPickingAddress, setIsPickingAddress] = useState(false);
  const [groupPlaceIds, setGroupPlaceIds] = useState<string[]>([]);

  /** The address picker exists only in an expanded sheet. */
  function setSnapPoint(snapPoint: SnapPointName): void {
    sheet.setSnapPoint(snapPoint);
    if (snapPoint !== 'expanded') setIsPickingAddress(false);
  }

  return {
    ...sheet,
    setSnapPoint,
    isPickingAddress,
    groupPlaceIds,
    toggleList: () =>
      setSnapPoint(sheet.snapPoint === 'expanded' ? 'half' : 'expanded'),
    showAddressPicker: () => {
      setIsPickingAddress(true);
      setSnapPoint('expanded');
    },
    showGroup: (placeIds: string[]) => {
      setGroupPlaceIds(placeIds);
      setSnapPoint('half');
    },
    showResults: () => {
      setGroupPlaceIds([]);
      if (sheet.snapPoint === 'expanded') setSnapPoint('half');
    },
  };
}

export type SearchSheetState = ReturnType<typeof useSearchSheet>;
