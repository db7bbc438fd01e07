import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../context/deviceServices';
import { NetworkError, translateError } from '../helpers/errors';
import { formatPeriod } from '../helpers/reservationDisplay';
import { cancelReservation } from '../services/reservationSync';
import type { ReservationEntry } from '../stores/reservationsStore';
import { showToast } from '../stores/toastStore';
import { useFormatters } from './useFormatters';
import { useSessionStatus } from './useSession';

/** Asks for confirmation, then cancels. */
export function useCancelReservation(entry: ReservationEntry) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { reservation, secret } = entry;
  const isSignInRequired = useSessionStatus() !== 'signed_in' && !secret;
  const { mutate, error, isPending } = useMutation({
    mutationFn: cancelReservation,
    onSuccess: () => showToast(t('reservations.cancelled')),
  });

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await getDevice().requestConfirmation({
      title: t('reservations.cancelTitle'),
      message: t('reservations.cancelMessage', {
        name: reservation.place.name,
        period: formatPeriod(reservation, formatters),
      }),
      confirmLabel: t('reservations.cancel'),
      cancelLabel: t('reservations.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(entry);
  }

  function getErrorMessage(): string | null {
    if (!error || reservation.state === 'cancelled') return null;
    return error instanceof NetworkError
      ? t('reservations.cancelUnconfirmed')
      : translateError(t, error);
  }

  return {
    isSignInRequired,
    canCancel: reservation.isCancellable && !isSignInRequired,
    isCancelling: isPending,
    errorMessage: getErrorMessage(),
    requestCancellation: () => void confirmAndCancel(),
  };
}
