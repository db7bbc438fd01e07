// The dark gradient card for a headline figure. Its text uses the onHero colours.

import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

interface HeroCardProps {
  children: ReactNode;
}

export default function HeroCard({ children }: HeroCardProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.card, { borderColor: colors.heroEnd }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
