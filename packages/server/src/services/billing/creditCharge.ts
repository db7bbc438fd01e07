import { formatCents, toParisDate, type Charge } from '@voiela/shared';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { InputError } from '../imports/errors';
import type { Counts } from '../imports/reporter';
import { lockOpenMonths } from './billingMonths';
import { getCharge } from './charges';
import { issueChargeCreditNote, lockCreditNotes } from './creditNotes';

async function getChargeOfAnyUser(db: Database, id: string): Promise<Charge> {
  const [holder, otherHolder] = await db
    .selectFrom('charges')
    .innerJoin('tags', 'tags.id', 'charges.tagId')
    .select('userId')
    .where('charges.id', '=', id)
    .execute();
  if (!holder) throw new InputError(`No passage or stay has id "${id}".`);
  if (otherHolder) {
    throw new InputError(`Both a passage and a stay have id "${id}".`);
  }
  return getCharge(db, holder.userId, id);
}

/**
 * Refunds a whole charge, once. A credit note must refer to an invoice, so a
 * charge that has none is cancelled instead, and is never billed.
 */
export function creditCharge(
  { db, getCurrentTime }: ServerContext,
  chargeId: string,
  reason: string | undefined
): Promise<Counts> {
  return db.transaction().execute(async (trx): Promise<Counts> => {
    await lockOpenMonths(trx);
    await lockCreditNotes(trx);
    const charge = await getChargeOfAnyUser(trx, chargeId);
    if (charge.creditNote || charge.billingStatus === 'cancelled') {
      return { 'credit notes': 0, [`already ${charge.billingStatus}`]: 1 };
    }
    if (!charge.invoice) {
      await trx
        .updateTable('charges')
        .set({ status: 'cancelled', billingMonth: null })
        .where('id', '=', charge.id)
        .where('kind', '=', charge.kind)
        .execute();
      return { 'credit notes': 0, 'cancelled before invoicing': 1 };
    }
    if (charge.amountCents === 0) {
      throw new InputError(`Charge "${chargeId}" has an amount of 0.`);
    }

    const { number } = await issueChargeCreditNote(trx, charge, {
      invoiceId: charge.invoice.id,
      issuedAt: toParisDate(getCurrentTime()),
      reason,
    });
    const total = formatCents(charge.amountCents, 'en');
    return { 'credit notes': 1, number, total };
  });
}
