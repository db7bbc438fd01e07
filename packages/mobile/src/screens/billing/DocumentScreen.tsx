// Shows an invoice, credit note or trip report, with download, share and print.

import type { StaticScreenProps } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DocumentPreview from '../../components/billing/DocumentPreview';
import ShareSheet from '../../components/billing/ShareSheet';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import QueryView from '../../components/QueryView';
import ScreenFrame from '../../components/ScreenFrame';
import type { FileActions } from '../../context/deviceServices';
import { MIME_TYPES, type DocumentParams } from '../../helpers/billingFiles';
import { useDocument, useFileAction } from '../../hooks/useDocument';
import { spacing } from '../../theme/theme';

export default function DocumentScreen({
  route,
}: StaticScreenProps<DocumentParams>) {
  const { t } = useTranslation();
  const { query, revision, shareableFile } = useDocument(route.params);
  const runFileAction = useFileAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleAction(action: keyof FileActions): void {
    setIsSheetOpen(false);
    if (shareableFile) runFileAction({ action, file: shareableFile });
  }

  return (
    <>
      {/* Unflattening this view would reattach the PDF view, which reloads it. */}
      <View collapsable={false} aria-hidden={isSheetOpen} style={styles.page}>
        <ScreenFrame
          barTitle={route.params.title}
          barActions={
            <IconButton
              icon={Download}
              label={t('billing.document.exportFile')}
              isDisabled={!shareableFile}
              onPress={() => handleAction('exportFile')}
            />
          }
          footer={
            <Button
              icon={Share}
              label={t('billing.document.share')}
              isLoading={!shareableFile && query.isFetching}
              isDisabled={!shareableFile}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        >
          <View style={styles.content}>
            <LastUpdatedBanner query={query} />
            <QueryView query={query}>
              {file => (
                <DocumentPreview
                  key={revision}
                  file={file}
                  onReload={query.refetch}
                />
              )}
            </QueryView>
          </View>
        </ScreenFrame>
      </View>
      {isSheetOpen && (
        <ShareSheet
          title={route.params.title}
          canPrint={route.params.remoteFile.mimeType === MIME_TYPES.pdf}
          onSelect={handleAction}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flex: 1, gap: spacing.s, paddingHorizontal: spacing.l },
});
