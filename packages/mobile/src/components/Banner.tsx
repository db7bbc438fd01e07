// An inline notice with an optional action.

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import SplitRow from './SplitRow';
import Touchable from './Touchable';

const ICON_BY_TONE = {
  action: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface BannerProps {
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** For a live message: it is announced again only when this key changes. */
  announcementKey?: string;
}

export default function Banner({
  message,
  tone = 'action',
  icon,
  action,
  announcementKey,
}: BannerProps) {
  // The `action` tone is static information, not a change of state.
  useAnnouncement(tone === 'action' ? undefined : message, announcementKey);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} style={styles.action}>
      <AppText variant="label" color="action">
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {!isLargeText && (
        <Icon icon={icon ?? ICON_BY_TONE[tone]} color={tone} size={20} />
      )}
      <SplitRow trailing={actionButton} style={styles.body}>
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.m,
    borderRadius: radii.m,
  },
  body: { flex: 1 },
  message: { paddingVertical: spacing.m },
  action: { justifyContent: 'center' },
});
