// A map marker's content: a pill with a white border that shows one figure.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';

type PinTone = 'action' | 'success' | 'warning' | 'secondary' | 'text';

interface PillPinProps {
  label?: string;
  icon?: LucideIcon;
  /** A short note after the label, such as a cluster's size. */
  badge?: string;
  tone?: PinTone;
}

// Clustering assumes a fixed pin size, so the text ignores the system's font scale.
export default function PillPin({
  label,
  icon,
  badge,
  tone = 'action',
}: PillPinProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[tone], borderColor: colors.pinBorder },
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="onAction" size={16} />
        </View>
      )}
      {!!label && (
        <AppText
          variant="strong"
          color="onAction"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {!!badge && (
        <View style={[styles.badge, { backgroundColor: colors.onAction }]}>
          <AppText
            variant="strong"
            color={tone}
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badge}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  icon: { paddingHorizontal: 2 },
  label: { paddingHorizontal: 5, fontSize: 13, lineHeight: 18 },
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  badgeText: { fontSize: 11, lineHeight: 20 },
});
