// The user's current parking sessions, with everything needed to show them and
// to leave without a network.

import {
  isSessionUnsettled,
  storedParkingSessionSchema,
  uuidSchema,
  type ParkingSession,
} from '@voiela/shared';
import * as yup from 'yup';
import { getDevice } from '../context/deviceServices';
import type { PressTime } from '../helpers/pressAge';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

export interface QueuedExit extends PressTime {
  id: string;
  userId: string;
}

export interface TrackedSession {
  session: ParkingSession;
  queuedExit: QueuedExit | null;
  /** The last exit reached the server too late to open the barrier. */
  isExitExpired: boolean;
  /** The user has seen that the stay closed, or that the entry failed. */
  isSummarySeen: boolean;
}

interface ParkingState {
  trackedSessions: TrackedSession[];
  /** The server's clock minus the phone's, at the last synchronization. */
  clockOffsetMs: number;
}

const numberSchema = yup.number().required();

const trackedSessionSchema = yup.object({
  session: storedParkingSessionSchema.required(),
  queuedExit: yup
    .object({
      id: uuidSchema,
      userId: uuidSchema,
      launchId: uuidSchema,
      wallClockMs: numberSchema,
      monotonicMs: numberSchema,
      clockOffsetMs: numberSchema,
    })
    .nullable(),
});

export const useParkingStore = createPersistedStore<ParkingState>({
  name: 'parking',
  initialState: { trackedSessions: [], clockOffsetMs: 0 },
  fieldSchemas: {
    trackedSessions: createStoredListSchema(trackedSessionSchema),
    clockOffsetMs: numberSchema,
  },
});

/** Never rejects: a full disk must not keep a barrier closed. */
export function saveParkingState(
  changes: Partial<ParkingState>
): Promise<void> {
  return useParkingStore.saveState(changes).catch(getDevice().reportError);
}

export function findTrackedSession(
  sessionId: string,
  { trackedSessions } = useParkingStore.getState()
): TrackedSession | undefined {
  return trackedSessions.find(({ session }) => session.id === sessionId);
}

/** True until the session is settled and its outcome was seen. */
export function isSessionCurrent({
  session,
  isSummarySeen,
}: TrackedSession): boolean {
  return isSessionUnsettled(session) || !isSummarySeen;
}

export function updateTrackedSession(
  sessionId: string,
  changes: Partial<TrackedSession>
): Promise<void> {
  const { trackedSessions } = useParkingStore.getState();
  return saveParkingState({
    trackedSessions: trackedSessions.map(tracked =>
      tracked.session.id === sessionId ? { ...tracked, ...changes } : tracked
    ),
  });
}

export function removeTrackedSession(sessionId: string): Promise<void> {
  const { trackedSessions } = useParkingStore.getState();
  return saveParkingState({
    trackedSessions: trackedSessions.filter(
      ({ session }) => session.id !== sessionId
    ),
  });
}

/** Also drops the tag's finished sessions, which bounds the list. */
function addTrackedSession(session: ParkingSession): Promise<void> {
  const keptSessions = useParkingStore
    .getState()
    .trackedSessions.filter(
      tracked =>
        tracked.session.tagId !== session.tagId ||
        isSessionUnsettled(tracked.session)
    );
  return saveParkingState({
    trackedSessions: [
      ...keptSessions,
      { session, queuedExit: null, isExitExpired: false, isSummarySeen: false },
    ],
  });
}

/** Ignores `session` if the stored revision is newer. */
export async function saveSession(session: ParkingSession): Promise<void> {
  const tracked = findTrackedSession(session.id);
  if (!tracked) return addTrackedSession(session);
  if (session.revision <= tracked.session.revision) return;
  await updateTrackedSession(session.id, {
    session,
    queuedExit: isSessionUnsettled(session) ? tracked.queuedExit : null,
    // A failed entry can still become a stay, which has its own summary.
    isSummarySeen:
      tracked.isSummarySeen && session.state === tracked.session.state,
  });
}
