// The scrolling content of a trip's sheet, clear of the home indicator and keyboard.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { spacing } from '../../theme/theme';

interface SheetScrollViewProps {
  children: ReactNode;
}

export default function SheetScrollView({ children }: SheetScrollViewProps) {
  const paddingBottom =
    useSafeAreaInsets().bottom + useKeyboardHeight() + spacing.xl;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        testID="trip-sheet-content"
        style={[styles.content, { paddingBottom }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.m, paddingHorizontal: spacing.l },
});
