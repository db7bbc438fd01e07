// Records a press, sends its command and commits the outcome. No database
// connection is held while the gateway is awaited.

import { setTimeout } from 'node:timers/promises';
import { SECOND_MS, type BarrierDirection } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob } from '../queue/enqueueJob';
import {
  requireGatewaySettings,
  sendBarrierCommand,
  type CommandResult,
} from './gatewayClient';
import { getSessionRow, type SessionRow } from './sessions';
import {
  getLookupTimeoutMs,
  SETTLE_TAG_JOB,
  settleTagSessions,
} from './settleSessions';
import {
  applyStay,
  closeSession,
  failCommand,
  getCommandDirection,
  runWithTagLock,
  setNextCheck,
} from './transitions';

const POLL_INTERVAL_MS = 100;
/** The time that a command's sender gets, after the expiry, to commit the outcome. */
const COMMIT_GRACE_MS = SECOND_MS;

export interface Press {
  id: string;
  direction: BarrierDirection;
  receivedAt: Date;
  expiresAt: Date;
  /** Aborts at `expiresAt`. */
  signal: AbortSignal;
}

/** Starts the timeout, which covers the lookups as well as the command. */
export function receivePress(
  { config, getCurrentTime }: ServerContext,
  id: string,
  direction: BarrierDirection
): Press {
  requireGatewaySettings(config);
  const receivedAt = getCurrentTime();
  return {
    id,
    direction,
    receivedAt,
    expiresAt: new Date(receivedAt.getTime() + config.BARRIER_TIMEOUT_MS),
    signal: AbortSignal.timeout(config.BARRIER_TIMEOUT_MS),
  };
}

/** Returns false for a repeat. `commandId` is null if the press sends no command. */
export async function recordPress(
  trx: Database,
  session: SessionRow,
  { id, direction, receivedAt, expiresAt }: Press,
  commandId: string | null
): Promise<boolean> {
  const insertedRow = await trx
    .insertInto('barrierPresses')
    .values({ sessionId: session.id, direction, id, receivedAt, commandId })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow && commandId) {
    const runAt = new Date(expiresAt.getTime() + COMMIT_GRACE_MS);
    await enqueueJob(trx, SETTLE_TAG_JOB, { tagId: session.tagId }, { runAt });
  }
  return insertedRow !== undefined;
}

async function commitResult(
  trx: Database,
  sentSession: SessionRow,
  result: CommandResult
): Promise<void> {
  await trx
    .updateTable('barrierPresses')
    .set({ outcome: result.outcome })
    .where('commandId', '=', sentSession.commandId)
    .execute();

  const session = await getSessionRow(trx, sentSession);
  if (session.state === 'closed') return;
  if (result.outcome !== 'opened') {
    if (session.commandId !== sentSession.commandId) return;
    await failCommand(trx, session, result.outcome);
  } else if (getCommandDirection(sentSession) === 'entry') {
    await applyStay(trx, session, {
      enteredAt: result.openedAt,
      exitedAt: null,
    });
  } else {
    await closeSession(trx, session, session.startedAt, result.openedAt);
    // The record has yet to confirm that the car had not left earlier.
    await setNextCheck(trx, session, session.commandExpiresAt);
  }
}

/** Sends the command that `session` has committed, and returns the final row. */
export async function executeCommand(
  context: ServerContext,
  session: SessionRow,
  { direction, expiresAt, signal }: Press,
  commandId: string
): Promise<SessionRow> {
  const { id: stayId, tagId, barrierRef, tagNumber, plate } = session;
  const result = await sendBarrierCommand(
    context,
    {
      commandId,
      stayId,
      barrierRef,
      direction,
      tagNumber,
      plate,
      expiresAt: expiresAt.toISOString(),
    },
    signal
  );
  // The record is read first, so that no reader sees a failure that it disproves.
  if (result.outcome !== 'opened' && !signal.aborted) {
    const remainingMs =
      expiresAt.getTime() - context.getCurrentTime().getTime();
    await settleTagSessions(
      context,
      tagId,
      Math.max(0, Math.min(remainingMs, getLookupTimeoutMs(context)))
    );
  }
  return runWithTagLock(context.db, tagId, async trx => {
    await commitResult(trx, session, result);
    return getSessionRow(trx, session);
  });
}

/**
 * Returns `session` once its command in flight, if any, has an outcome. The
 * sender may be another process, or one that has been killed.
 */
export async function waitForCommand(
  context: ServerContext,
  session: SessionRow
): Promise<SessionRow> {
  if (session.commandId === null) return session;

  const remainingMs =
    session.commandExpiresAt.getTime() - context.getCurrentTime().getTime();
  const signal = AbortSignal.timeout(
    Math.max(0, remainingMs + COMMIT_GRACE_MS)
  );
  while (!signal.aborted) {
    await setTimeout(POLL_INTERVAL_MS);
    const currentSession = await getSessionRow(context.db, session);
    if (currentSession.commandId !== session.commandId) return currentSession;
  }
  await settleTagSessions(context, session.tagId);
  return getSessionRow(context.db, session);
}
