// An outlined toggle, lighter than the category chips above it.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export default function FilterChip({
  label,
  isSelected,
  onPress,
}: FilterChipProps) {
  const { colors } = useTheme();
  const outlineStyle = isSelected
    ? { borderColor: colors.action, backgroundColor: colors.actionTint }
    : { borderColor: colors.hairline };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.outline, outlineStyle]}>
        <AppText variant="label" color={isSelected ? 'action' : 'secondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  outline: {
    alignItems: 'center',
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.s,
  },
});
