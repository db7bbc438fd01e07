// The base of every control: a 44-point target that shows when it is pressed.

import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { IsSwipingContext } from '../context/IsSwipingContext';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
} from '../theme/theme';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export default function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const isSwiping = useContext(IsSwipingContext);
  // A busy control says what is happening, so it stays readable.
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={isSwiping ? undefined : onPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
