// Content with a figure on its right. With large text, the figure goes below it.

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/theme';

interface SplitRowProps extends ViewProps {
  trailing: ReactNode;
}

export default function SplitRow({
  children,
  trailing,
  style,
  ...viewProps
}: SplitRowProps) {
  const styles = useIsLargeText() ? columnStyles : rowStyles;
  return (
    <View {...viewProps} style={[styles.container, style]}>
      <View style={styles.body}>{children}</View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const rowStyles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  body: { flex: 1, gap: 2 },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: 2 },
});

const columnStyles = StyleSheet.create({
  container: { gap: spacing.xs },
  body: { gap: 2 },
  trailing: { alignItems: 'flex-start', gap: 2 },
});
