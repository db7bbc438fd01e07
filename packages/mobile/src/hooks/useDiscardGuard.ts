import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../context/deviceServices';

/**
 * Asks before a screen with unsaved changes closes. Returns a function that goes
 * back without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isSavedRef.current) return true;
    return getDevice().requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
