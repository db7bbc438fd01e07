import { formatCents, sumAmountCents, toParisDate } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { InputError } from '../imports/errors';
import type { Counts } from '../imports/reporter';
import { issueCreditNote, lockCreditNotes } from './creditNotes';
import { getInvoiceByNumber } from './invoices';

interface FeeCreditOptions {
  tagNumber?: string;
  reason?: string;
}

/** Refunds an invoice's plan fees, or those of one tag, in one credit note. */
export function creditFees(
  { db, getCurrentTime }: ServerContext,
  sequenceNumber: number,
  { tagNumber, reason }: FeeCreditOptions
): Promise<Counts> {
  return db.transaction().execute(async (trx): Promise<Counts> => {
    await lockCreditNotes(trx);
    const invoice = await getInvoiceByNumber(trx, sequenceNumber);
    const tagIds = invoice.buyer.tags
      .filter(tag => !tagNumber || tag.number === tagNumber)
      .map(tag => tag.id);
    if (tagIds.length === 0) {
      throw new InputError(`Tag ${tagNumber} is not on this invoice.`);
    }

    const fees = await trx
      .selectFrom('invoiceFees')
      .select('amountCents')
      .where('tagId', 'in', tagIds)
      .where('invoiceId', '=', invoice.id)
      .where('creditNoteId', 'is', null)
      .execute();
    if (fees.length === 0) return { 'credit notes': 0, 'fees to credit': 0 };

    const totalCents = sumAmountCents(fees);
    const { id, number } = await issueCreditNote(trx, {
      invoiceId: invoice.id,
      totalCents,
      issuedAt: toParisDate(getCurrentTime()),
      reason,
    });
    await trx
      .updateTable('invoiceFees')
      .set({ creditNoteId: id })
      .where('tagId', 'in', tagIds)
      .where('invoiceId', '=', invoice.id)
      .where('creditNoteId', 'is', null)
      .execute();
    return { 'credit notes': 1, number, total: formatCents(totalCents, 'en') };
  });
}
