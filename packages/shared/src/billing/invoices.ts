import { computeVatCents } from '../core';
import type { DocumentLink, InvoiceStatus } from './types';

export const INVOICE_NUMBER_PREFIX = 'FA-';
export const PAYMENT_TERM_DAYS = 30;

export const CREDIT_NOTE_NUMBER_PREFIX = 'AV-';
const NUMBER_DIGIT_COUNT = 7;

function formatNumber(prefix: string, sequenceNumber: number): string {
  return prefix + String(sequenceNumber).padStart(NUMBER_DIGIT_COUNT, '0');
}

export function buildInvoiceLink(
  id: string,
  sequenceNumber: number
): DocumentLink {
  const number = formatNumber(INVOICE_NUMBER_PREFIX, sequenceNumber);
  return { id, number, pdfUrl: `/invoices/${id}/pdf` };
}

export function buildCreditNoteLink(
  id: string,
  sequenceNumber: number
): DocumentLink {
  const number = formatNumber(CREDIT_NOTE_NUMBER_PREFIX, sequenceNumber);
  return { id, number, pdfUrl: `/credit-notes/${id}/pdf` };
}

/** An unpaid invoice is overdue from the day after `dueAt`. */
export function getInvoiceStatus(
  balanceCents: number,
  dueAt: string,
  today: string
): InvoiceStatus {
  if (balanceCents <= 0) return 'paid';
  return today > dueAt ? 'overdue' : 'due';
}

/**
 * Returns a function that gives each successive line's VAT. It rounds the
 * running total, so the lines add up to exactly the VAT of the total.
 */
export function createVatAllocator(): (amountCents: number) => number {
  let runningTotalCents = 0;
  return amountCents => {
    const previousVatCents = computeVatCents(runningTotalCents);
    runningTotalCents += amountCents;
    return computeVatCents(runningTotalCents) - previousVatCents;
  };
}
