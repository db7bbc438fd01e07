// The set-based steps of a billing run. No row passes through this process.

import { getLastDate, getParisMonthRange } from '@voiela/shared';
import { sql } from 'kysely';
import { countAffectedRows } from '../../db/countAffectedRows';
import type { Database } from '../../db/database';
import type { Reporter } from '../imports/reporter';
import { buildParisMonthSql } from './billingMonths';
import { buildPlanTermsSql } from './planHistory';

/** The two differ on the operator's first run only, which takes all older charges. */
interface BillingPeriod {
  firstOpenMonth: string;
  month: string;
}

function buildUsageQuery({ firstOpenMonth, month }: BillingPeriod) {
  return sql`
    insert into due_usage
    select tag_id, ${buildParisMonthSql(sql`occurred_at`)}, sum(amount_cents)
    from charges
    where billing_month between ${firstOpenMonth} and ${month}
    group by 1, 2`;
}

// A `monthly` fee is due if the tag and its account were active at any time in
// the month. least() ignores nulls.
function buildFeesQuery(month: string) {
  const { start, end } = getParisMonthRange(month);
  return sql`
    with reactivated_tags as (
      select tag_id, range_agg(tstzrange(started_at, ended_at)) as inactive_periods
      from tag_inactive_periods group by tag_id
    ), active_tags as (
      select tags.id as tag_id, tags.user_id
      from tags
      join users on users.id = tags.user_id
      join subscriptions on subscriptions.user_id = tags.user_id
      left join reactivated_tags on reactivated_tags.tag_id = tags.id,
        least(tags.deactivated_at, subscriptions.deactivated_at,
          users.deleted_at, 'infinity') as active_until
      where tags.start_date <= ${getLastDate(month)} and active_until > ${start}
        and (inactive_periods is null or not tstzrange(${start}, ${end})
          <@ (inactive_periods + tstzmultirange(tstzrange(active_until, null))))
    ), fees as (
      select tag_id, ${month} as month, fee_cents, plan_name
      from active_tags, ${buildPlanTermsSql(sql`active_tags.user_id`, month)} terms
      where fee_kind = 'monthly'
      union all
      select tag_id, month, fee_cents, plan_name
      from due_usage join tags on tags.id = due_usage.tag_id,
        ${buildPlanTermsSql(sql`tags.user_id`, sql`due_usage.month`)} terms
      where fee_kind = 'month_used'
    )
    insert into due_fees
    select * from fees where not exists (
      select from invoice_fees billed
      where billed.tag_id = fees.tag_id and billed.month = fees.month
    )`;
}

function buildInvoicesQuery(month: string) {
  return sql`
    with tag_totals as (
      select tag_id, sum(amount_cents) as total_cents
      from (
        select tag_id, amount_cents from due_usage
        union all
        select tag_id, amount_cents from due_fees
      ) due
      group by tag_id
    ), user_totals as (
      select user_id, sum(total_cents) as total_cents,
        jsonb_agg(jsonb_build_object('id', id, 'number', number, 'plate', plate)
          order by number) as tags
      from tags left join tag_totals on tag_totals.tag_id = tags.id
      group by user_id
      having sum(total_cents) > 0
    )
    insert into invoices (sequence_number, user_id, period_month, total_cents, buyer)
    select
      (select coalesce(max(sequence_number), 0) from invoices)
        + row_number() over (order by customer_ref),
      users.id, ${month}, total_cents,
      jsonb_build_object(
        'customerRef', customer_ref,
        'name', concat_ws(' ', first_name, last_name),
        'address', address,
        'paymentLast4', payment_last4,
        'tags', user_totals.tags
      )
    from user_totals
    join users on users.id = user_totals.user_id
    join subscriptions on subscriptions.user_id = users.id`;
}

function buildInvoiceFeesQuery(month: string) {
  return sql`
    insert into invoice_fees (tag_id, month, invoice_id, amount_cents, plan_name)
    select tag_id, month, (
      select id from invoices
      where invoices.user_id = tags.user_id and period_month = ${month}
    ), amount_cents, plan_name
    from due_fees join tags on tags.id = due_fees.tag_id
    where amount_cents > 0`;
}

export async function issueInvoices(
  db: Database,
  period: BillingPeriod,
  reporter: Reporter
): Promise<void> {
  await sql`
    create temp table due_usage (
      tag_id uuid, month text collate "C", amount_cents bigint
    ) on commit drop;
    create temp table due_fees (like due_usage, plan_name text) on commit drop`.execute(
    db
  );

  const usageCount = await countAffectedRows(db, buildUsageQuery(period));
  reporter.reportProgress(usageCount, 'tag months summed');
  await sql`analyze due_usage`.execute(db);
  const feeCount = await countAffectedRows(db, buildFeesQuery(period.month));
  reporter.reportProgress(feeCount, 'fees computed');
  await sql`analyze due_fees`.execute(db);
  const invoiceCount = await countAffectedRows(
    db,
    buildInvoicesQuery(period.month)
  );
  reporter.reportProgress(invoiceCount, 'invoices numbered');
  await buildInvoiceFeesQuery(period.month).execute(db);
}
