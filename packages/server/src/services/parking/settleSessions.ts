// Reconciles open and failed sessions with the gateway's record.

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { fetchStay, type StayLookup } from './gatewayClient';
import { getSessionRow, selectSessions, type SessionRow } from './sessions';
import {
  applyStay,
  failCommand,
  isFinal,
  runWithTagLock,
  setNextCheck,
} from './transitions';

export const SETTLE_TAG_JOB = 'settle_parking_tag';

// A lookup that precedes a command must leave it most of BARRIER_TIMEOUT_MS.
const LOOKUP_TIMEOUT_RATIO = 0.2;
const MAX_LOOKUPS_PER_TAG = 10;
/** A failed entry that is still absent from the record at this age is final. */
const FAILED_ENTRY_RETENTION_MS = DAY_MS;
// Under the job's period of one minute, so that each run includes the session.
const MIN_CHECK_INTERVAL_MS = 30 * SECOND_MS;
const SWEEP_BATCH_SIZE = 8;
const SWEEP_TIMEOUT_MS = MINUTE_MS;

export function getLookupTimeoutMs({ config }: ServerContext): number {
  return Math.ceil(config.BARRIER_TIMEOUT_MS * LOOKUP_TIMEOUT_RATIO);
}

/** A failed entry is checked at intervals of a tenth of its age, up to an hour. */
function computeNextCheck(session: SessionRow, now: Date): Date {
  const ageMs = now.getTime() - session.requestedAt.getTime();
  const backoffMs = session.isUnsettled ? 0 : Math.min(ageMs / 10, HOUR_MS);
  return new Date(now.getTime() + Math.max(backoffMs, MIN_CHECK_INTERVAL_MS));
}

async function recordAbsence(
  trx: Database,
  failedEntry: SessionRow,
  lookupTime: Date
): Promise<void> {
  await trx
    .updateTable('parkingSessions')
    .set({ wasReportedAbsent: true })
    .where('id', '=', failedEntry.id)
    .execute();
  const ageMs = lookupTime.getTime() - failedEntry.requestedAt.getTime();
  if (ageMs >= FAILED_ENTRY_RETENTION_MS) {
    await setNextCheck(trx, failedEntry, null);
  }
}

async function applyLookup(
  trx: Database,
  session: SessionRow,
  lookup: StayLookup,
  lookupTime: Date
): Promise<void> {
  if (isFinal(session)) return;
  await setNextCheck(trx, session, computeNextCheck(session, lookupTime));

  const isExpired = session.commandExpiresAt <= lookupTime;
  // The process that sent this command stopped before it committed the outcome.
  if (session.commandId && isExpired) {
    await failCommand(trx, session, 'no_response');
  }
  const updatedSession = await getSessionRow(trx, session);
  if (lookup === 'unknown') return;
  if (lookup !== 'absent') {
    await applyStay(trx, updatedSession, lookup);
  } else if (updatedSession.failedStep === 'entry' && isExpired) {
    await recordAbsence(trx, updatedSession, lookupTime);
  }
}

/**
 * The unsettled session is applied first, since closing it frees the tag. Failed
 * entries follow newest first, so that the latest of two becomes the stay.
 */
export async function settleTagSessions(
  context: ServerContext,
  tagId: string,
  timeoutMs = getLookupTimeoutMs(context)
): Promise<void> {
  const sessions = await selectSessions(context.db)
    .where('tagId', '=', tagId)
    .where('nextCheckAt', 'is not', null)
    .orderBy('isUnsettled', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_LOOKUPS_PER_TAG)
    .execute();
  if (sessions.length === 0) return;

  const lookupTime = context.getCurrentTime();
  const results = await Promise.all(
    sessions.map(async session => {
      const signal = AbortSignal.timeout(timeoutMs);
      return { session, lookup: await fetchStay(context, session.id, signal) };
    })
  );
  await runWithTagLock(context.db, tagId, async trx => {
    for (const { session, lookup } of results) {
      const lockedSession = await getSessionRow(trx, session);
      await applyLookup(trx, lockedSession, lookup, lookupTime);
    }
  });
}

/** Postpones the sessions that it returns, so that a parallel sweep skips them. */
async function claimDueTagIds(
  { db, getCurrentTime }: ServerContext,
  dueTime: Date
): Promise<string[]> {
  const rows = await db
    .with('due', query =>
      query
        .selectFrom('parkingSessions')
        .select('id')
        .where('nextCheckAt', '<=', dueTime)
        .orderBy('nextCheckAt')
        .limit(SWEEP_BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
    )
    .updateTable('parkingSessions')
    .set({
      nextCheckAt: new Date(getCurrentTime().getTime() + MIN_CHECK_INTERVAL_MS),
    })
    .where('id', 'in', eb => eb.selectFrom('due').select('id'))
    .returning('tagId')
    .execute();
  return [...new Set(rows.map(row => row.tagId))];
}

/** Settles the sessions that are due, longest overdue first. */
export async function settleDueSessions(context: ServerContext): Promise<void> {
  const dueTime = context.getCurrentTime();
  const signal = AbortSignal.timeout(SWEEP_TIMEOUT_MS);
  while (!signal.aborted) {
    const tagIds = await claimDueTagIds(context, dueTime);
    if (tagIds.length === 0) return;
    await Promise.all(
      tagIds.map(tagId =>
        settleTagSessions(context, tagId, context.config.BARRIER_TIMEOUT_MS)
      )
    );
  }
}
