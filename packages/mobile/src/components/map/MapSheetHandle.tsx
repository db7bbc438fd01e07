// The map sheet's slim drag handle.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';

export default function MapSheetHandle() {
  const { colors } = useTheme();
  return (
    <View
      testID="map-sheet-handle"
      style={[styles.handle, { backgroundColor: colors.secondary }]}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.s,
    borderRadius: radii.pill,
    opacity: 0.4,
  },
});
