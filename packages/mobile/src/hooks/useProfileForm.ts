import { yupResolver } from '@hookform/resolvers/yup';
import {
  formatPhone,
  profileSchema,
  type Profile,
  type User,
} from '@voiela/shared';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveProfile } from '../services/accounts';
import { showToast } from '../stores/toastStore';
import { PROFILE_QUERY_KEY } from './useAccount';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission } from './useFormSubmission';
import { invalidateUserQueries, setUserQueryData } from './useUserQuery';

export function useProfileForm({
  id,
  firstName,
  lastName,
  phone,
  address,
}: User) {
  const { t } = useTranslation();
  // Untouched fields follow a refresh, so that a save restores no cached value.
  const form = useForm({
    resolver: yupResolver(profileSchema),
    values: { firstName, lastName, phone: formatPhone(phone), address },
    resetOptions: { keepDirtyValues: true },
  });
  const closeScreen = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0
  );

  async function sendProfile(profile: Profile): Promise<void> {
    setUserQueryData(id, PROFILE_QUERY_KEY, await saveProfile(profile));
    // Replaces any refresh that started before the save.
    void invalidateUserQueries(PROFILE_QUERY_KEY);
  }

  const submission = useFormSubmission(form, sendProfile, () => {
    showToast(t('accounts.profile.saved'));
    closeScreen();
  });
  return { control: form.control, setFocus: form.setFocus, submission };
}
