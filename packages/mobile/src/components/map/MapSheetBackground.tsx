// The map sheet's themed surface.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FLOATING_SHADOW, radii } from '../../theme/theme';

export default function MapSheetBackground({
  style,
}: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.surface, { backgroundColor: colors.page }]} />
  );
}

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
