// The stand-in's charges and documents, with the functions that tests arrange them by.

import { randomUUID } from 'node:crypto';
import {
  buildCreditNoteLink,
  buildInvoiceLink,
  computeVatCents,
  type Charge,
  type CreditNote,
  type Invoice,
  type TollPassage,
} from '@voiela/shared';
import type { StandInSubscriber } from './subscriber';

interface UserRecords {
  charges: Charge[];
  invoices: Invoice[];
  creditNotes: CreditNote[];
}

export function createBillingRecords() {
  const recordsByUserId = new Map<string, UserRecords>();
  const counts = { passages: 0, invoices: 0, creditNotes: 0 };

  function getRecords({ user }: StandInSubscriber): UserRecords {
    const records = recordsByUserId.get(user.id) ?? {
      charges: [],
      invoices: [],
      creditNotes: [],
    };
    recordsByUserId.set(user.id, records);
    return records;
  }

  function addPassage(
    subscriber: StandInSubscriber,
    overrides: Partial<TollPassage> = {}
  ): TollPassage {
    const passage: TollPassage = {
      kind: 'toll',
      id: `P${++counts.passages}`,
      tagId: subscriber.tags[0]?.id ?? '',
      dateTime: new Date().toISOString(),
      entryStation: 'Vienne',
      exitStation: 'Valence Nord',
      vehicleClass: 1,
      amountCents: 790,
      currency: 'EUR',
      isBusiness: false,
      billingStatus: 'pending',
      invoice: null,
      creditNote: null,
      ...overrides,
    };
    getRecords(subscriber).charges.unshift(passage);
    return passage;
  }

  function addInvoice(
    subscriber: StandInSubscriber,
    overrides: Partial<Invoice> = {}
  ): Invoice {
    const { totalCents = 990 } = overrides;
    const invoice: Invoice = {
      ...buildInvoiceLink(randomUUID(), ++counts.invoices),
      periodMonth: '2025-03',
      issuedAt: '2025-04-02',
      dueAt: '2025-05-02',
      totalCents,
      vatCents: computeVatCents(totalCents),
      balanceCents: 0,
      status: 'paid',
      ...overrides,
    };
    getRecords(subscriber).invoices.unshift(invoice);
    return invoice;
  }

  function addCreditNote(
    subscriber: StandInSubscriber,
    invoice: Invoice,
    charge: Charge
  ): void {
    const link = buildCreditNoteLink(randomUUID(), ++counts.creditNotes);
    Object.assign(charge, {
      billingStatus: 'credited',
      invoice,
      creditNote: link,
    });
    invoice.balanceCents -= charge.amountCents;
    getRecords(subscriber).creditNotes.unshift({
      ...link,
      invoiceId: invoice.id,
      chargeId: charge.id,
      issuedAt: invoice.issuedAt,
      totalCents: charge.amountCents,
    });
  }

  return { getRecords, addPassage, addInvoice, addCreditNote };
}
