// Assigns charges to billing runs. Invariant: once a month is billed, no charge
// gains or loses a billing_month up to that month. A run holds the billing lock
// exclusively, and every other writer of billing_month holds it too.

import { addMonths, PARIS_TIME_ZONE } from '@voiela/shared';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';

export const BILLING_LOCK_NAME = 'billing';

export const EARLIEST_MONTH = '1900-01';

/** Excludes billing runs until the commit. Returns false during a run. */
export async function tryAcquireSharedBillingLock(
  db: Database
): Promise<boolean> {
  const { rows } = await sql<{ isAcquired: boolean }>`
    select pg_try_advisory_xact_lock_shared(hashtext(${BILLING_LOCK_NAME}))
      as is_acquired`.execute(db);
  return rows[0]?.isAcquired ?? false;
}

export async function findLastBilledMonth(
  db: Database
): Promise<string | undefined> {
  const run = await db
    .selectFrom('billingRuns')
    .select('month')
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  return run?.month;
}

/** Before the operator's first run, every month is open. */
export async function getFirstOpenMonth(db: Database): Promise<string> {
  const lastBilledMonth = await findLastBilledMonth(db);
  return lastBilledMonth ? addMonths(lastBilledMonth, 1) : EARLIEST_MONTH;
}

/**
 * Waits for any billing run, excludes new ones until the commit, and returns
 * the first open month.
 */
export async function lockOpenMonths(db: Database): Promise<string> {
  await sql`
    select pg_advisory_xact_lock_shared(hashtext(${BILLING_LOCK_NAME}))`.execute(
    db
  );
  return getFirstOpenMonth(db);
}

export function buildParisMonthSql(
  instant: Expression<unknown>
): RawBuilder<string> {
  return sql`to_char(${instant} at time zone ${sql.lit(PARIS_TIME_ZONE)}, 'YYYY-MM') collate "C"`;
}

/** A charge is billed with its own month or, if late, the first open one. */
export function buildBillingMonthSql(
  occurredAt: Expression<unknown>,
  firstOpenMonth: string | Expression<string>
): RawBuilder<string> {
  return sql`greatest(${buildParisMonthSql(occurredAt)}, ${firstOpenMonth})`;
}
