// A row that runs a destructive action when it is swiped to the left. The caller
// confirms or offers to undo it, and also offers the action without a swipe.

import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IsSwipingContext } from '../context/IsSwipingContext';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

const ACTION_WIDTH = 112;
const TRIGGER_DISTANCE = 80;

interface SwipeRowProps {
  actionLabel: string;
  actionIcon?: LucideIcon;
  onAction: () => void;
  children: ReactNode;
}

export default function SwipeRow({
  actionLabel,
  actionIcon = Trash,
  onAction,
  children,
}: SwipeRowProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleOpen(): void {
    swipeableRef.current?.close();
    onAction();
  }

  function renderAction() {
    return (
      <View
        aria-hidden
        style={[styles.action, { backgroundColor: colors.error }]}
      >
        <Icon icon={actionIcon} color="onAction" size={20} />
        <AppText variant="caption" color="onAction" numberOfLines={1}>
          {actionLabel}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={TRIGGER_DISTANCE}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.page }]}
    >
      <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.l },
  row: { paddingHorizontal: spacing.l },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
