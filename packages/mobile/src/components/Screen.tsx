// A scrolling screen with a large title.

import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/theme';
import PageTitle from './PageTitle';
import ScreenFrame from './ScreenFrame';

interface ScreenProps {
  title: ReactNode;
  children: ReactNode;
  barActions?: ReactNode;
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export default function Screen({
  title,
  children,
  barActions,
  footer,
  onRefresh,
}: ScreenProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame barActions={barActions} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        <PageTitle>{title}</PageTitle>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.l,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.xl,
  },
});
