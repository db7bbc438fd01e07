// A full-width button. A screen has at most one of the primary variant.

import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'action', content: 'onAction' },
  secondary: { background: 'inset', content: 'action' },
  destructive: { background: 'inset', content: 'error' },
  plain: { background: null, content: 'action' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && !isLargeText && icon && (
        <Icon icon={icon} color={content} size={20} />
      )}
      <AppText variant="strong" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
