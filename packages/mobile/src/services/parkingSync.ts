// Sends entries, and synchronizes the parking store with the server.

import {
  buildUnconfirmedSession,
  hasErrorCode,
  isSessionUnsettled,
  UNCONFIRMED_REVISION,
  type CarParkPlace,
  type Coordinates,
  type ParkingSession,
  type Tag,
} from '@voiela/shared';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { isTransientError } from '../helpers/errors';
import {
  computePressAgeSeconds,
  readClocks,
  type PressTime,
} from '../helpers/pressAge';
import {
  findTrackedSession,
  removeTrackedSession,
  saveParkingState,
  saveSession,
  updateTrackedSession,
  useParkingStore,
} from '../stores/parkingStore';
import { getCurrentUserId } from '../stores/sessionStore';
import { fetchCurrentSessions, fetchSession, postEntry } from './parking';

const entryIdsInFlight = new Set<string>();

export interface EntryPress {
  id: string;
  tag: Tag;
  carPark: CarParkPlace;
  position: Coordinates;
}

export function getPressTime(): PressTime {
  return readClocks(useParkingStore.getState().clockOffsetMs);
}

/** Discards a response that arrives after `userId` has signed out. */
export async function saveUserSession(
  userId: string | null,
  session: ParkingSession
): Promise<void> {
  if (userId === getCurrentUserId()) await saveSession(session);
}

/** An entry that never reached the server is recorded as a barrier timeout. */
function handleUnknownSession(sessionId: string): Promise<void> {
  const session = findTrackedSession(sessionId)?.session;
  if (session?.revision !== UNCONFIRMED_REVISION) {
    return removeTrackedSession(sessionId);
  }
  return updateTrackedSession(sessionId, {
    session: {
      ...session,
      state: 'failed',
      failedStep: 'entry',
      failureReason: 'no_response',
    },
  });
}

async function refreshSession(sessionId: string): Promise<void> {
  const userId = getCurrentUserId();
  try {
    await saveUserSession(userId, await fetchSession(sessionId));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await handleUnknownSession(sessionId);
  }
}

/** A response that waited for a suspended app holds an old `serverTime`, which is ignored. */
async function saveClockOffset(
  serverTime: string,
  requestTimeMs: number
): Promise<void> {
  if (Date.now() - requestTimeMs > REQUEST_TIMEOUT_MS) return;
  await saveParkingState({
    clockOffsetMs: Date.parse(serverTime) - Date.now(),
  });
}

/** Stores the unsettled sessions, the outcome of the others and the clock offset. */
export async function synchronizeSessions(): Promise<void> {
  const userId = getCurrentUserId();
  const requestTimeMs = Date.now();
  const { items, serverTime } = await fetchCurrentSessions();
  if (userId !== getCurrentUserId()) return;

  const listedIds = new Set(items.map(({ id }) => id));
  const unlistedIds = useParkingStore
    .getState()
    .trackedSessions.filter(({ session }) => isSessionUnsettled(session))
    .map(({ session }) => session.id)
    .filter(id => !listedIds.has(id) && !entryIdsInFlight.has(id));
  await Promise.all([
    saveClockOffset(serverTime, requestTimeMs),
    ...items.map(saveSession),
    ...unlistedIds.map(refreshSession),
  ]);
}

/**
 * Stores the session, then sends the entry once. If the response is lost,
 * synchronizeSessions reads the outcome: a resend could open the barrier later.
 */
export async function sendEntry(press: EntryPress): Promise<void> {
  const { id, tag, carPark, position } = press;
  const userId = getCurrentUserId();
  const pressTime = getPressTime();
  const startedAt = new Date(pressTime.wallClockMs + pressTime.clockOffsetMs);
  entryIdsInFlight.add(id);
  try {
    await saveSession(buildUnconfirmedSession(press, startedAt.toISOString()));
    const session = await postEntry(() => ({
      ...position,
      id,
      tagId: tag.id,
      carParkId: carPark.id,
      pressedSecondsAgo: computePressAgeSeconds(pressTime, getPressTime()),
    }));
    await saveUserSession(userId, session);
  } catch (error) {
    if (isTransientError(error)) return;
    await removeTrackedSession(id);
    throw error;
  } finally {
    entryIdsInFlight.delete(id);
  }
}
