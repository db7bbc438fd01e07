// One option among several: an outlined card that turns blue when selected.

import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import SplitRow from './SplitRow';
import Touchable from './Touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the radio mark on the right, for example with a price. */
  trailing?: ReactNode;
  /** `radio` for one choice among several, `switch` for an independent toggle. */
  role?: 'radio' | 'switch';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export default function ChoiceCard({
  title,
  subtitle,
  icon,
  trailing,
  role = 'radio',
  isSelected,
  isDisabled = false,
  onPress,
}: ChoiceCardProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const iconColor = isSelected ? 'action' : 'secondary';
  const stateStyle = isSelected
    ? { borderColor: colors.action, backgroundColor: colors.actionTint }
    : { borderColor: colors.hairline };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, stateStyle]}
    >
      {icon && !isLargeText && <Icon icon={icon} color={iconColor} />}
      <SplitRow trailing={trailing} style={styles.body}>
        <AppText variant="strong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </SplitRow>
      {!trailing && (
        <Icon icon={isSelected ? CircleCheck : Circle} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderRadius: radii.m,
    borderWidth: 1.5,
  },
  body: { flex: 1 },
});
