// A decorative line icon in a theme colour. It is memoized, so that a recycled
// list row does not render its SVGs again.

import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export default memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
});
