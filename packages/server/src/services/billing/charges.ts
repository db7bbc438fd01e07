// Reads a subscriber's charges with their invoice and credit note.

import {
  ApiError,
  buildCreditNoteLink,
  buildInvoiceLink,
  chargeIdSchema,
  type BillingStatus,
  type Charge,
} from '@voiela/shared';
import { sql, type Expression, type InferResult } from 'kysely';
import type { Database } from '../../db/database';

export function selectCharges(
  db: Database,
  userId: string | Expression<string>
) {
  return db
    .selectFrom('charges')
    .innerJoin('tags', 'tags.id', 'charges.tagId')
    .leftJoinLateral(
      builder =>
        builder
          .selectFrom('invoices')
          .select(['invoices.id', 'invoices.sequenceNumber'])
          .where('invoices.userId', '=', userId)
          .whereRef('invoices.periodMonth', '>=', 'charges.billingMonth')
          .orderBy('invoices.periodMonth')
          .limit(sql.lit(1))
          .as('invoice'),
      join => join.onTrue()
    )
    .leftJoin('creditNotes', join =>
      join
        .onRef('creditNotes.chargeId', '=', 'charges.id')
        .onRef('creditNotes.chargeKind', '=', 'charges.kind')
    )
    .selectAll('charges')
    .select([
      'invoice.id as invoiceId',
      'invoice.sequenceNumber as invoiceNumber',
      'creditNotes.id as creditNoteId',
      'creditNotes.sequenceNumber as creditNoteNumber',
    ])
    .where('tags.userId', '=', userId);
}

type ChargeRow = InferResult<ReturnType<typeof selectCharges>>[number];

function getBillingStatus(row: ChargeRow): BillingStatus {
  if (row.status === 'held' || row.status === 'cancelled') return row.status;
  if (row.creditNoteId) return 'credited';
  return row.invoiceId ? 'invoiced' : 'pending';
}

export function toCharge(row: ChargeRow): Charge {
  const { invoiceId, invoiceNumber, creditNoteId, creditNoteNumber } = row;
  const commonFields = {
    id: row.id,
    tagId: row.tagId,
    amountCents: row.amountCents,
    currency: 'EUR' as const,
    isBusiness: row.isBusiness,
    billingStatus: getBillingStatus(row),
    invoice:
      invoiceId && invoiceNumber
        ? buildInvoiceLink(invoiceId, invoiceNumber)
        : null,
    creditNote:
      creditNoteId && creditNoteNumber
        ? buildCreditNoteLink(creditNoteId, creditNoteNumber)
        : null,
  };
  if (row.kind === 'toll' && row.exitStation && row.vehicleClass) {
    return {
      kind: 'toll',
      dateTime: row.occurredAt.toISOString(),
      entryStation: row.entryStation ?? '',
      exitStation: row.exitStation,
      vehicleClass: row.vehicleClass,
      ...commonFields,
    };
  }
  if (row.kind === 'parking' && row.carParkId && row.startedAt) {
    return {
      kind: 'parking',
      carParkId: row.carParkId,
      carParkName: row.carParkName ?? '',
      startedAt: row.startedAt.toISOString(),
      endedAt: row.occurredAt.toISOString(),
      state: 'closed',
      ...commonFields,
    };
  }
  throw new Error(`Charge ${row.id} lacks the columns of kind ${row.kind}.`);
}

/** Throws `not_found` for a malformed id or another user's charge. */
export async function getCharge(
  db: Database,
  userId: string,
  chargeId: string
): Promise<Charge> {
  const row =
    chargeIdSchema.isValidSync(chargeId) &&
    (await selectCharges(db, userId)
      .where('charges.id', '=', chargeId)
      .executeTakeFirst());
  if (!row) throw new ApiError('not_found', 'Charge not found.');
  return toCharge(row);
}

export async function setChargeBusiness(
  db: Database,
  userId: string,
  chargeId: string,
  isBusiness: boolean
): Promise<Charge> {
  const charge = await getCharge(db, userId, chargeId);
  await db
    .updateTable('charges')
    .set({ isBusiness })
    .where('id', '=', charge.id)
    .where('kind', '=', charge.kind)
    .execute();
  return { ...charge, isBusiness };
}
