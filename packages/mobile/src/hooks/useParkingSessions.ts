import { useIsFocused } from '@react-navigation/native';
import {
  isSessionUnsettled,
  SECOND_MS,
  type ParkingSession,
} from '@voiela/shared';
import { useEffect } from 'react';
import { measureStay } from '../helpers/parkingDisplay';
import {
  findTrackedSession,
  isSessionCurrent,
  updateTrackedSession,
  useParkingStore,
  type TrackedSession,
} from '../stores/parkingStore';
import { useServerTime } from './useServerTime';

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
  const isRunning = useIsFocused() && session.endedAt === null;
  return measureStay(session, useServerTime(SECOND_MS, isRunning));
}

/** Removes the card of `session` from Home, once it has closed or its entry has failed. */
export function useMarkSummarySeen(session: ParkingSession | undefined): void {
  useEffect(() => {
    if (!session || isSessionUnsettled(session)) return;
    void updateTrackedSession(session.id, { isSummarySeen: true });
  }, [session]);
}
