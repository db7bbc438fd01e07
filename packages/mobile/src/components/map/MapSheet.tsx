// The bottom sheet over a full-bleed map. useMapSheet holds its state.

import BottomSheet from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { SHEET_STOPS, type SheetStop } from '../../hooks/useMapSheet';
import MapSheetBackground from './MapSheetBackground';
import MapSheetHandle from './MapSheetHandle';

interface MapSheetProps {
  stop: SheetStop;
  /** The height of each of SHEET_STOPS. */
  snapPoints: number[];
  /** Called after a drag, and with 'half' by Android's back button while expanded. */
  onStopChange: (stop: SheetStop) => void;
  /** Scrolling content needs @gorhom/bottom-sheet's own scroll views. */
  children: ReactNode;
}

export default function MapSheet({
  stop,
  snapPoints,
  onStopChange,
  children,
}: MapSheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const index = SHEET_STOPS.indexOf(stop);
  // A changing `index` prop makes the library write a shared value during render.
  const [initialIndex] = useState(index);
  useEffect(() => {
    sheetRef.current?.snapToIndex(index);
  }, [index]);
  useBackHandler(stop === 'expanded', () => onStopChange('half'));

  const renderHandle = useCallback(
    () => <MapSheetHandle stopIndex={index} />,
    [index]
  );

  function handleChange(newIndex: number): void {
    const newStop = SHEET_STOPS[newIndex];
    if (newStop && newStop !== stop) onStopChange(newStop);
  }

  return (
    <BottomSheet
      // Otherwise VoiceOver reads the whole sheet as a single element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      animateOnMount={false}
      enableDynamicSizing={false}
      backgroundComponent={MapSheetBackground}
      handleComponent={renderHandle}
      onChange={handleChange}
    >
      {children}
    </BottomSheet>
  );
}
