// The bottom sheet over a full-bleed map. useMapSheet holds its state.

import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import {
  HEIGHT_PERCENT_BY_STOP,
  SHEET_STOPS,
  type SheetStop,
} from '../../hooks/useMapSheet';
import MapSheetBackground from './MapSheetBackground';
import MapSheetHandle from './MapSheetHandle';

const SNAP_POINTS = SHEET_STOPS.map(stop => `${HEIGHT_PERCENT_BY_STOP[stop]}%`);

interface MapSheetProps {
  stop: SheetStop;
  /** Called after a drag, and with 'half' by Android's back button while expanded. */
  onStopChange: (stop: SheetStop) => void;
  /** Scrolling content needs @gorhom/bottom-sheet's own scroll views. */
  children: ReactNode;
}

export default function MapSheet({
  stop,
  onStopChange,
  children,
}: MapSheetProps) {
  useBackHandler(stop === 'expanded', () => onStopChange('half'));

  function handleChange(index: number): void {
    const newStop = SHEET_STOPS[index];
    if (newStop && newStop !== stop) onStopChange(newStop);
  }

  return (
    <BottomSheet
      // Otherwise VoiceOver reads the whole sheet as a single element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={SHEET_STOPS.indexOf(stop)}
      snapPoints={SNAP_POINTS}
      animateOnMount={false}
      enableDynamicSizing={false}
      backgroundComponent={MapSheetBackground}
      handleComponent={MapSheetHandle}
      onChange={handleChange}
    >
      {children}
    </BottomSheet>
  );
}
