// A decorative line icon in a theme colour.

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export default function Icon({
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
}
