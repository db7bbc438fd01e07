// Stages payments, rejects the invalid ones and adds the rest to their invoices.

import { sql } from 'kysely';
import type { BulkTransaction } from '../../db/bulkTransaction';
import { countAffectedRows } from '../../db/countAffectedRows';
import { rejectStagedRows } from '../imports/rejectStagedRows';
import type { Counts, Reporter } from '../imports/reporter';

export type PaymentRow = readonly [
  line: number,
  invoiceSequenceNumber: number,
  reference: string,
  paidAt: string,
  amountCents: number,
];

const UNKNOWN_INVOICE_QUERY = sql`
  select line, 'invoice_number is unknown' from staged_payments
  where invoice_id is null`;

const EARLY_PAYMENT_QUERY = sql`
  select line, format('the date is before the invoice''s issue date, %s', issued_at)
  from staged_payments where paid_at < issued_at`;

const CHANGED_PAYMENT_QUERY = sql`
  select line,
    format('reference "%s" is already recorded with another amount or date', reference)
  from (
    select staged.*,
      coalesce(stored.amount_cents, first_value(staged.amount_cents) over same_reference)
        as first_amount_cents,
      coalesce(stored.paid_at, first_value(staged.paid_at) over same_reference)
        as first_paid_at
    from staged_payments staged left join payments stored using (invoice_id, reference)
    window same_reference as (partition by invoice_id, reference order by line)
  ) compared where (amount_cents, paid_at) <> (first_amount_cents, first_paid_at)`;

const DELETE_REPEATS_QUERY = sql`
  delete from staged_payments staged using payments stored
  where (stored.invoice_id, stored.reference) = (staged.invoice_id, staged.reference);
  delete from staged_payments staged using staged_payments earlier
  where (earlier.invoice_id, earlier.reference) = (staged.invoice_id, staged.reference)
    and earlier.line < staged.line`;

// Several payments may exceed the total, as after a duplicate debit. One cannot.
const OVERSIZED_PAYMENT_QUERY = sql`
  select line, 'the amount is above the invoice''s total'
  from staged_payments join invoices on invoices.id = invoice_id
  where amount_cents > total_cents`;

const EXCESS_REFUND_QUERY = sql`
  select line, 'the invoice''s negative amounts return more than was paid'
  from (
    select *, sum(amount_cents) over (partition by invoice_id) as added_cents
    from staged_payments
  ) staged
  join invoices on invoices.id = invoice_id
  where amount_cents < 0 and paid_cents + added_cents < 0`;

/** A payment is identified by its invoice and reference, and is recorded once. */
export async function mergePayments(
  { db, copyRows }: BulkTransaction,
  rows: AsyncIterable<PaymentRow> | PaymentRow[],
  reporter: Reporter
): Promise<Counts> {
  await sql`
    create temp table payment_rows (
      line integer, sequence_number integer, reference text, paid_at date,
      amount_cents bigint
    ) on commit drop`.execute(db);
  await copyRows('payment_rows', rows);
  await sql`
    create temp table staged_payments on commit drop as
      select payment_rows.*, invoices.id as invoice_id, issued_at
      from payment_rows left join invoices using (sequence_number)
      left join billing_runs on billing_runs.month = period_month;
    analyze staged_payments`.execute(db);

  for (const query of [
    UNKNOWN_INVOICE_QUERY,
    EARLY_PAYMENT_QUERY,
    CHANGED_PAYMENT_QUERY,
  ]) {
    await rejectStagedRows(db, 'staged_payments', query, reporter);
  }
  await DELETE_REPEATS_QUERY.execute(db);
  for (const query of [OVERSIZED_PAYMENT_QUERY, EXCESS_REFUND_QUERY]) {
    await rejectStagedRows(db, 'staged_payments', query, reporter);
  }

  await sql`
    update invoices set paid_cents = paid_cents + added_cents
    from (
      select invoice_id, sum(amount_cents) as added_cents
      from staged_payments group by invoice_id
    ) staged
    where invoices.id = staged.invoice_id`.execute(db);
  const paymentCount = await countAffectedRows(
    db,
    sql`
      insert into payments (invoice_id, reference, paid_at, amount_cents)
      select invoice_id, reference, paid_at, amount_cents from staged_payments`
  );
  return { 'payments recorded': paymentCount };
}
