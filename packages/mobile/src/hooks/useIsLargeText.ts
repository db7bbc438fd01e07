import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

/** True if the phone's text is too large for two columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
