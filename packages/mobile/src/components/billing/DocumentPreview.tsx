// Draws a stored PDF. A spreadsheet has no preview, so it says that it is ready.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getDevice, type StoredFile } from '../../context/deviceServices';
import { useTheme } from '../../context/ThemeContext';
import { MIME_TYPES } from '../../helpers/billingFiles';
import { spacing } from '../../theme/theme';
import EmptyState from '../EmptyState';

interface DocumentPreviewProps {
  file: StoredFile;
  /** Downloads the file again, after it proved missing or damaged. */
  onReload: () => Promise<unknown>;
}

export default function DocumentPreview({
  file,
  onReload,
}: DocumentPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = getDevice();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading'
  );

  if (file.mimeType !== MIME_TYPES.pdf) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('billing.document.readyTitle')}
        message={t('billing.document.readyMessage')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('billing.document.unreadableTitle')}
        message={t('billing.document.unreadableMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => void onReload().then(() => setStatus('loading')),
        }}
      />
    );
  }
  return (
    <View style={[styles.viewer, { backgroundColor: colors.inset }]}>
      <PdfView
        path={file.path}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.secondary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, marginHorizontal: -spacing.l },
});
