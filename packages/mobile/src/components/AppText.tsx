// Text in one of the theme's variants and colours.

import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALE_BY_VARIANT,
  typography,
  type TextVariant,
} from '../theme/typography';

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

  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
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
