// Reads the data of each document. Another user's document is `not_found`.

import {
  ApiError,
  buildCreditNoteLink,
  buildInvoiceLink,
  buildReportFileName,
  getParisDateRange,
  isChargePayable,
  sumAmountCents,
  toParisDate,
  type ReportQuery,
} from '@voiela/shared';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../db/database';
import type { BuyerSnapshot } from '../../../db/tables/billing';
import { getTag, listTags } from '../../accounts/tags';
import { getUser } from '../../accounts/users';
import { getCharge, selectCharges, toCharge } from '../charges';
import { selectChargesInRange } from '../consumption';
import { getSellerSnapshot } from '../sellerSnapshot';
import type { CreditNoteData, InvoiceData, ReportData } from './types';

const MAX_REPORT_LINES = 20_000;

function selectFees(db: Database, buyer: BuyerSnapshot) {
  const tagIds = buyer.tags.map(tag => tag.id);
  return db
    .selectFrom('invoiceFees')
    .select(['tagId', 'month', 'planName', 'amountCents'])
    .where('tagId', 'in', tagIds)
    .orderBy('month');
}

export async function loadInvoice(
  db: Database,
  userId: string,
  id: string
): Promise<InvoiceData> {
  const { sequenceNumber, totalCents, ...invoice } = await db
    .selectFrom('invoices')
    .innerJoin('billingRuns', 'billingRuns.month', 'invoices.periodMonth')
    .select(['sequenceNumber', 'totalCents', 'periodMonth', 'buyer'])
    .select(['issuedAt', 'dueAt', 'seller'])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Invoice ${id} not found.`)
    );
  const rows = await selectCharges(db, userId)
    .where('charges.billingMonth', '<=', invoice.periodMonth)
    .where('invoice.id', '=', id)
    .orderBy('charges.occurredAt')
    .orderBy('charges.id')
    .execute();
  const fees = await selectFees(db, invoice.buyer)
    .where('invoiceId', '=', id)
    .execute();

  if (sumAmountCents([...rows, ...fees]) !== totalCents) {
    throw new Error(`The lines of invoice ${id} do not add up to its total.`);
  }
  const { number } = buildInvoiceLink(id, sequenceNumber);
  return {
    ...invoice,
    kind: 'invoice',
    number,
    fileName: `${number}.pdf`,
    charges: rows.map(toCharge),
    fees,
  };
}

export async function loadCreditNote(
  db: Database,
  userId: string,
  id: string
): Promise<CreditNoteData> {
  const row = await db
    .selectFrom('creditNotes')
    .innerJoin('invoices', 'invoices.id', 'creditNotes.invoiceId')
    .innerJoin('billingRuns', 'billingRuns.month', 'invoices.periodMonth')
    .selectAll('creditNotes')
    .select([
      'invoices.buyer',
      'invoices.sequenceNumber as invoiceNumber',
      'billingRuns.issuedAt as invoiceIssuedAt',
    ])
    .where('creditNotes.id', '=', id)
    .where('invoices.userId', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Credit note ${id} not found.`)
    );

  const { number } = buildCreditNoteLink(id, row.sequenceNumber);
  return {
    kind: 'credit_note',
    number,
    fileName: `${number}.pdf`,
    issuedAt: row.issuedAt,
    seller: row.seller,
    buyer: row.buyer,
    reason: row.reason,
    invoiceNumber: buildInvoiceLink(row.invoiceId, row.invoiceNumber).number,
    invoiceIssuedAt: row.invoiceIssuedAt,
    charges: row.chargeId ? [await getCharge(db, userId, row.chargeId)] : [],
    fees: await selectFees(db, row.buyer)
      .where('creditNoteId', '=', id)
      .execute(),
  };
}

export async function loadReport(
  { db, getCurrentTime }: ServerContext,
  userId: string,
  query: ReportQuery
): Promise<ReportData> {
  const { from, to, tagId, businessOnly } = query;
  const tags = tagId
    ? [await getTag(db, userId, tagId)]
    : await listTags(db, userId);
  const range = getParisDateRange(from, to);
  const rows = await selectChargesInRange(db, userId, range, tagId)
    .$if(businessOnly, builder => builder.where('isBusiness', '=', true))
    .orderBy('charges.occurredAt')
    .orderBy('charges.id')
    .limit(MAX_REPORT_LINES + 1)
    .execute();
  if (rows.length > MAX_REPORT_LINES) {
    throw new ApiError(
      'report_too_large',
      `The range ${from} to ${to} has more than ${MAX_REPORT_LINES} charges.`
    );
  }

  const charges = rows.map(toCharge).filter(isChargePayable);
  const { customerRef, firstName, lastName, address } = await getUser(
    db,
    userId
  );
  return {
    kind: 'report',
    query,
    fileName: buildReportFileName(query),
    issuedAt: toParisDate(getCurrentTime()),
    seller: await getSellerSnapshot(db),
    buyer: { customerRef, name: `${firstName} ${lastName}`, address, tags },
    charges,
  };
}
