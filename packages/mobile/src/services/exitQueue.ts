// Exits are written to disk, then sent until the server answers.

import { hasErrorCode } from '@voiela/shared';
import { v4 as createUuid } from 'uuid';
import { isTransientError } from '../helpers/errors';
import { computePressAgeSeconds } from '../helpers/pressAge';
import {
  findTrackedSession,
  updateTrackedSession,
  useParkingStore,
  type QueuedExit,
} from '../stores/parkingStore';
import { getCurrentUserId } from '../stores/sessionStore';
import { postExit } from './parking';
import {
  getPressTime,
  saveUserSession,
  synchronizeSessions,
} from './parkingSync';

const exitIdsInFlight = new Set<string>();

/** False once the stay has closed, a newer press exists or the user has changed. */
function isExitQueued(sessionId: string, exit: QueuedExit): boolean {
  return (
    exit.userId === getCurrentUserId() &&
    exit.id === findTrackedSession(sessionId)?.queuedExit?.id
  );
}

async function dequeueExit(
  sessionId: string,
  exit: QueuedExit,
  isExitExpired: boolean
): Promise<void> {
  if (!isExitQueued(sessionId, exit)) return;
  await updateTrackedSession(sessionId, { queuedExit: null, isExitExpired });
}

/** Rejects, and dequeues the exit, only for an error that no retry can fix. */
async function sendExit(
  sessionId: string,
  exit: QueuedExit,
  prepareSend: () => Promise<void>
): Promise<void> {
  if (exitIdsInFlight.has(exit.id)) return;
  exitIdsInFlight.add(exit.id);
  try {
    await prepareSend();
    if (!isExitQueued(sessionId, exit)) return;
    const session = await postExit(sessionId, () => ({
      id: exit.id,
      pressedSecondsAgo: computePressAgeSeconds(exit, getPressTime()),
    }));
    await Promise.all([
      saveUserSession(exit.userId, session),
      dequeueExit(sessionId, exit, session.state === 'active'),
    ]);
  } catch (error) {
    if (isTransientError(error) || hasErrorCode(error, 'unauthorized')) return;
    await dequeueExit(sessionId, exit, false);
    throw error;
  } finally {
    exitIdsInFlight.delete(exit.id);
  }
}

/** Replaces any queued exit of the session, and resolves after the first attempt. */
export async function queueExit(sessionId: string): Promise<void> {
  const userId = getCurrentUserId();
  if (userId === null) return;
  const queuedExit = { ...getPressTime(), id: createUuid(), userId };
  await sendExit(sessionId, queuedExit, () =>
    updateTrackedSession(sessionId, { queuedExit, isExitExpired: false })
  );
}

/** Reads the server's clock first, as the phone's may have changed since the press. */
export async function retryQueuedExits(): Promise<void> {
  const { trackedSessions } = useParkingStore.getState();
  await Promise.all(
    trackedSessions.map(async ({ session, queuedExit }) => {
      if (!queuedExit) return;
      await sendExit(session.id, queuedExit, synchronizeSessions);
    })
  );
}
