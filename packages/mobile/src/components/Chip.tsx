// A pill that selects a filter or a category.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  /** `radio` for one choice among several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
}

export default function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: isSelected ? colors.action : colors.inset },
        ]}
      >
        {icon && <Icon icon={icon} color={contentColor} size={16} />}
        <AppText variant="label" color={contentColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radii.pill,
  },
});
