// The monthly billing run. It is one transaction under an exclusive lock, so a
// concurrent or killed run bills nothing twice and leaves no gap in the numbers.

import {
  addDays,
  addMonths,
  formatCents,
  isValidMonth,
  PAYMENT_TERM_DAYS,
  toParisDate,
  toParisMonth,
} from '@voiela/shared';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { runBulkTransaction } from '../../db/bulkTransaction';
import type { Database } from '../../db/database';
import { InputError } from '../imports/errors';
import type { Counts, Reporter } from '../imports/reporter';
import {
  BILLING_LOCK_NAME,
  findLastBilledMonth,
  getFirstOpenMonth,
} from './billingMonths';
import { holdPassagesOfLostTags } from './heldPassages';
import { issueInvoices } from './issueInvoices';
import { getSellerSnapshot } from './sellerSnapshot';

interface BillingOptions {
  month: string;
  isDryRun: boolean;
}

async function isMonthBilled(db: Database, month: string): Promise<boolean> {
  const run = await db
    .selectFrom('billingRuns')
    .select('month')
    .where('month', '=', month)
    .executeTakeFirst();
  return run !== undefined;
}

async function assertMonthIsNext(db: Database, month: string): Promise<void> {
  const lastBilledMonth = await findLastBilledMonth(db);
  const expectedMonth = lastBilledMonth ? addMonths(lastBilledMonth, 1) : month;
  if (month !== expectedMonth) {
    throw new InputError(
      `Months are billed in order: the next one is ${expectedMonth}, not ${month}.`
    );
  }
}

async function summarizeRun(db: Database, month: string): Promise<Counts> {
  const { invoiceCount, totalCents } = await db
    .selectFrom('invoices')
    .select([
      sql<number>`count(*)`.as('invoiceCount'),
      sql<number>`coalesce(sum(total_cents), 0)::bigint`.as('totalCents'),
    ])
    .where('periodMonth', '=', month)
    .executeTakeFirstOrThrow();
  const { heldCount } = await db
    .selectFrom('charges')
    .select(sql<number>`count(*)`.as('heldCount'))
    .where('status', '=', 'held')
    .executeTakeFirstOrThrow();
  return {
    invoices: invoiceCount,
    total: formatCents(totalCents, 'en'),
    'passages held': heldCount,
  };
}

export async function billMonth(
  { pool, getCurrentTime }: ServerContext,
  { month, isDryRun }: BillingOptions,
  reporter: Reporter
): Promise<Counts> {
  if (!isValidMonth(month)) {
    throw new InputError(`--month "${month}" is not a month (YYYY-MM).`);
  }
  if (month >= toParisMonth(getCurrentTime())) {
    throw new InputError(`Month ${month} is not over in Europe/Paris.`);
  }

  return runBulkTransaction(pool, BILLING_LOCK_NAME, async ({ db }) => {
    if (await isMonthBilled(db, month)) {
      return { invoices: 0, 'already billed': month };
    }
    await assertMonthIsNext(db, month);
    await sql`
      set local jit = off;
      set local work_mem = '64MB';
      savepoint before_run`.execute(db);

    const firstOpenMonth = await getFirstOpenMonth(db);
    const issuedAt = toParisDate(getCurrentTime());
    const dueAt = addDays(issuedAt, PAYMENT_TERM_DAYS);
    await holdPassagesOfLostTags(db, firstOpenMonth);
    await db
      .insertInto('billingRuns')
      .values({ month, issuedAt, dueAt, seller: await getSellerSnapshot(db) })
      .execute();
    await issueInvoices(db, { month, firstOpenMonth }, reporter);

    const counts = await summarizeRun(db, month);
    if (isDryRun) {
      await sql`rollback to before_run`.execute(db);
      return { ...counts, 'dry run': 'nothing was saved' };
    }
    await sql`analyze invoices (user_id, period_month), invoice_fees`.execute(
      db
    );
    return counts;
  });
}
