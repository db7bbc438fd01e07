// The address search field of a MapSheet.

import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import SearchField from '../SearchField';
import Touchable from '../Touchable';

const MAX_TEXT_LENGTH = 200;

interface DestinationFieldProps {
  search: DestinationSearch;
  label: string;
  onCancel: () => void;
}

/** Takes the focus when it mounts. */
export default function DestinationField({
  search,
  label,
  onCancel,
}: DestinationFieldProps) {
  const { t } = useTranslation();

  function handleCancel(): void {
    Keyboard.dismiss();
    search.changeText('');
    onCancel();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={label}
          maxLength={MAX_TEXT_LENGTH}
          value={search.text}
          onChangeText={search.changeText}
          onSubmitEditing={search.submitText}
        />
      </View>
      <Touchable onPress={handleCancel} style={styles.cancel}>
        <AppText color="action">{t('common.cancel')}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m, paddingHorizontal: spacing.l },
  field: { flex: 1 },
  cancel: { justifyContent: 'center' },
});
