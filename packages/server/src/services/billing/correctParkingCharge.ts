import type { Database } from '../../db/database';
import {
  getFirstOpenMonth,
  tryAcquireSharedBillingLock,
} from './billingMonths';
import type { ClosedStay } from './recordParkingCharge';

/**
 * Replaces the times and amount of a charge that is on no invoice. Returns false
 * if it is on one, and during a billing run. `trx` must be a transaction.
 */
export async function correctParkingCharge(
  trx: Database,
  sessionId: string,
  stay: Pick<ClosedStay, 'startedAt' | 'endedAt' | 'amountCents'>
): Promise<boolean> {
  if (!(await tryAcquireSharedBillingLock(trx))) return false;
  const { numUpdatedRows } = await trx
    .updateTable('charges')
    .set({
      startedAt: stay.startedAt,
      occurredAt: stay.endedAt,
      amountCents: stay.amountCents,
    })
    .where('id', '=', sessionId)
    .where('kind', '=', 'parking')
    .where('billingMonth', '>=', await getFirstOpenMonth(trx))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
