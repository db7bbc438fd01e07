import {
  addMonths,
  buildConsumption,
  getParisMonthRange,
  HISTORY_MONTH_COUNT,
  listHistoryMonths,
  toParisMonth,
  type Consumption,
  type ConsumptionQuery,
  type MonthlyTotal,
  type TimeRange,
} from '@voiela/shared';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createPreparedQuery } from '../../db/preparedQuery';
import { getTag } from '../accounts/tags';
import { buildParisMonthSql } from './billingMonths';
import { selectCharges, toCharge } from './charges';

export function selectChargesInRange(
  db: Database,
  userId: string,
  { start, end }: TimeRange,
  tagId: string | undefined
) {
  const query = selectCharges(db, userId)
    .where('charges.occurredAt', '>=', start)
    .where('charges.occurredAt', '<', end);
  return tagId ? query.where('charges.tagId', '=', tagId) : query;
}

const queryMonthCharges = createPreparedQuery('list_month_charges', db =>
  selectCharges(db, sql<string>`$1`)
    .where('charges.occurredAt', '>=', sql<Date>`$2`)
    .where('charges.occurredAt', '<', sql<Date>`$3`)
    .where('tags.id', '=', sql<string>`coalesce($4, tags.id)`)
    .orderBy('charges.occurredAt', 'desc')
    .orderBy('charges.id', 'desc')
);

export async function getConsumption(
  context: ServerContext,
  userId: string,
  { month = toParisMonth(context.getCurrentTime()), tagId }: ConsumptionQuery
): Promise<Consumption> {
  if (tagId) await getTag(context.db, userId, tagId);
  const { start, end } = getParisMonthRange(month);
  const rows = await queryMonthCharges(context, [userId, start, end, tagId]);
  return buildConsumption(month, rows.map(toCharge));
}

/** Returns the totals of the 12 months that end with `month`, oldest first. */
export async function listMonthlyTotals(
  { db, getCurrentTime }: ServerContext,
  userId: string,
  { month: lastMonth = toParisMonth(getCurrentTime()), tagId }: ConsumptionQuery
): Promise<MonthlyTotal[]> {
  if (tagId) await getTag(db, userId, tagId);
  const firstMonth = addMonths(lastMonth, 1 - HISTORY_MONTH_COUNT);
  const range = {
    start: getParisMonthRange(firstMonth).start,
    end: getParisMonthRange(lastMonth).end,
  };
  const totals = await selectChargesInRange(db, userId, range, tagId)
    .where('charges.billingMonth', 'is not', null)
    .where('creditNotes.id', 'is', null)
    .clearSelect()
    .select(({ fn }) => [
      buildParisMonthSql(sql.ref('charges.occurredAt')).as('month'),
      fn.sum<number>('charges.amountCents').as('totalCents'),
    ])
    .groupBy('month')
    .execute();
  return listHistoryMonths(lastMonth).map(
    month =>
      totals.find(total => total.month === month) ?? { month, totalCents: 0 }
  );
}
