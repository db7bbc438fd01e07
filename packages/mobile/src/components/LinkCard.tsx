// A card with an icon, two lines and a chevron, for a step aside from the screen's task.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

interface LinkCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export default function LinkCard({
  icon,
  title,
  subtitle,
  onPress,
}: LinkCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon icon={icon} color="action" />
      <View style={styles.body}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="secondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
  },
  body: { flex: 1 },
});
