import {
  buildCreditNoteLink,
  type Charge,
  type ChargeKind,
  type DocumentLink,
} from '@voiela/shared';
import { sql } from 'kysely';
import { acquireLock } from '../../db/acquireLock';
import type { Database } from '../../db/database';
import { getSellerSnapshot } from './sellerSnapshot';

interface CreditNoteFields {
  invoiceId: string;
  chargeId?: string;
  chargeKind?: ChargeKind;
  totalCents: number;
  issuedAt: string;
  reason: string | undefined;
}

/** Serializes corrections of charges. Take it after the shared billing lock. */
export function lockCreditNotes(trx: Database): Promise<void> {
  return acquireLock(trx, 'credit notes');
}

/** The caller has read what it credits under lockCreditNotes. */
export async function issueCreditNote(
  trx: Database,
  fields: CreditNoteFields
): Promise<DocumentLink> {
  const { id, sequenceNumber } = await trx
    .insertInto('creditNotes')
    .values({
      ...fields,
      sequenceNumber: sql`(select coalesce(max(sequence_number), 0) + 1 from credit_notes)`,
      seller: await getSellerSnapshot(trx),
    })
    .returning(['id', 'sequenceNumber'])
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('invoices')
    .set({ creditedCents: sql`credited_cents + ${fields.totalCents}` })
    .where('id', '=', fields.invoiceId)
    .execute();
  return buildCreditNoteLink(id, sequenceNumber);
}

/** Credits the whole of `charge`, which is on the invoice `fields.invoiceId`. */
export function issueChargeCreditNote(
  trx: Database,
  charge: Charge,
  fields: Pick<CreditNoteFields, 'invoiceId' | 'issuedAt' | 'reason'>
): Promise<DocumentLink> {
  return issueCreditNote(trx, {
    ...fields,
    chargeId: charge.id,
    chargeKind: charge.kind,
    totalCents: charge.amountCents,
  });
}
