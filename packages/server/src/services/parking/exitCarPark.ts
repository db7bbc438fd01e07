import { randomUUID } from 'node:crypto';
import {
  isPressStale,
  isStayRunning,
  type ParkingExitRequest,
  type ParkingSession,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import {
  executeCommand,
  receivePress,
  recordPress,
  waitForCommand,
  type Press,
} from './barrierCommands';
import { getSessionRow, toParkingSession, type SessionRow } from './sessions';
import { settleTagSessions } from './settleSessions';
import { changeState, isFinal, runWithTagLock } from './transitions';

interface RegisteredExit {
  session: SessionRow;
  /** The command that this request must send. */
  commandId: string | null;
}

/**
 * Only a new, fresh press on a running stay with no command in flight gets a
 * command. The others are recorded too, so that their repeats never get one.
 */
async function registerExit(
  trx: Database,
  session: SessionRow,
  press: Press,
  isStale: boolean
): Promise<RegisteredExit> {
  const isIdle = isStayRunning(session) && session.commandId === null;
  const commandId = isIdle && !isStale ? randomUUID() : null;
  const isNewPress = await recordPress(trx, session, press, commandId);
  if (!isNewPress) return { session, commandId: null };

  if (commandId) {
    const endingSession = await changeState(trx, session, {
      state: 'ending',
      commandId,
      commandExpiresAt: press.expiresAt,
    });
    return { session: endingSession, commandId };
  }
  // An earlier failure must not be reported as the outcome of a stale press.
  if (session.failedStep === 'exit') {
    const activeSession = await changeState(trx, session, { state: 'active' });
    return { session: activeSession, commandId };
  }
  return { session, commandId };
}

/** Checks no position, tag status or subscription: a driver can always leave. */
export async function exitCarPark(
  context: ServerContext,
  sessionKey: Pick<SessionRow, 'id' | 'userId'>,
  request: ParkingExitRequest
): Promise<ParkingSession> {
  const storedSession = await getSessionRow(context.db, sessionKey);
  if (isFinal(storedSession) || storedSession.state === 'closed') {
    return toParkingSession(storedSession);
  }

  const { tagId } = storedSession;
  const press = receivePress(context, request.id, 'exit');
  const isStale = isPressStale(request.pressedSecondsAgo);
  // If the car has already left, this closes the stay and no barrier opens.
  await settleTagSessions(context, tagId);

  const { session, commandId } = await runWithTagLock(
    context.db,
    tagId,
    async trx =>
      registerExit(trx, await getSessionRow(trx, sessionKey), press, isStale)
  );
  return toParkingSession(
    commandId
      ? await executeCommand(context, session, press, commandId)
      : await waitForCommand(context, session)
  );
}
