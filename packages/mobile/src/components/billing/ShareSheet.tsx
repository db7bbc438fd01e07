// Offers Send, Print and Download, because Android's own share sheet may lack Print.
// It is not a Modal: iOS cannot present a system sheet while a Modal is closing.

import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FileActions } from '../../context/deviceServices';
import { useTheme } from '../../context/ThemeContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Button from '../Button';
import ListRow from '../ListRow';

const ENTERING_ANIMATION = FadeInDown.duration(160);
const CHOICES = [
  { action: 'shareFile', icon: Send },
  { action: 'printFile', icon: Printer },
  { action: 'exportFile', icon: Download },
] as const;

interface ShareSheetProps {
  title: string;
  canPrint: boolean;
  onSelect: (action: keyof FileActions) => void;
  onClose: () => void;
}

export default function ShareSheet({
  title,
  canPrint,
  onSelect,
  onClose,
}: ShareSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.m;
  const choices = CHOICES.filter(
    ({ action }) => canPrint || action !== 'printFile'
  );
  useBackHandler(true, onClose);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { backgroundColor: colors.heroStart },
        ]}
      />
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[styles.sheet, { backgroundColor: colors.card, paddingBottom }]}
      >
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {choices.map(({ action, icon }) => (
          <ListRow
            key={action}
            icon={icon}
            title={t(`billing.document.${action}`)}
            onPress={() => onSelect(action)}
          />
        ))}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.cancel}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { opacity: 0.5 },
  sheet: {
    paddingHorizontal: spacing.l,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  title: { marginTop: spacing.xl, marginBottom: spacing.s },
  cancel: { marginTop: spacing.l },
});
