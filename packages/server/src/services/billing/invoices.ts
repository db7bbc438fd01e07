import {
  buildCreditNoteLink,
  buildInvoiceLink,
  computeVatCents,
  getInvoiceStatus,
  toParisDate,
  type CreditNote,
  type Invoice,
  type InvoiceList,
} from '@voiela/shared';
import { sql, type InferResult } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createPreparedQuery } from '../../db/preparedQuery';
import { InputError } from '../imports/errors';

export const BALANCE_CENTS_SQL = sql<number>`
  invoices.total_cents - invoices.paid_cents - invoices.credited_cents`;

export function selectInvoices(db: Database) {
  return db
    .selectFrom('invoices')
    .innerJoin('billingRuns', 'billingRuns.month', 'invoices.periodMonth')
    .select(['invoices.id', 'sequenceNumber', 'periodMonth'])
    .select(['issuedAt', 'dueAt', 'totalCents', 'creditedCents'])
    .select(BALANCE_CENTS_SQL.as('balanceCents'));
}

/** Throws InputError for an unknown `sequenceNumber`. */
export function getInvoiceByNumber(db: Database, sequenceNumber: number) {
  return db
    .selectFrom('invoices')
    .select(['id', 'userId', 'buyer', BALANCE_CENTS_SQL.as('balanceCents')])
    .where('sequenceNumber', '=', sequenceNumber)
    .executeTakeFirstOrThrow(
      () => new InputError('No invoice has this number.')
    );
}

type InvoiceRow = InferResult<ReturnType<typeof selectInvoices>>[number];

export function toInvoice(row: InvoiceRow, today: string): Invoice {
  return {
    periodMonth: row.periodMonth,
    issuedAt: row.issuedAt,
    dueAt: row.dueAt,
    totalCents: row.totalCents,
    vatCents: computeVatCents(row.totalCents),
    balanceCents: row.balanceCents,
    status: getInvoiceStatus(row.balanceCents, row.dueAt, today),
    ...buildInvoiceLink(row.id, row.sequenceNumber),
  };
}

const queryInvoices = createPreparedQuery('list_invoices', db =>
  selectInvoices(db)
    .where('userId', '=', sql<string>`$1`)
    .orderBy('periodMonth', 'desc')
);

async function listCreditNotes(
  db: Database,
  invoiceIds: string[]
): Promise<CreditNote[]> {
  if (invoiceIds.length === 0) return [];
  const rows = await db
    .selectFrom('creditNotes')
    .select(['id', 'sequenceNumber', 'invoiceId', 'chargeId'])
    .select(['issuedAt', 'totalCents'])
    .where('invoiceId', 'in', invoiceIds)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return rows.map(({ id, sequenceNumber, ...fields }) => ({
    ...buildCreditNoteLink(id, sequenceNumber),
    ...fields,
  }));
}

/** Lists a subscriber's invoices and credit notes, newest first. */
export async function listInvoices(
  context: ServerContext,
  userId: string
): Promise<InvoiceList> {
  const rows = await queryInvoices(context, [userId]);
  const today = toParisDate(context.getCurrentTime());
  const items = rows.map(row => toInvoice(row, today));
  const creditedIds = rows
    .filter(row => row.creditedCents > 0)
    .map(row => row.id);
  return { items, creditNotes: await listCreditNotes(context.db, creditedIds) };
}
