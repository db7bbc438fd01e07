import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
} from '../../db/bulkTransaction';
import { countAffectedRows } from '../../db/countAffectedRows';
import {
  recordPlanChanges,
  type PlanChangeOptions,
} from '../billing/planHistory';
import { readCsv } from '../imports/readCsv';
import type { Counts, Reporter } from '../imports/reporter';
import { mergeStagedSubscribers } from './mergeStagedSubscribers';
import { getOperator } from './operator';
import { parseSubscriberRow, SUBSCRIBER_COLUMNS } from './parseSubscriberRow';
import { rejectSubscriberConflicts } from './rejectSubscriberConflicts';

const skipDeletedUsersQuery = sql`
  delete from staged_subscribers staged using users
  where users.customer_ref = staged.customer_ref and users.deleted_at is not null`;

const clearEditFlagsQuery = sql`
  update users set edited_fields = '{}' from staged_subscribers staged
  where users.customer_ref = staged.customer_ref and edited_fields <> '{}';
  update tags set is_plate_edited = false from staged_subscribers staged
  where tags.number = staged.tag_number and is_plate_edited`;

export interface SubscriberImportOptions extends PlanChangeOptions {
  /** Also replaces the values that subscribers changed in the app. */
  overwriteEdits?: boolean;
}

async function stageSubscribers(
  { db, copyRows }: BulkTransaction,
  source: string,
  reporter: Reporter
): Promise<void> {
  const plans = await db.selectFrom('plans').select('code').execute();
  const planCodes = new Set(plans.map(plan => plan.code));
  await sql`
    create temp table staged_subscribers (
      line integer, customer_ref text, email text, first_name text,
      last_name text, phone text, address jsonb, plan_code text,
      start_date date, payment_last4 text, tag_number text, plate text,
      vehicle_class smallint
    ) on commit drop`.execute(db);

  const rows = readCsv(source, reporter, {
    requiredColumns: SUBSCRIBER_COLUMNS,
    parseRow(csvRow) {
      const row = parseSubscriberRow(csvRow, planCodes);
      return [
        row.line,
        row.customerRef,
        row.email,
        row.firstName,
        row.lastName,
        row.phone,
        JSON.stringify(row.address),
        row.planCode,
        row.startDate,
        row.paymentLast4,
        row.tagNumber,
        row.plate,
        row.vehicleClass,
      ];
    },
  });
  await copyRows('staged_subscribers', rows);
  await sql`analyze staged_subscribers`.execute(db);
}

/** Imports one row per tag, in one transaction. */
export async function importSubscribers(
  { db, pool, getCurrentTime }: ServerContext,
  source: string,
  reporter: Reporter,
  options: SubscriberImportOptions
): Promise<Counts> {
  await getOperator(db);
  return runBulkTransaction(pool, 'import subscribers', async transaction => {
    await stageSubscribers(transaction, source, reporter);
    // First, so that a deleted account's row does not claim its former email.
    const skippedCount = await countAffectedRows(
      transaction.db,
      skipDeletedUsersQuery
    );
    const { overwriteEdits = false } = options;
    await rejectSubscriberConflicts(transaction.db, overwriteEdits, reporter);
    if (overwriteEdits) await clearEditFlagsQuery.execute(transaction.db);
    return {
      ...(await mergeStagedSubscribers(transaction.db)),
      'plans set or changed': await recordPlanChanges(
        transaction.db,
        options,
        getCurrentTime()
      ),
      'rows of deleted accounts skipped': skippedCount,
    };
  });
}
