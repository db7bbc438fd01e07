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
import { SNAP_POINT_NAMES, type SnapPointName } from '../../hooks/useMapSheet';
import MapSheetBackground from './MapSheetBackground';
import MapSheetHandle from './MapSheetHandle';

interface MapSheetProps {
  snapPoint: SnapPointName;
  /** The height of each of SNAP_POINT_NAMES. */
  snapPoints: number[];
  /** Called after a drag, and with 'half' by Android's back button while expanded. */
  onSnapPointChange: (snapPoint: SnapPointName) => void;
  /** Scrolling content needs @gorhom/bottom-sheet's own scroll views. */
  children: ReactNode;
}

export default function MapSheet({
  snapPoint,
  snapPoints,
  onSnapPointChange,
  children,
}: MapSheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const index = SNAP_POINT_NAMES.indexOf(snapPoint);
  // A changing `index` prop makes the library write a shared value during render.
  const [initialIndex] = useState(index);
  useEffect(() => {
    sheetRef.current?.snapToIndex(index);
  }, [index]);
  useBackHandler(snapPoint === 'expanded', () => onSnapPointChange('half'));

  const renderHandle = useCallback(
    () => <MapSheetHandle snapIndex={index} />,
    [index]
  );

  function handleChange(newIndex: number): void {
    const newSnapPoint = SNAP_POINT_NAMES[newIndex];
    if (newSnapPoint && newSnapPoint !== snapPoint)
      onSnapPointChange(newSnapPoint);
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
