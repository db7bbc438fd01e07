import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import {
  applyReservationClock,
  isReservationUpcoming,
  MINUTE_MS,
  SECOND_MS,
} from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { buildUserQueryKey } from '../services/queryClient';
import { synchronizeReservations } from '../services/reservationSync';
import {
  setEntryHidden,
  useAccountReservationsStore,
  useVisitorReservationsStore,
  type ReservationEntry,
} from '../stores/reservationsStore';
import { selectUserId, useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { useServerTime } from './useServerTime';
import { useSessionStatus } from './useSession';

const PENDING_POLL_INTERVAL_MS = 5 * SECOND_MS;
const UPCOMING_POLL_INTERVAL_MS = MINUTE_MS;

/** Without a synchronization, a stored reservation must still start and end. */
function applyEntryClock(entry: ReservationEntry, now: Date): ReservationEntry {
  const reservation = applyReservationClock(entry.reservation, now);
  const isCancellable =
    entry.reservation.isCancellable && reservation.isCancellable;
  return { ...entry, reservation: { ...reservation, isCancellable } };
}

/** Upcoming entries are soonest first, and past entries latest first. */
export function useReservationEntries() {
  const now = new Date(useServerTime(MINUTE_MS));
  const entries = [
    ...useAccountReservationsStore(state => state.entries),
    ...useVisitorReservationsStore(state => state.entries),
  ]
    .map(entry => applyEntryClock(entry, now))
    .sort(
      (first, second) =>
        Date.parse(first.reservation.from) - Date.parse(second.reservation.from)
    );
  return {
    entries,
    upcomingEntries: entries.filter(({ reservation }) =>
      isReservationUpcoming(reservation)
    ),
    pastEntries: entries
      .filter(
        ({ reservation, isHidden }) =>
          !isHidden && !isReservationUpcoming(reservation)
      )
      .reverse(),
  };
}

export function useReservationEntry(reservationId: string) {
  return useReservationEntries().entries.find(
    ({ reservation }) => reservation.id === reservationId
  );
}

/** Removes a past reservation from the phone's list, and offers to undo it. */
export function useHideReservation(reservationId: string): () => void {
  const { t } = useTranslation();
  return () => {
    void setEntryHidden(reservationId, true);
    showToast(t('reservations.hidden'), {
      label: t('reservations.restore'),
      onPress: () => void setEntryHidden(reservationId, false),
    });
  };
}

/** The query only schedules the synchronization; the stores hold the data. */
export function useReservationSync({
  notifyOnChangeProps = [],
}: Pick<UseQueryOptions, 'notifyOnChangeProps'> = {}) {
  const userId = useSessionStore(selectUserId);
  const sessionStatus = useSessionStatus();
  const { upcomingEntries } = useReservationEntries();
  const intervalMs = upcomingEntries.some(
    ({ reservation }) => reservation.state === 'pending'
  )
    ? PENDING_POLL_INTERVAL_MS
    : UPCOMING_POLL_INTERVAL_MS;
  return useQuery({
    queryKey: buildUserQueryKey(userId, ['reservations', sessionStatus]),
    queryFn: () => synchronizeReservations().then(() => null),
    staleTime: 0,
    notifyOnChangeProps,
    refetchInterval: upcomingEntries.length > 0 && intervalMs,
  });
}
