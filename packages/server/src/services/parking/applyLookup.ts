// Applies one reading of the gateway's record, and schedules the next one.

import {
  DAY_MS,
  HOUR_MS,
  isStayRunning,
  MINUTE_MS,
  SECOND_MS,
} from '@voiela/shared';
import type { Database } from '../../db/database';
import { correctParkingCharge } from '../billing/correctParkingCharge';
import type { StayLookup } from './gatewayClient';
import { getSessionRow, type SessionRow } from './sessions';
import {
  applyStay,
  changeState,
  failCommand,
  isFinal,
  priceStay,
  setNextCheck,
  toClosedStay,
} from './transitions';

// Well under the job's period, so that its next run includes the session.
export const MIN_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const MAX_CHECK_INTERVAL_MS = HOUR_MS;
/** How long after a command the record may still gain its entry or exit. */
const MAX_RECORD_DELAY_MS = DAY_MS;
/** How long a stay runs on an opened barrier alone, with no recorded entry. */
const ENTRY_RECORD_TIMEOUT_MS = 15 * MINUTE_MS;

/** A settled session backs off by a tenth of the time since its last command. */
function computeNextCheck(
  session: SessionRow,
  lookup: StayLookup,
  now: Date
): Date | null {
  const settledMs = session.isUnsettled
    ? 0
    : now.getTime() - session.commandExpiresAt.getTime();
  if (settledMs >= MAX_RECORD_DELAY_MS && lookup !== 'unknown') return null;
  const backoffMs = Math.min(settledMs / 10, MAX_CHECK_INTERVAL_MS);
  return new Date(now.getTime() + Math.max(backoffMs, MIN_CHECK_INTERVAL_MS));
}

/** The driver has seen the amount, so the record can only lower it. */
async function confirmClosedStay(
  trx: Database,
  session: SessionRow,
  lookup: StayLookup,
  now: Date
): Promise<void> {
  if (typeof lookup === 'string' || lookup.exitedAt === null) return;
  const pricedStay = priceStay(session, lookup.enteredAt, lookup.exitedAt);
  const overchargeCents = (session.amountCents ?? 0) - pricedStay.amountCents;
  const hasEarlierExit =
    session.endedAt !== null && pricedStay.endedAt < session.endedAt;
  if (overchargeCents > 0 || (overchargeCents === 0 && hasEarlierExit)) {
    const stay = toClosedStay(session, pricedStay);
    if (!(await correctParkingCharge(trx, session.userId, stay, now))) return;
    await changeState(trx, session, { ...pricedStay, state: 'closed' });
  }
  await setNextCheck(trx, session, null);
}

/** Makes a failed entry of a stay whose driver turned back at the open barrier. */
async function cancelUnrecordedStay(
  trx: Database,
  session: SessionRow,
  lookupTime: Date
): Promise<void> {
  if (!isStayRunning(session) || session.isEntryRecorded) return;
  const elapsedMs = lookupTime.getTime() - session.requestedAt.getTime();
  if (elapsedMs < ENTRY_RECORD_TIMEOUT_MS) return;
  await changeState(trx, session, {
    state: 'failed',
    failedStep: 'entry',
    failureReason: 'not_entered',
  });
}

async function reconcileOpenSession(
  trx: Database,
  session: SessionRow,
  lookup: StayLookup,
  lookupTime: Date
): Promise<void> {
  const isExpired = session.commandExpiresAt <= lookupTime;
  // The process that sent this command stopped before it committed the outcome.
  if (session.commandId && isExpired) {
    await failCommand(trx, session, 'no_response');
  }
  const updateQuery = trx
    .updateTable('parkingSessions')
    .where('id', '=', session.id);
  if (typeof lookup !== 'string') {
    if (!session.isEntryRecorded)
      await updateQuery.set({ isEntryRecorded: true }).execute();
    await applyStay(trx, await getSessionRow(trx, session), lookup);
  } else if (lookup === 'absent' && isExpired) {
    await updateQuery.set({ wasReportedAbsent: true }).execute();
    await cancelUnrecordedStay(
      trx,
      await getSessionRow(trx, session),
      lookupTime
    );
  }
}

/** `lookupTime` is when the lookup was sent. Needs the tag's lock. */
export async function applyLookup(
  trx: Database,
  session: SessionRow,
  lookup: StayLookup,
  lookupTime: Date
): Promise<void> {
  if (isFinal(session)) return;
  if (session.state === 'closed') {
    await confirmClosedStay(trx, session, lookup, lookupTime);
  } else {
    await reconcileOpenSession(trx, session, lookup, lookupTime);
  }

  const updatedSession = await getSessionRow(trx, session);
  if (isFinal(updatedSession)) return;
  const nextCheckAt = computeNextCheck(updatedSession, lookup, lookupTime);
  await setNextCheck(trx, session, nextCheckAt);
}
