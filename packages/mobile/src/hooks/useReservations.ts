import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { isReservationUpcoming, MINUTE_MS, SECOND_MS } from '@voiela/shared';
import { buildUserQueryKey } from '../services/queryClient';
import { synchronizeReservations } from '../services/reservationSync';
import {
  useAccountReservationsStore,
  useVisitorReservationsStore,
} from '../stores/reservationsStore';
import { selectUserId, useSessionStore } from '../stores/sessionStore';
import { useSessionStatus } from './useSession';

const PENDING_POLL_INTERVAL_MS = 5 * SECOND_MS;
const UPCOMING_POLL_INTERVAL_MS = MINUTE_MS;

/** Upcoming entries are soonest first, and past entries latest first. */
export function useReservationEntries() {
  const entries = [
    ...useAccountReservationsStore(state => state.entries),
    ...useVisitorReservationsStore(state => state.entries),
  ].sort(
    (first, second) =>
      Date.parse(first.reservation.from) - Date.parse(second.reservation.from)
  );
  return {
    entries,
    upcomingEntries: entries.filter(({ reservation }) =>
      isReservationUpcoming(reservation)
    ),
    pastEntries: entries
      .filter(({ reservation }) => !isReservationUpcoming(reservation))
      .reverse(),
  };
}

export function useReservationEntry(reservationId: string) {
  return useReservationEntries().entries.find(
    ({ reservation }) => reservation.id === reservationId
  );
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
