// The forms that need the current password.

import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  accountDeletionSchema,
  emailChangeSchema,
  passwordChangeSchema,
  type AccountDeletionRequest,
} from '@voiela/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../context/deviceServices';
import {
  changePassword,
  deleteAccount,
  requestEmailChange,
} from '../services/accounts';
import { signOut } from '../services/auth';
import { showToast } from '../stores/toastStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormatters } from './useFormatters';
import { useFormSubmission } from './useFormSubmission';

export function usePasswordForm() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', language },
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, changePassword, () => {
    showToast(t('accounts.password.saved'));
    closeScreen();
  });
  return { control: form.control, setFocus: form.setFocus, submission };
}

export function useEmailForm() {
  const { language } = useFormatters();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useForm({
    resolver: yupResolver(emailChangeSchema),
    defaultValues: { email: '', currentPassword: '', language },
  });
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(
    form,
    requestEmailChange,
    ({ email }) => {
      form.reset();
      setRequestedEmail(email);
    }
  );
  const { control, setFocus } = form;
  return { control, setFocus, submission, requestedEmail };
}

export function useDeletionForm() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation();
  const form = useForm({
    resolver: yupResolver(accountDeletionSchema),
    defaultValues: { currentPassword: '', language },
  });

  async function confirmDeletion(
    request: AccountDeletionRequest
  ): Promise<void> {
    const isConfirmed = await getDevice().requestConfirmation({
      title: t('accounts.deletion.confirmTitle'),
      message: t('accounts.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(request);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    await signOut().catch(getDevice().reportError);
    showToast(t('accounts.deletion.done'));
  }

  const submission = useFormSubmission(form, confirmDeletion);
  return { control: form.control, submission };
}
