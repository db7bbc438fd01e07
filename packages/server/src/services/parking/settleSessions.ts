// Reconciles open and failed sessions with the gateway's record.

import { MINUTE_MS } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { applyLookup, MIN_CHECK_INTERVAL_MS } from './applyLookup';
import { fetchStay } from './gatewayClient';
import { getSessionRow, selectSessions } from './sessions';
import { runWithTagLock } from './transitions';

export const SETTLE_TAG_JOB = 'settle_parking_tag';

// A lookup that precedes a command must leave it most of BARRIER_TIMEOUT_MS.
const LOOKUP_TIMEOUT_RATIO = 0.2;
const MAX_LOOKUPS_PER_TAG = 10;
const SWEEP_BATCH_SIZE = 8;
const SWEEP_TIMEOUT_MS = MINUTE_MS;

export function getLookupTimeoutMs({ config }: ServerContext): number {
  return Math.ceil(config.BARRIER_TIMEOUT_MS * LOOKUP_TIMEOUT_RATIO);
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
