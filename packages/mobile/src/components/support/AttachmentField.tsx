// Picks a ticket's photo or PDF, or shows the one that is attached.

import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../context/deviceServices';
import { useTheme } from '../../context/ThemeContext';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import FieldMessage from '../FieldMessage';
import Icon from '../Icon';
import Touchable from '../Touchable';
import AttachmentCard from './AttachmentCard';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: Camera },
  { source: 'photo_library', icon: ImageIcon },
  { source: 'document', icon: FileText },
] as const;

interface AttachmentFieldProps {
  attachment: PickedFile | null;
  onChange: (attachment: PickedFile | null) => void;
}

export default function AttachmentField({
  attachment,
  onChange,
}: AttachmentFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pickFile, isPending, errorMessage } = useAttachmentPicker(onChange);

  if (attachment) {
    return <AttachmentCard file={attachment} onRemove={() => onChange(null)} />;
  }
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('support.attachment.label')}</AppText>
      <View style={styles.buttons}>
        {SOURCE_BUTTONS.map(({ source, icon }) => (
          <Touchable
            key={source}
            disabled={isPending}
            onPress={() => pickFile(source)}
            style={[styles.button, { borderColor: colors.hairline }]}
          >
            <Icon icon={icon} color="action" size={20} />
            <AppText variant="label" color="action">
              {t(`support.attachment.sources.${source}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <FieldMessage
        hint={t('support.attachment.hint')}
        errorMessage={errorMessage ?? undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.m,
    borderRadius: radii.m,
    borderWidth: 1,
  },
});
