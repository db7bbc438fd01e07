// The operator's view of every invoice and credit note, deleted accounts included.

import { toParisDate, type Invoice } from '@voiela/shared';
import { sql, type InferResult } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { readBatches } from '../../db/readBatches';
import { InputError } from '../imports/errors';
import { loadCreditNote, loadInvoice } from './documents/loadDocuments';
import type { DocumentData } from './documents/types';
import {
  BALANCE_CENTS_SQL,
  getInvoiceByNumber,
  selectInvoices,
  toInvoice,
} from './invoices';
import type { DocumentNumber } from './parseDocumentNumber';

export interface InvoiceFilter {
  month?: string;
  customerRef?: string;
  /** Keeps the invoices whose balance is not 0: unpaid, or with a refund owed. */
  isOutstanding?: boolean;
}

function selectRegisterRows(
  db: Database,
  { month, customerRef, isOutstanding }: InvoiceFilter
) {
  let query = selectInvoices(db)
    .innerJoin('users', 'users.id', 'invoices.userId')
    .select('customerRef')
    .orderBy('sequenceNumber');
  if (month) query = query.where('periodMonth', '=', month);
  if (customerRef) query = query.where('customerRef', '=', customerRef);
  return isOutstanding ? query.where(BALANCE_CENTS_SQL, '<>', 0) : query;
}

/** Visits the invoices in number order, in constant memory. Returns their count. */
export function forEachInvoice(
  { db, getCurrentTime }: ServerContext,
  filter: InvoiceFilter,
  callback: (invoice: Invoice, customerRef: string) => void
): Promise<number> {
  const today = toParisDate(getCurrentTime());
  const query = selectRegisterRows(db, filter);
  const rawQuery = sql<InferResult<typeof query>[number]>`${query}`;
  return db.transaction().execute(async trx => {
    let invoiceCount = 0;
    for await (const rows of readBatches(trx, rawQuery)) {
      for (const row of rows) callback(toInvoice(row, today), row.customerRef);
      invoiceCount += rows.length;
    }
    return invoiceCount;
  });
}

export async function loadDocumentByNumber(
  db: Database,
  { kind, sequenceNumber }: DocumentNumber
): Promise<DocumentData> {
  if (kind === 'invoice') {
    const { id, userId } = await getInvoiceByNumber(db, sequenceNumber);
    return loadInvoice(db, userId, id);
  }
  const { id, userId } = await db
    .selectFrom('creditNotes')
    .innerJoin('invoices', 'invoices.id', 'creditNotes.invoiceId')
    .select(['creditNotes.id', 'userId'])
    .where('creditNotes.sequenceNumber', '=', sequenceNumber)
    .executeTakeFirstOrThrow(
      () => new InputError('No credit note has this number.')
    );
  return loadCreditNote(db, userId, id);
}
