// A map marker's content: the user's own position.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';

export default function PositionDot() {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.action };
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, styles.halo, fillStyle]} />
      <View
        style={[styles.dot, fillStyle, { borderColor: colors.pinBorder }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.pill, opacity: 0.2 },
  dot: {
    width: 20,
    height: 20,
    margin: spacing.m,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
