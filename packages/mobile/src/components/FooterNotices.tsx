// Limits a footer's banners, so that large text cannot push its buttons off screen.

import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../theme/theme';

const MAX_WINDOW_HEIGHT_RATIO = 0.3;

interface FooterNoticesProps {
  children: ReactNode;
}

export default function FooterNotices({ children }: FooterNoticesProps) {
  const { height } = useWindowDimensions();
  const [isEmpty, setIsEmpty] = useState(false);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onContentSizeChange={(_, contentHeight) =>
        setIsEmpty(contentHeight === 0)
      }
      style={[
        { maxHeight: height * MAX_WINDOW_HEIGHT_RATIO },
        isEmpty && styles.empty,
      ]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.s },
  // Cancels the footer's gap.
  empty: { marginBottom: -spacing.s },
});
