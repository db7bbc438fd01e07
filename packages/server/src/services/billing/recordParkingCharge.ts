import { sql } from 'kysely';
import type { Database } from '../../db/database';
import {
  buildBillingMonthSql,
  buildParisMonthSql,
  getFirstOpenMonth,
  tryAcquireSharedBillingLock,
} from './billingMonths';

export interface ClosedStay {
  sessionId: string;
  tagId: string;
  carParkId: string;
  carParkName: string;
  startedAt: Date;
  endedAt: Date;
  amountCents: number;
}

/**
 * Adds a stay to its holder's bill, once per `chargeId`. `trx` must be a
 * transaction. An exit never waits for a billing run: during one, the stay is
 * billed with the current month, which no run can be closing.
 */
export async function recordParkingCharge(
  trx: Database,
  stay: ClosedStay,
  { chargeId = stay.sessionId, isBusiness = false } = {}
): Promise<void> {
  const firstOpenMonth = (await tryAcquireSharedBillingLock(trx))
    ? await getFirstOpenMonth(trx)
    : buildParisMonthSql(sql`clock_timestamp()`);
  await trx
    .insertInto('charges')
    .values({
      id: chargeId,
      kind: 'parking',
      tagId: stay.tagId,
      carParkId: stay.carParkId,
      carParkName: stay.carParkName,
      startedAt: stay.startedAt,
      occurredAt: stay.endedAt,
      amountCents: stay.amountCents,
      isBusiness,
      billingMonth: buildBillingMonthSql(
        sql`${stay.endedAt}::timestamptz`,
        firstOpenMonth
      ),
    })
    .onConflict(conflict => conflict.columns(['id', 'kind']).doNothing())
    .execute();
}
