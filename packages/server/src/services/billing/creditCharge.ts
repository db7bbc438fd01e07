import {
  buildCreditNoteLink,
  formatCents,
  toParisDate,
  type Charge,
  type DocumentLink,
} from '@voiela/shared';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { runBulkTransaction } from '../../db/bulkTransaction';
import type { Database } from '../../db/database';
import { InputError } from '../imports/errors';
import type { Counts } from '../imports/reporter';
import { lockOpenMonths } from './billingMonths';
import { getCharge } from './charges';
import { getSellerSnapshot } from './sellerSnapshot';

interface CreditNoteFields {
  invoiceId: string;
  issuedAt: string;
  reason: string | undefined;
}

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

async function issueCreditNote(
  db: Database,
  charge: Charge,
  fields: CreditNoteFields
): Promise<DocumentLink> {
  const { id, sequenceNumber } = await db
    .insertInto('creditNotes')
    .values({
      ...fields,
      sequenceNumber: sql`(select coalesce(max(sequence_number), 0) + 1 from credit_notes)`,
      chargeId: charge.id,
      chargeKind: charge.kind,
      totalCents: charge.amountCents,
      seller: await getSellerSnapshot(db),
    })
    .returning(['id', 'sequenceNumber'])
    .executeTakeFirstOrThrow();
  await db
    .updateTable('invoices')
    .set({ creditedCents: sql`credited_cents + ${charge.amountCents}` })
    .where('id', '=', fields.invoiceId)
    .execute();
  return buildCreditNoteLink(id, sequenceNumber);
}

/**
 * Refunds a whole charge, once. A credit note must refer to an invoice, so a
 * charge that has none is cancelled instead, and is never billed.
 */
export function creditCharge(
  { pool, getCurrentTime }: ServerContext,
  chargeId: string,
  reason: string | undefined
): Promise<Counts> {
  return runBulkTransaction(
    pool,
    'credit notes',
    async ({ db }): Promise<Counts> => {
      await lockOpenMonths(db);
      const charge = await getChargeOfAnyUser(db, chargeId);
      if (charge.creditNote || charge.billingStatus === 'cancelled') {
        return { 'credit notes': 0, [`already ${charge.billingStatus}`]: 1 };
      }
      if (!charge.invoice) {
        await db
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

      const { number } = await issueCreditNote(db, charge, {
        invoiceId: charge.invoice.id,
        issuedAt: toParisDate(getCurrentTime()),
        reason,
      });
      const total = formatCents(charge.amountCents, 'en');
      return { 'credit notes': 1, number, total };
    }
  );
}
