import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SHEET_STOPS = ['collapsed', 'half', 'expanded'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];

/** Fits the search header above a notice and its button, on a small phone. */
const MIN_HALF_HEIGHT = 296;

function computeStopHeights(
  containerHeight: number
): Record<SheetStop, number> {
  const expanded = Math.round(containerHeight * 0.85);
  const half = Math.max(Math.round(containerHeight * 0.45), MIN_HALF_HEIGHT);
  return {
    collapsed: Math.round(containerHeight * 0.15),
    half: Math.min(half, expanded - 1),
    expanded,
  };
}

/** The state of a MapSheet. Pass `onLayout` to the parent of the map and the sheet. */
export function useMapSheet(initialStop: SheetStop = 'half') {
  const [stop, setStop] = useState(initialStop);
  const [{ width, height }, setSize] = useState<{
    width: number;
    height: number;
  }>(useWindowDimensions());
  const { top } = useSafeAreaInsets();

  const heights = useMemo(() => computeStopHeights(height), [height]);

  // An expanded sheet hides the map, which stays framed for the half stop.
  const bottom = heights[stop === 'expanded' ? 'half' : stop];

  return {
    stop,
    setStop,
    snapPoints: useMemo(
      () => SHEET_STOPS.map(name => heights[name]),
      [heights]
    ),
    mapWidth: width,
    mapPadding: useMemo(() => ({ top, bottom }), [top, bottom]),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0) setSize(layout);
    },
  };
}
