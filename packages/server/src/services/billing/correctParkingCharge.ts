import { isChargePayable, toParisDate } from '@voiela/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import {
  buildBillingMonthSql,
  getFirstOpenMonth,
  tryAcquireSharedBillingLock,
} from './billingMonths';
import { getCharge } from './charges';
import { issueChargeCreditNote, lockCreditNotes } from './creditNotes';
import { recordParkingCharge, type ClosedStay } from './recordParkingCharge';

const REPLACEMENT_ID_SUFFIX = '-R';
const CREDIT_NOTE_REASON =
  'Durée rectifiée par le parking. Ce stationnement est refacturé à son prix exact.';

async function updatePendingCharge(
  trx: Database,
  stay: ClosedStay
): Promise<void> {
  await trx
    .updateTable('charges')
    .set({
      startedAt: stay.startedAt,
      occurredAt: stay.endedAt,
      amountCents: stay.amountCents,
      billingMonth: buildBillingMonthSql(
        sql`${stay.endedAt}::timestamptz`,
        await getFirstOpenMonth(trx)
      ),
    })
    .where('id', '=', stay.sessionId)
    .where('kind', '=', 'parking')
    .execute();
}

/**
 * Gives a stay's charge the times and amount of `stay`. An invoiced charge cannot
 * change, so an overcharge is credited and replaced. Returns false, and changes
 * nothing, during a billing run. `trx` must be a transaction.
 */
export async function correctParkingCharge(
  trx: Database,
  userId: string,
  stay: ClosedStay,
  now: Date
): Promise<boolean> {
  if (!(await tryAcquireSharedBillingLock(trx))) return false;
  await lockCreditNotes(trx);
  const charge = await getCharge(trx, userId, stay.sessionId);
  if (!isChargePayable(charge)) return true;

  if (!charge.invoice) {
    await updatePendingCharge(trx, stay);
  } else if (stay.amountCents < charge.amountCents) {
    await issueChargeCreditNote(trx, charge, {
      invoiceId: charge.invoice.id,
      issuedAt: toParisDate(now),
      reason: CREDIT_NOTE_REASON,
    });
    await recordParkingCharge(trx, stay, {
      chargeId: charge.id + REPLACEMENT_ID_SUFFIX,
      isBusiness: charge.isBusiness,
    });
  }
  return true;
}
