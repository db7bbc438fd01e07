// Text in one of the theme's variants and colours.

import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';
import { typography, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular figures, for amounts and timers. */
  isNumeric?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLarge = variant === 'hero' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.2 : 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
