// A status: a coloured dot and a word.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme/theme';
import AppText from './AppText';

export type StatusTone =
  'success' | 'warning' | 'error' | 'action' | 'secondary';

interface StatusLabelProps {
  label: string;
  tone: StatusTone;
}

export default function StatusLabel({ label, tone }: StatusLabelProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
