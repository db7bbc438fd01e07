// A group of rows or cards under an upper-case label.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
  /** Separates the children, for cards. Hairline rows have no gap. */
  hasGap?: boolean;
}

export default function Section({
  title,
  children,
  hasGap = false,
}: SectionProps) {
  return (
    <View style={[styles.section, hasGap && styles.gap]}>
      <AppText role="heading" variant="section" color="secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.s },
  gap: { gap: spacing.s },
});
