import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import {
  tagUpdateSchema,
  type Tag,
  type TagUpdateRequest,
} from '@voiela/shared';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../context/deviceServices';
import { declareTagLost, updateTag } from '../services/tags';
import { selectUserId, useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission } from './useFormSubmission';
import { TAGS_QUERY_KEY, useTags } from './useTags';
import { invalidateUserQueries, setUserQueryData } from './useUserQuery';

/** Returns a function that puts a saved tag in the cached list. */
function useCacheTag(): (savedTag: Tag) => void {
  const userId = useSessionStore(selectUserId);
  const tags = useTags().data;
  return savedTag => {
    const newTags = tags?.map(tag => (tag.id === savedTag.id ? savedTag : tag));
    setUserQueryData(userId, TAGS_QUERY_KEY, newTags);
    // Replaces any refresh that started before the save.
    void invalidateUserQueries(TAGS_QUERY_KEY);
  };
}

export function useTagForm(tag: Tag) {
  const { t } = useTranslation();
  const cacheTag = useCacheTag();
  const form = useForm({
    resolver: yupResolver(tagUpdateSchema),
    defaultValues: { nickname: tag.nickname ?? '', plate: tag.plate },
  });
  const { isDirty, dirtyFields } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);

  async function sendUpdate({ nickname, plate }: TagUpdateRequest) {
    // An untouched plate may be older than the server's.
    const update = dirtyFields.plate ? { nickname, plate } : { nickname };
    cacheTag(await updateTag(tag.id, update));
  }

  const submission = useFormSubmission(form, sendUpdate, () => {
    showToast(t('accounts.tag.saved'));
    closeScreen();
  });
  return { control: form.control, setFocus: form.setFocus, submission };
}

/** Asks for confirmation, then declares `tag` lost. */
export function useLostTagDeclaration(tag: Tag) {
  const { t } = useTranslation();
  const cacheTag = useCacheTag();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await getDevice().requestConfirmation({
        title: t('accounts.tag.lostTitle'),
        message: t('accounts.tag.lostMessage', { plate: tag.plate }),
        confirmLabel: t('accounts.tag.lostConfirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) cacheTag(await declareTagLost(tag.id));
    },
  });
}
