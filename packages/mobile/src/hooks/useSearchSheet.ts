import { useState } from 'react';
import { useMapSheet, type SheetStop } from './useMapSheet';

/** Map search's sheet. It shows the results, the address picker or a group of places. */
export function useSearchSheet() {
  const sheet = useMapSheet();
  const [isPickingAddress, setIsPickingAddress] = useState(false);
  const [groupPlaceIds, setGroupPlaceIds] = useState<string[]>([]);

  /** The address picker exists only in an expanded sheet. */
  function setStop(stop: SheetStop): void {
    sheet.setStop(stop);
    if (stop !== 'expanded') setIsPickingAddress(false);
  }

  return {
    ...sheet,
    setStop,
    isPickingAddress,
    groupPlaceIds,
    toggleList: () => setStop(sheet.stop === 'expanded' ? 'half' : 'expanded'),
    showAddressPicker: () => {
      setIsPickingAddress(true);
      setStop('expanded');
    },
    showGroup: (placeIds: string[]) => {
      setGroupPlaceIds(placeIds);
      setStop('half');
    },
    showResults: () => {
      setGroupPlaceIds([]);
      if (sheet.stop === 'expanded') setStop('half');
    },
  };
}

export type SearchSheetState = ReturnType<typeof useSearchSheet>;
