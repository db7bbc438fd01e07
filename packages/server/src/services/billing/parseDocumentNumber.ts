import {
  CREDIT_NOTE_NUMBER_PREFIX,
  INVOICE_NUMBER_PREFIX,
} from '@voiela/shared';
import { RowError } from '../imports/errors';

export interface DocumentNumber {
  kind: 'invoice' | 'credit_note';
  sequenceNumber: number;
}

function matchSequenceNumber(text: string, prefix: string): number | null {
  const digits = new RegExp(`^${prefix}(\\d{1,9})$`, 'i').exec(text)?.[1];
  return digits ? Number(digits) : null;
}

/** Returns the invoice's sequence number. */
export function parseInvoiceNumber(text: string): number {
  const sequenceNumber = matchSequenceNumber(text, INVOICE_NUMBER_PREFIX);
  if (sequenceNumber === null) throw new RowError('is not an invoice number');
  return sequenceNumber;
}

export function parseDocumentNumber(text: string): DocumentNumber {
  const sequenceNumber = matchSequenceNumber(text, CREDIT_NOTE_NUMBER_PREFIX);
  return sequenceNumber === null
    ? { kind: 'invoice', sequenceNumber: parseInvoiceNumber(text) }
    : { kind: 'credit_note', sequenceNumber };
}
