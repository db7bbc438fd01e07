// A round 44-point button that shows an icon only.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  type ColorName,
} from '../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Adds a background and a shadow, for use over the map. */
  isFloating?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color = 'action',
  isFloating = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        isFloating && {
          backgroundColor: colors.card,
          boxShadow: FLOATING_SHADOW,
        },
      ]}
    >
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
