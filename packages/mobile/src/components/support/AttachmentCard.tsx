// A ticket's photo or PDF, with an optional remove button.

import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';

interface AttachmentCardProps {
  /** `path` is absent once the ticket is sent and its file deleted. */
  file: { mimeType: string; path?: string };
  onRemove?: () => void;
}

export default function AttachmentCard({
  file,
  onRemove,
}: AttachmentCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPdf = file.mimeType === 'application/pdf';
  return (
    <View style={[styles.card, { backgroundColor: colors.inset }]}>
      <Icon icon={isPdf ? FileText : ImageIcon} color="action" />
      <View style={styles.body}>
        <AppText variant="label">
          {t(isPdf ? 'support.attachment.pdf' : 'support.attachment.photo')}
        </AppText>
        {!!file.path && (
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {file.path.split('/').pop()}
          </AppText>
        )}
      </View>
      {onRemove && (
        <IconButton
          icon={X}
          color="secondary"
          label={t('support.attachment.remove')}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.m,
    borderRadius: radii.m,
  },
  body: { flex: 1, padding: spacing.m },
});
