// Shows the toast store's message above the tab bar for a few seconds.

import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOAST_DURATION_MS } from '../config/timeouts';
import { useTheme } from '../context/ThemeContext';
import { hideToast, useToastStore } from '../stores/toastStore';
import { FLOATING_SHADOW, radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Touchable from './Touchable';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

export default function Toast() {
  const toast = useToastStore(state => state.toast);
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      style={[
        styles.toast,
        !action && styles.passThrough,
        { bottom, backgroundColor: colors.heroEnd },
      ]}
    >
      <AppText variant="label" color="onHero" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="strong" color="heroAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    borderRadius: radii.m,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.l },
  action: { justifyContent: 'center' },
});
