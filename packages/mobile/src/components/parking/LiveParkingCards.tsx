// One card for each current parking session, or nothing.

import { isStayRunning } from '@voiela/shared';
import { useCurrentSessions } from '../../hooks/useParkingSessions';
import LiveParkingCard from './LiveParkingCard';

interface LiveParkingCardsProps {
  /** Omits unconfirmed or failed entries, and unseen summaries. */
  isRunningOnly?: boolean;
}

export default function LiveParkingCards({
  isRunningOnly = false,
}: LiveParkingCardsProps) {
  return useCurrentSessions()
    .filter(({ session }) => !isRunningOnly || isStayRunning(session))
    .map(tracked => (
      <LiveParkingCard key={tracked.session.id} tracked={tracked} />
    ));
}
