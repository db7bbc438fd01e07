// A horizontally scrolling row of chips that extends to the screen's edges.

import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// On Android, React Native's own ScrollView does not scroll in a bottom sheet.
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../theme/theme';

interface ChipRowProps extends Pick<
  ComponentProps<typeof ScrollView>,
  'ref' | 'onContentSizeChange'
> {
  children: ReactNode;
}

export default function ChipRow({ children, ...scrollProps }: ChipRowProps) {
  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.l },
  content: { gap: spacing.s, paddingHorizontal: spacing.l },
});
