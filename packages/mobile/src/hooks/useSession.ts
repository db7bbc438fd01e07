import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { isSessionUnsettled, loginSchema } from '@voiela/shared';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../context/deviceServices';
import { openLink } from '../helpers/openLink';
import { revokePendingTokens, signIn, signOut } from '../services/auth';
import { getHostedPageUrl } from '../services/transport';
import { useParkingStore } from '../stores/parkingStore';
import {
  selectSessionStatus,
  useSessionStore,
  type SessionStatus,
} from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { PROFILE_QUERY_KEY } from './useAccount';
import { useFormSubmission } from './useFormSubmission';
import { useIsOnline } from './useIsOnline';
import { setUserQueryData } from './useUserQuery';

export function useSessionStatus(): SessionStatus {
  return useSessionStore(selectSessionStatus);
}

export function useSignInForm() {
  const lastEmail = useSessionStore(state => state.user?.email ?? '');
  const form = useForm({
    resolver: yupResolver(loginSchema),
    defaultValues: { email: lastEmail, password: '' },
  });
  const submission = useFormSubmission(form, async credentials => {
    const user = await signIn(credentials);
    setUserQueryData(user.id, PROFILE_QUERY_KEY, user);
  });
  return { control: form.control, setFocus: form.setFocus, submission };
}

/** Asks for confirmation, then signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn() {
      const isParked = useParkingStore
        .getState()
        .trackedSessions.some(({ session }) => isSessionUnsettled(session));
      const isConfirmed = await getDevice().requestConfirmation({
        title: t('menu.signOutTitle'),
        message: t(
          isParked ? 'menu.signOutParkedMessage' : 'menu.signOutMessage'
        ),
        confirmLabel: t('menu.signOut'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) await signOut();
    },
    onError: () => showToast(t('common.saveFailed')),
  });
}

export function useOpenForgotPassword(): () => void {
  const { i18n } = useTranslation();
  return () => openLink(getHostedPageUrl('/password/forgot', i18n.language));
}

/** Completes offline sign-outs at startup and whenever the network returns. */
export function useTokenRevocation(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void revokePendingTokens();
  }, [isOnline]);
}
