import type { ChargeKind, PostalAddress, VehicleClass } from '@voiela/shared';
import type { Generated } from 'kysely';
import type { Seller } from './accounts';

/** The seller as of a document's issue date. */
export interface SellerSnapshot extends Seller {
  supportEmail: string;
  supportPhone: string;
}

/** The customer as of an invoice's issue date. */
export interface BuyerSnapshot {
  customerRef: string;
  name: string;
  address: PostalAddress;
  paymentLast4: string;
  tags: { id: string; number: string; plate: string }[];
}

export interface BillingTables {
  charges: {
    id: string;
    kind: ChargeKind;
    tagId: string;
    occurredAt: Date;
    amountCents: number;
    isBusiness: Generated<boolean>;
    /** `released` is billable, and exempt from being held again. */
    status: Generated<'billable' | 'released' | 'held' | 'cancelled'>;
    billingMonth: string | null;
    entryStation: string | null;
    exitStation: string | null;
    vehicleClass: VehicleClass | null;
    carParkId: string | null;
    carParkName: string | null;
    startedAt: Date | null;
  };
  billingRuns: {
    month: string;
    issuedAt: string;
    dueAt: string;
    seller: SellerSnapshot;
  };
  invoices: {
    id: Generated<string>;
    sequenceNumber: number;
    userId: string;
    periodMonth: string;
    totalCents: number;
    paidCents: Generated<number>;
    creditedCents: Generated<number>;
    buyer: BuyerSnapshot;
  };
  invoiceFees: {
    tagId: string;
    month: string;
    invoiceId: string;
    amountCents: number;
    planName: string;
    creditNoteId: string | null;
  };
  payments: {
    invoiceId: string;
    reference: string;
    paidAt: string;
    amountCents: number;
  };
  creditNotes: {
    id: Generated<string>;
    sequenceNumber: number;
    invoiceId: string;
    chargeId: string | null;
    chargeKind: ChargeKind | null;
    issuedAt: string;
    totalCents: number;
    reason: string | null;
    seller: SellerSnapshot;
  };
}
