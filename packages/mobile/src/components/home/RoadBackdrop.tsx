// A motorway that curves through the right of a HeroCard, behind its content.

import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const SURFACE_PATH = 'M10 160C60 110 40 40 150 8V30C96 56 132 112 112 160Z';
const CENTER_LINE_PATH = 'M61 160C96 111 68 48 150 19';

export default function RoadBackdrop() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-208 0 358 160"
        preserveAspectRatio="none"
      >
        <G opacity={0.4}>
          <Path d={SURFACE_PATH} fill={colors.heroInset} />
          <Path
            d={CENTER_LINE_PATH}
            fill="none"
            stroke={colors.heroAction}
            strokeWidth={2.5}
            strokeDasharray="12 11"
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
