import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/theme';

export const SNAP_POINT_NAMES = ['collapsed', 'half', 'expanded'] as const;
export type SnapPointName = (typeof SNAP_POINT_NAMES)[number];

/** Fits the search header above a notice and its button, on a small phone. */
const MIN_HALF_HEIGHT = 296;

function computeSnapHeights(
  containerHeight: number,
  topClearance: number
): Record<SnapPointName, number> {
  const expanded = Math.min(
    Math.round(containerHeight * 0.85),
    containerHeight - topClearance
  );
  const half = Math.max(Math.round(containerHeight * 0.45), MIN_HALF_HEIGHT);
  return {
    collapsed: Math.round(containerHeight * 0.15),
    half: Math.min(half, expanded - 1),
    expanded,
  };
}

/**
 * The state of a MapSheet. Pass `onLayout` to the parent of the map and the
 * sheet. The sheet leaves `topBarHeight` uncovered below the safe area.
 */
export function useMapSheet(topBarHeight = 0) {
  const [snapPoint, setSnapPoint] = useState<SnapPointName>('half');
  const [{ width, height }, setSize] = useState<{
    width: number;
    height: number;
  }>(useWindowDimensions());
  const { top } = useSafeAreaInsets();

  const topClearance = top + topBarHeight + spacing.s;
  const heights = useMemo(
    () => computeSnapHeights(height, topClearance),
    [height, topClearance]
  );

  // An expanded sheet hides the map, which stays framed for the half height.
  const bottom = heights[snapPoint === 'expanded' ? 'half' : snapPoint];

  return {
    snapPoint,
    setSnapPoint,
    snapPoints: useMemo(
      () => SNAP_POINT_NAMES.map(name => heights[name]),
      [heights]
    ),
    mapWidth: width,
    mapPadding: useMemo(() => ({ top, bottom }), [top, bottom]),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0) setSize(layout);
    },
  };
}
