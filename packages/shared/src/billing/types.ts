import type { ListResponse, VehicleClass } from '../core';

/** An invoice or a credit note. `pdfUrl` is an API path that needs the token. */
export interface DocumentLink {
  id: string;
  number: string;
  pdfUrl: string;
}

/**
 * `pending`: not yet invoiced. `held`: dated after its tag was declared lost.
 * `cancelled`: withdrawn before any invoice. `credited`: has a credit note.
 */
export type BillingStatus =
  'pending' | 'invoiced' | 'held' | 'cancelled' | 'credited';

interface ChargeBase {
  id: string;
  tagId: string;
  /** VAT included. */
  amountCents: number;
  currency: 'EUR';
  isBusiness: boolean;
  billingStatus: BillingStatus;
  invoice: DocumentLink | null;
  creditNote: DocumentLink | null;
}

/** `id` is the operator's passage_id. */
export interface TollPassage extends ChargeBase {
  kind: 'toll';
  dateTime: string;
  /** Empty at an open barrier. */
  entryStation: string;
  exitStation: string;
  vehicleClass: VehicleClass;
}

/** A closed parking session. `id` is the session's id, plus "-R" for a rebilling. */
interface ParkingCharge extends ChargeBase {
  kind: 'parking';
  carParkId: string;
  carParkName: string;
  startedAt: string;
  endedAt: string;
  state: 'closed';
}

export type Charge = TollPassage | ParkingCharge;
export type ChargeKind = Charge['kind'];

/** One Paris month, newest first. */
export interface Consumption {
  month: string;
  passages: TollPassage[];
  parkingSessions: ParkingCharge[];
  /** The sum of the pending and invoiced charges, without plan fees. */
  totalCents: number;
}

export interface MonthlyTotal {
  month: string;
  totalCents: number;
}

export type InvoiceStatus = 'paid' | 'due' | 'overdue';

export interface Invoice extends DocumentLink {
  periodMonth: string;
  issuedAt: string;
  dueAt: string;
  totalCents: number;
  vatCents: number;
  /** The total less payments and credit notes. Negative if a refund is owed. */
  balanceCents: number;
  status: InvoiceStatus;
}

export interface CreditNote extends DocumentLink {
  invoiceId: string;
  /** Null for a credit of plan fees. */
  chargeId: string | null;
  issuedAt: string;
  /** Positive: the amount returned to the customer. */
  totalCents: number;
}

export interface InvoiceList extends ListResponse<Invoice> {
  creditNotes: CreditNote[];
}
