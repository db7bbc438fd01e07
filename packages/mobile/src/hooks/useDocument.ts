import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  getDevice,
  type FileActions,
  type StoredFile,
} from '../context/deviceServices';
import type { DocumentParams } from '../helpers/billingFiles';
import { downloadFile } from '../services/downloads';
import { showToast } from '../stores/toastStore';
import { useIsOnline } from './useIsOnline';
import { useUserQuery } from './useUserQuery';

/** Returns the cached copy of a document at once, and revalidates it in the background. */
export function useDocument({ remoteFile, isImmutable }: DocumentParams) {
  const isOnline = useIsOnline();
  const query = useUserQuery({
    queryKey: ['document', remoteFile.path],
    queryFn: () => downloadFile(remoteFile),
    staleTime: 0,
    // Returning from the share sheet must not reload the document.
    refetchOnWindowFocus: false,
  });
  const isBeingReplaced = !isImmutable && isOnline && query.isFetching;
  return {
    query,
    /** Changes when the stored bytes may have changed. */
    revision: isImmutable ? 0 : query.dataUpdatedAt,
    /** Undefined while a newer report is downloading. */
    shareableFile: isBeingReplaced ? undefined : query.data,
  };
}

/** Returns a function that shares, prints or exports a stored file. */
export function useFileAction() {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn({
      action,
      file,
    }: {
      action: keyof FileActions;
      file: StoredFile;
    }) {
      const isExported = await getDevice().fileActions[action](file);
      if (isExported) showToast(t('billing.document.saved'));
    },
    onError(error) {
      getDevice().reportError(error);
      showToast(t('billing.document.actionFailed'));
    },
  }).mutate;
}
