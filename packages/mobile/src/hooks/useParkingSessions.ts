import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS, type ParkingSession } from '@voiela/shared';
import { useEffect, useState } from 'react';
import { measureStay } from '../helpers/parkingDisplay';
import {
  findTrackedSession,
  isSessionCurrent,
  updateTrackedSession,
  useParkingStore,
  type TrackedSession,
} from '../stores/parkingStore';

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
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);
  const isRunning = useIsFocused() && session.endedAt === null;

  useEffect(() => {
    if (!isRunning) return;
    const updateTime = () => setPhoneTimeMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return measureStay(session, phoneTimeMs + clockOffsetMs);
}

/** Removes a closed session's card from Home. */
export function useMarkSummarySeen(sessionId: string): void {
  useEffect(() => {
    void updateTrackedSession(sessionId, { isSummarySeen: true });
  }, [sessionId]);
}
