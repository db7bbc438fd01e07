import { useMutation } from '@tanstack/react-query';
import {
  computeDistanceM,
  SECOND_MS,
  type ParkingSession,
} from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../context/deviceServices';
import { computeMinDistanceM } from '../helpers/proximity';
import { queueExit } from '../services/exitQueue';
import { useFormatters } from './useFormatters';
import { useLivePosition } from './useLivePosition';

/** Above the entry limit, as a car park's exit can be far from its entrance. */
const FAR_EXIT_DISTANCE_M = 500;
const POSITION_INTERVAL_MS = 15 * SECOND_MS;
/** An exit needs no position, so it waits only this long for one. */
const POSITION_TIMEOUT_MS = 700;

function waitForPositionTimeout(): Promise<undefined> {
  return new Promise(resolve =>
    setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS)
  );
}

/** Queues an exit, after a confirmation if the phone is known to be far away. */
export function useParkingExit({ id, carPark }: ParkingSession) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const livePosition = useLivePosition({
    canPrompt: false,
    intervalMs: POSITION_INTERVAL_MS,
  });

  async function confirmExit(): Promise<boolean> {
    const result =
      livePosition.result ??
      (await Promise.race([
        livePosition.waitForResult(),
        waitForPositionTimeout(),
      ]));
    if (result?.status !== 'available') return true;
    if (computeMinDistanceM(result, carPark) <= FAR_EXIT_DISTANCE_M)
      return true;
    return getDevice().requestConfirmation({
      title: t('parking.farExitTitle'),
      message: t('parking.farExitMessage', {
        distance: formatDistance(computeDistanceM(result.position, carPark)),
      }),
      confirmLabel: t('parking.farExitConfirm'),
      cancelLabel: t('common.cancel'),
    });
  }

  const exit = useMutation({ mutationFn: () => queueExit(id) });
  const confirmation = useMutation({
    mutationFn: confirmExit,
    onSuccess(isConfirmed) {
      if (isConfirmed) exit.mutate();
    },
  });
  return {
    pressExit: () => confirmation.mutate(),
    isConfirming: confirmation.isPending,
    isSending: exit.isPending,
    error: exit.error,
  };
}
