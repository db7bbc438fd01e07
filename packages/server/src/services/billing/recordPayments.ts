import { toParisDate } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { runBulkTransaction } from '../../db/bulkTransaction';
import { InputError, RowError } from '../imports/errors';
import { parseDate } from '../imports/parseDates';
import { parseEuroCents, parseText } from '../imports/parseValues';
import { readCsv } from '../imports/readCsv';
import type { Counts, Reporter } from '../imports/reporter';
import { getInvoiceByNumber } from './invoices';
import { mergePayments, type PaymentRow } from './mergePayments';
import { parseInvoiceNumber } from './parseDocumentNumber';

export const PAYMENT_COLUMNS = [
  'invoice_number',
  'paid_at',
  'amount_eur',
] as const;

const PAYMENTS_LOCK_NAME = 'payments';

interface Payment {
  sequenceNumber: number;
  paidAt: string;
  amountCents: number;
  reference?: string | null;
}

function buildPaymentRow(
  line: number,
  { sequenceNumber, paidAt, amountCents, reference }: Payment,
  today: string
): PaymentRow {
  if (amountCents === 0) throw new RowError('the amount is 0');
  if (paidAt > today) throw new RowError(`the date ${paidAt} is in the future`);
  const key = reference || `${paidAt}/${amountCents}`;
  return [line, sequenceNumber, key, paidAt, amountCents];
}

export function importPayments(
  { pool, getCurrentTime }: ServerContext,
  source: string,
  reporter: Reporter
): Promise<Counts> {
  const today = toParisDate(getCurrentTime());
  const rows = readCsv(source, reporter, {
    requiredColumns: PAYMENT_COLUMNS,
    optionalColumns: ['reference'],
    parseRow(row) {
      const payment = {
        sequenceNumber: row.parse('invoice_number', parseInvoiceNumber),
        paidAt: row.parse('paid_at', parseDate),
        amountCents: row.parse('amount_eur', parseEuroCents),
        reference: row.parseOptional('reference', parseText),
      };
      return buildPaymentRow(row.line, payment, today);
    },
  });
  return runBulkTransaction(pool, PAYMENTS_LOCK_NAME, transaction =>
    mergePayments(transaction, rows, reporter)
  );
}

/** Records one payment: by default the invoice's whole balance, dated today. */
export function recordPayment(
  { pool, getCurrentTime }: ServerContext,
  sequenceNumber: number,
  options: Partial<Omit<Payment, 'sequenceNumber'>>
): Promise<Counts> {
  return runBulkTransaction(pool, PAYMENTS_LOCK_NAME, async transaction => {
    const { db } = transaction;
    const { id, balanceCents } = await getInvoiceByNumber(db, sequenceNumber);
    if (options.amountCents === undefined && balanceCents <= 0) {
      return { 'payments recorded': 0, 'already paid': 1 };
    }

    const today = toParisDate(getCurrentTime());
    const { amountCents = balanceCents, reference } = options;
    // A repeat on a later day is the same payment.
    const recordedPayment = await db
      .selectFrom('payments')
      .select('paidAt')
      .where('invoiceId', '=', id)
      .where('reference', '=', reference ?? null)
      .executeTakeFirst();
    const paidAt = options.paidAt ?? recordedPayment?.paidAt ?? today;
    const payment = { sequenceNumber, paidAt, amountCents, reference };
    return mergePayments(transaction, [buildPaymentRow(1, payment, today)], {
      reportProgress() {},
      rejectRow(_line, reason) {
        throw new InputError(`The payment is refused: ${reason}.`);
      },
    });
  });
}
