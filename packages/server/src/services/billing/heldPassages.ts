// Passages dated after their tag was declared lost wait for the operator's decision.

import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { countAffectedRows } from '../../db/countAffectedRows';
import type { Database } from '../../db/database';
import { InputError } from '../imports/errors';
import { buildBillingMonthSql, lockOpenMonths } from './billingMonths';

/** Returns how many passages it held. The caller holds the billing lock. */
export function holdPassagesOfLostTags(
  db: Database,
  firstOpenMonth: string
): Promise<number> {
  return countAffectedRows(
    db,
    sql`
      with losses (tag_id, lost_at, found_at) as (
        select id, lost_at, 'infinity' from tags where lost_at is not null
        union all
        select tag_id, started_at, ended_at from tag_inactive_periods where was_lost
      )
      update charges set status = 'held', billing_month = null
      from losses
      where charges.tag_id = losses.tag_id
        and charges.occurred_at > lost_at and charges.occurred_at < found_at
        and charges.kind = 'toll' and charges.status = 'billable'
        and charges.billing_month >= ${firstOpenMonth}`
  );
}

export function listHeldPassages(db: Database) {
  return db
    .selectFrom('charges')
    .innerJoin('tags', 'tags.id', 'charges.tagId')
    .innerJoin('users', 'users.id', 'tags.userId')
    .select(['charges.id', 'customerRef', 'tags.number as tagNumber'])
    .select(['occurredAt', 'exitStation', 'amountCents'])
    .where('charges.status', '=', 'held')
    .orderBy('occurredAt')
    .execute();
}

/**
 * Sends held passages to the next invoice (`released`) or waives them
 * (`cancelled`), all or none. Returns how many changed.
 */
export function resolveHeldPassages(
  { db }: ServerContext,
  passageIds: string[],
  status: 'released' | 'cancelled'
): Promise<number> {
  return db.transaction().execute(async trx => {
    const firstOpenMonth = await lockOpenMonths(trx);
    const billingMonth =
      status === 'released'
        ? buildBillingMonthSql(sql`occurred_at`, firstOpenMonth)
        : null;
    const { numUpdatedRows } = await trx
      .updateTable('charges')
      .set({ status, billingMonth })
      .where('id', 'in', passageIds)
      .where('status', '=', 'held')
      .executeTakeFirstOrThrow();

    const resolvedRows = await trx
      .selectFrom('charges')
      .select('id')
      .where('id', 'in', passageIds)
      .where('status', '=', status)
      .execute();
    const resolvedIds = new Set(resolvedRows.map(row => row.id));
    const invalidIds = passageIds.filter(id => !resolvedIds.has(id));
    if (invalidIds.length > 0) {
      throw new InputError(`Not a held passage: ${invalidIds.join(', ')}.`);
    }
    return Number(numUpdatedRows);
  });
}
