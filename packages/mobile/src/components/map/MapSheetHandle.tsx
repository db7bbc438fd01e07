// The map sheet's slim drag handle. A screen reader adjusts it without a drag.

import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SNAP_POINT_NAMES } from '../../hooks/useMapSheet';
import { radii, spacing } from '../../theme/theme';

interface MapSheetHandleProps {
  snapIndex: number;
}

export default function MapSheetHandle({ snapIndex }: MapSheetHandleProps) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const { colors } = useTheme();

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const newIndex =
      snapIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (SNAP_POINT_NAMES[newIndex]) sheet.snapToIndex(newIndex);
  }

  return (
    <View
      accessible
      // iOS maps role="slider" to no trait.
      accessibilityRole="adjustable"
      aria-label={t('common.sheetHeight')}
      aria-valuemin={0}
      aria-valuemax={SNAP_POINT_NAMES.length - 1}
      aria-valuenow={snapIndex}
      accessibilityActions={[
        { name: 'increment', label: t('common.raiseSheet') },
        { name: 'decrement', label: t('common.lowerSheet') },
      ]}
      onAccessibilityAction={handleAction}
      testID="map-sheet-handle"
      style={[styles.handle, { backgroundColor: colors.secondary }]}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.s,
    borderRadius: radii.pill,
    opacity: 0.4,
  },
});
