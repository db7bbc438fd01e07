// Explains an empty, offline or failed view, and offers the next step.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export default function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.actionTint }]}>
        <Icon icon={icon} color="action" size={28} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Button variant="secondary" {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xl,
  },
  badge: {
    padding: spacing.l,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { marginTop: spacing.s, paddingHorizontal: spacing.xl },
});
