import type { Charge, ReportQuery } from '@voiela/shared';
import type { BuyerSnapshot, SellerSnapshot } from '../../../db/tables/billing';

type Recipient = Omit<BuyerSnapshot, 'paymentLast4'>;

interface DocumentBase {
  fileName: string;
  issuedAt: string;
  seller: SellerSnapshot;
  buyer: Recipient;
  /** Oldest first. */
  charges: Charge[];
}

export interface Fee {
  tagId: string;
  month: string;
  planName: string;
  amountCents: number;
}

export interface InvoiceData extends DocumentBase {
  kind: 'invoice';
  number: string;
  buyer: BuyerSnapshot;
  periodMonth: string;
  dueAt: string;
  fees: Fee[];
}

export interface CreditNoteData extends DocumentBase {
  kind: 'credit_note';
  number: string;
  invoiceNumber: string;
  invoiceIssuedAt: string;
  reason: string | null;
  fees: Fee[];
}

export interface ReportData extends DocumentBase {
  kind: 'report';
  query: ReportQuery;
}

/** What the worker thread receives. It must be structured-cloneable. */
export type DocumentData = InvoiceData | CreditNoteData | ReportData;

export interface DocumentLine {
  tagId: string;
  date: string;
  description: string;
  category: string;
  amountCents: number;
}

/** The wording of one PDF. All three kinds share a layout. */
export interface DocumentContent {
  title: string;
  subtitle: string;
  details: [label: string, value: string][];
  totalLabel: string;
  totalCaption: string;
  lines: DocumentLine[];
  notices: string[];
}
