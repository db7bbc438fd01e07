// Paid, due or overdue, with the balance when it is neither 0 nor the total.

import type { Invoice, InvoiceStatus } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import StatusLabel, { type StatusTone } from '../StatusLabel';

const TONE_BY_STATUS: Record<InvoiceStatus, StatusTone> = {
  paid: 'success',
  due: 'warning',
  overdue: 'error',
};

interface InvoiceStatusLabelProps {
  invoice: Invoice;
}

export default function InvoiceStatusLabel({
  invoice,
}: InvoiceStatusLabelProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { status, balanceCents, totalCents, dueAt } = invoice;

  const parts = [
    t(`billing.invoices.status.${status}`, { date: formatDate(dueAt) }),
  ];
  if (balanceCents !== 0 && balanceCents !== totalCents) {
    const key = balanceCents > 0 ? 'remaining' : 'inCredit';
    const amount = formatMoney(Math.abs(balanceCents));
    parts.push(t(`billing.invoices.${key}`, { amount }));
  }
  return (
    <StatusLabel tone={TONE_BY_STATUS[status]} label={parts.join(' · ')} />
  );
}
