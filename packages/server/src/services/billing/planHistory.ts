// A month is billed after it ends, so it needs the plan and fee that applied in
// it, not the current ones. The imports record each change here.

import { toParisMonth } from '@voiela/shared';
import { sql, type Expression } from 'kysely';
import { countAffectedRows } from '../../db/countAffectedRows';
import type { Database } from '../../db/database';
import { EARLIEST_MONTH, findLastBilledMonth } from './billingMonths';

export interface PlanChangeOptions {
  /** The first month that a changed plan or fee applies to. */
  fromMonth?: string;
}

/** Before the operator's first run, a change corrects the set-up and applies to every month. */
async function resolveFromMonth(
  db: Database,
  { fromMonth }: PlanChangeOptions,
  now: Date
): Promise<string> {
  if (fromMonth) return fromMonth;
  return (await findLastBilledMonth(db)) ? toParisMonth(now) : EARLIEST_MONTH;
}

/** Records each plan whose fee differs from its last recorded one, and returns their count. */
export async function recordFeeChanges(
  db: Database,
  options: PlanChangeOptions,
  now: Date
): Promise<number> {
  const fromMonth = await resolveFromMonth(db, options, now);
  const query = sql`
    insert into plan_fee_history (plan_code, from_month, fee_kind, fee_cents)
    select code, case when recorded.id is null then ${EARLIEST_MONTH} else ${fromMonth} end,
      plans.fee_kind, plans.fee_cents
    from plans left join lateral (
      select * from plan_fee_history where plan_code = code order by id desc limit 1
    ) recorded on true
    where (plans.fee_kind, plans.fee_cents)
      is distinct from (recorded.fee_kind, recorded.fee_cents)`;
  return countAffectedRows(db, query);
}

/** Records each subscription whose plan differs from its last recorded one, and returns their count. */
export async function recordPlanChanges(
  db: Database,
  options: PlanChangeOptions,
  now: Date
): Promise<number> {
  const fromMonth = await resolveFromMonth(db, options, now);
  const query = sql`
    insert into subscription_plan_history (user_id, from_month, plan_code)
    select user_id, case when recorded.id is null then ${EARLIEST_MONTH} else ${fromMonth} end,
      subscriptions.plan_code
    from subscriptions left join (
      select distinct on (user_id) * from subscription_plan_history
      order by user_id desc, id desc
    ) recorded using (user_id)
    where subscriptions.plan_code is distinct from recorded.plan_code`;
  const changeCount = await countAffectedRows(db, query);
  await sql`analyze subscription_plan_history`.execute(db);
  return changeCount;
}

/** Builds a lateral subquery of one row: `plan_name`, `fee_kind` and `fee_cents`. */
export function buildPlanTermsSql(
  userId: Expression<unknown>,
  month: string | Expression<unknown>
) {
  return sql`lateral (
    select plans.name ->> 'fr' as plan_name, fee.fee_kind, fee.fee_cents
    from plan_fee_history fee join plans on plans.code = fee.plan_code
    where fee.from_month <= ${month} and fee.plan_code = (
      select plan_code from subscription_plan_history history
      where history.user_id = ${userId} and history.from_month <= ${month}
      order by history.id desc limit 1
    )
    order by fee.id desc limit 1
  )`;
}
