import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SHEET_STOPS = ['collapsed', 'half', 'expanded'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

export const HEIGHT_PERCENT_BY_STOP = { collapsed: 15, half: 45, expanded: 85 };

/** The state of a MapSheet. Pass `onLayout` to the parent of the map and the sheet. */
export function useMapSheet(initialStop: SheetStop = 'half') {
  const [stop, setStop] = useState(initialStop);
  const [{ width, height }, setSize] = useState<{
    width: number;
    height: number;
  }>(useWindowDimensions());
  const { top } = useSafeAreaInsets();

  // An expanded sheet hides the map, which stays framed for the half stop.
  const coveredPercent =
    HEIGHT_PERCENT_BY_STOP[stop === 'expanded' ? 'half' : stop];
  const bottom = Math.round((height * coveredPercent) / 100);

  return {
    stop,
    setStop,
    mapWidth: width,
    mapPadding: useMemo(() => ({ top, bottom }), [top, bottom]),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0) setSize(layout);
    },
  };
}
