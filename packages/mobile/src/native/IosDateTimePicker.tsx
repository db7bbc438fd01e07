// iOS's date wheels in a sheet, with buttons to confirm and cancel.

import DateTimePicker from '@react-native-community/datetimepicker';
import { PARIS_TIME_ZONE } from '@voiela/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import type { DateTimePickerProps } from '../context/deviceViews';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

export default function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);
  const sheetStyle = {
    backgroundColor: colors.page,
    paddingBottom: insets.bottom + spacing.s,
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        aria-hidden
        onPress={onCancel}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { backgroundColor: colors.heroStart },
        ]}
      />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, sheetStyle]}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          timeZoneName={PARIS_TIME_ZONE}
          locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
          themeVariant={colorScheme}
          style={styles.picker}
        />
        <Button
          label={t('common.confirm')}
          onPress={() => onConfirm(selectedDate)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.6 },
  sheet: {
    marginTop: 'auto',
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.l,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  picker: { alignSelf: 'center' },
});
