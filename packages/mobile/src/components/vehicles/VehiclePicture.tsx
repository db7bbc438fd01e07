// A drawing of a typical vehicle of one toll class, to a common scale.

import type { VehicleClass } from '@voiela/shared';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const GROUND_Y = 45;
const WHEEL_RADIUS = 4.5;

interface Drawing {
  body: string;
  windows: string;
  wheelXs: number[];
  wheelRadius?: number;
}

const DRAWING_BY_CLASS: Record<VehicleClass, Drawing> = {
  1: {
    body: 'M23 40v-6q0-3 2-4l5-8q1-2 4-2h18q3 0 5 2l7 7l7 2q3 1 3 4v5z',
    windows: 'M30 29l3.5-6h9.5v6zM45.5 23h8l6 6h-14z',
    wheelXs: [33, 64],
  },
  2: {
    body: 'M3 40v-22q0-7 7-7h23q8 0 9 9l1 20zM43 38h6M49 40v-6q0-3 2-4l4-8q1-2 4-2h15q3 0 5 2l6 7l6 2q3 1 3 4v5z',
    windows:
      'M8 18h15v8h-15zM28 18h8v16h-8zM55.5 29l3-6h8v6zM69 23h6.5l5 6h-11.5z',
    wheelXs: [19, 58, 85],
  },
  3: {
    body: 'M14 40v-32q0-3 3-3h52q8 0 8 6q0 5-8 6l7 11l4 2q2 1 2 4v6z',
    windows: 'M20 15h14v9h-14zM38 15h14v9h-14zM58 20h9l5 8h-14z',
    wheelXs: [29, 70],
  },
  4: {
    body: 'M2 36v-31q0-2 2-2h64q2 0 2 2v31zM52 40h21v-29h13q3 0 4 3l4 12v14h-21',
    windows: 'M78 15h8.5l3.5 10h-12z',
    wheelXs: [12, 23, 61, 84],
  },
  5: {
    body: 'M29 26l14 3q3-6 11-4l2 4l-6 10h-8l-4-7zM63 38.5l-9-19h-5M33 38.5h9',
    windows: 'M58 22h3v4h-1z',
    wheelXs: [33, 63],
    wheelRadius: 6.5,
  },
};

interface VehiclePictureProps {
  vehicleClass: VehicleClass;
  isHighlighted?: boolean;
}

export default function VehiclePicture({
  vehicleClass,
  isHighlighted = false,
}: VehiclePictureProps) {
  const { colors } = useTheme();
  const {
    body,
    windows,
    wheelXs,
    wheelRadius = WHEEL_RADIUS,
  } = DRAWING_BY_CLASS[vehicleClass];
  const lineColor = isHighlighted ? colors.action : colors.secondary;
  return (
    <View aria-hidden>
      <Svg width={84} height={42} viewBox="0 0 96 48">
        <G
          fill={colors.page}
          stroke={lineColor}
          strokeWidth={1.8}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          <Path d={body} />
          {wheelXs.map(x => (
            <Circle
              key={x}
              cx={x}
              cy={GROUND_Y - wheelRadius}
              r={wheelRadius}
            />
          ))}
        </G>
        <Path d={windows} fill={lineColor} opacity={0.35} />
      </Svg>
    </View>
  );
}
