// A card that leads to one of the app's services.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

interface ShortcutCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export default function ShortcutCard({
  icon,
  title,
  subtitle,
  onPress,
}: ShortcutCardProps) {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.badge, { backgroundColor: colors.actionTint }]}>
        <Icon icon={icon} color="action" />
      </View>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption" color="secondary">
        {subtitle}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Shares a row equally with its sibling, or fills a column.
  card: { width: '100%', flexShrink: 1 },
  badge: {
    alignSelf: 'flex-start',
    padding: spacing.s,
    marginBottom: spacing.xs,
    borderRadius: radii.m,
  },
});
