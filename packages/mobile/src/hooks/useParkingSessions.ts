import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS, type ParkingSession } from '@voiela/shared';
import { useEffect } from 'react';
import { measureStay } from '../helpers/parkingDisplay';
import {
  findTrackedSession,
  isSessionCurrent,
  updateTrackedSession,
  useParkingStore,
  type TrackedSession,
} from '../stores/parkingStore';
import { useCurrentTime } from './useCurrentTime';

export function useCurrentSessions(): TrackedSession[] {
  return useParkingStore(state => state.trackedSessions).filter(
    isSessionCurrent
  );
}

export function useTrackedSession(sessionId: string | undefined) {
  return useParkingStore(state =>
    sessionId === undefined ? undefined : findTrackedSession(sessionId, state)
  );
}

/** The stay's duration and cost by the server's clock, updated every second. */
export function useStayMeter(session: ParkingSession) {
  const clockOffsetMs = useParkingStore(state => state.clockOffsetMs);
  const isRunning = useIsFocused() && session.endedAt === null;
  const phoneTimeMs = useCurrentTime(SECOND_MS, isRunning);
  return measureStay(session, phoneTimeMs + clockOffsetMs);
}

/** Removes a closed session's card from Home. */
export function useMarkSummarySeen(sessionId: string): void {
  useEffect(() => {
    void updateTrackedSession(sessionId, { isSummarySeen: true });
  }, [sessionId]);
}
