import { isSessionUnsettled, MINUTE_MS, SECOND_MS } from '@voiela/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../helpers/errors';
import { retryQueuedExits } from '../services/exitQueue';
import { synchronizeSessions } from '../services/parkingSync';
import { findTrackedSession, useParkingStore } from '../stores/parkingStore';
import { showToast } from '../stores/toastStore';
import { CONSUMPTION_KEY } from './useConsumption';
import { useIsOnline } from './useIsOnline';
import { useSessionStatus } from './useSession';
import { invalidateUserQueries, useUserQuery } from './useUserQuery';

export const PARKING_QUERY_KEY = ['parking'];

const SCREEN_POLL_INTERVAL_MS = 5 * SECOND_MS;
const PARKED_POLL_INTERVAL_MS = 15 * SECOND_MS;
const IDLE_POLL_INTERVAL_MS = MINUTE_MS;
const EXIT_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** The query only schedules the synchronization; the store holds the data. */
export function useSessionPolling(intervalMs = SCREEN_POLL_INTERVAL_MS): void {
  useUserQuery({
    queryKey: PARKING_QUERY_KEY,
    queryFn: () => synchronizeSessions().then(() => null),
    meta: { isPersisted: false },
    staleTime: 0,
    refetchInterval: intervalMs,
    notifyOnChangeProps: [],
  });
}

/** Also retries while reported offline, as that is often wrong on a weak signal. */
function useExitRetries(): void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStatus() === 'signed_in';
  const hasQueuedExit = useParkingStore(state =>
    state.trackedSessions.some(({ queuedExit }) => queuedExit)
  );

  useEffect(() => {
    if (!hasQueuedExit || !isSignedIn) return;
    function retryExits(): void {
      retryQueuedExits().catch((error: unknown) =>
        showToast(translateError(t, error))
      );
    }
    if (isOnline) retryExits();
    const timer = setInterval(retryExits, EXIT_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedExit, isSignedIn, isOnline, t]);
}

/** Refreshes Consumption when a stay closes. Returns the unsubscribe function. */
function subscribeToClosedStays(): () => void {
  return useParkingStore.subscribe((state, previousState) => {
    const hasNewCharge = state.trackedSessions.some(
      ({ session }) =>
        session.state === 'closed' &&
        session !== findTrackedSession(session.id, previousState)?.session
    );
    if (hasNewCharge) void invalidateUserQueries([CONSUMPTION_KEY]);
  });
}

export function useParkingSync(): void {
  const isParked = useParkingStore(state =>
    state.trackedSessions.some(({ session }) => isSessionUnsettled(session))
  );
  useSessionPolling(isParked ? PARKED_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS);
  useExitRetries();
  useEffect(() => subscribeToClosedStays(), []);
}
