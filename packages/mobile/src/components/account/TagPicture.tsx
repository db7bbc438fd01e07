// A drawing of the tag. It emits waves while active, and is dimmed otherwise.

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
  TSpan,
} from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { DISABLED_OPACITY, radii } from '../../theme/theme';
import { fonts } from '../../theme/typography';

const PICTURE_HEIGHT = 196;
const WAVES = [
  { opacity: 1, path: 'M58 78q-9 20 0 40M282 78q9 20 0 40' },
  { opacity: 0.55, path: 'M44 68q-14 30 0 60M296 68q14 30 0 60' },
  { opacity: 0.25, path: 'M30 58q-19 40 0 80M310 58q19 40 0 80' },
];
const GRILLE_PATH = 'M222 118v18M230 118v18M238 118v18M246 118v18';

interface TagPictureProps {
  isActive: boolean;
  plate?: string;
}

export default function TagPicture({ isActive, plate }: TagPictureProps) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: isActive ? colors.actionTint : colors.inset },
      ]}
    >
      <Svg width="100%" height={PICTURE_HEIGHT} viewBox="0 0 340 196">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroEnd} />
            <Stop offset="1" stopColor={colors.heroStart} />
          </LinearGradient>
        </Defs>
        {isActive &&
          WAVES.map(({ opacity, path }) => (
            <Path
              key={path}
              d={path}
              opacity={opacity}
              fill="none"
              stroke={colors.action}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
        <G opacity={isActive ? 1 : DISABLED_OPACITY}>
          <Rect
            x={134}
            y={26}
            width={72}
            height={20}
            rx={7}
            fill={colors.heroInset}
          />
          <Rect
            x={70}
            y={36}
            width={200}
            height={124}
            rx={28}
            fill={`url(#${gradientId})`}
            stroke={colors.heroInset}
          />
          <Rect
            x={77}
            y={43}
            width={186}
            height={110}
            rx={22}
            fill="none"
            stroke={colors.heroInset}
            opacity={0.5}
          />
          <Circle
            cx={242}
            cy={66}
            r={5}
            fill={isActive ? colors.heroAction : colors.heroInset}
          />
          <Path
            d={GRILLE_PATH}
            stroke={colors.heroInset}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Text
            x={94}
            y={82}
            fontFamily={fonts.bold}
            fontSize={26}
            fill={colors.onHero}
          >
            <TSpan>Voie</TSpan>
            <TSpan fill={colors.heroAction}>là</TSpan>
          </Text>
          <Text
            x={94}
            y={134}
            fontFamily={fonts.medium}
            fontSize={14}
            fill={colors.onHeroSecondary}
          >
            {plate}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.xl } });
