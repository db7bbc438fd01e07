// An invoice's row, then one row for each of its credit notes.

import type { CreditNote, DocumentLink, Invoice } from '@voiela/shared';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { formatMonthTitle } from '../../helpers/billingMonths';
import { useFormatters } from '../../hooks/useFormatters';
import ListRow from '../ListRow';
import InvoiceStatusLabel from './InvoiceStatusLabel';

interface InvoiceRowsProps {
  invoice: Invoice;
  creditNotes: CreditNote[];
  onOpen: (link: DocumentLink) => void;
}

export default function InvoiceRows({
  invoice,
  creditNotes,
  onOpen,
}: InvoiceRowsProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatSubtitle = ({ number, issuedAt }: Invoice | CreditNote) =>
    `${number} · ${formatters.formatDate(issuedAt)}`;

  return (
    <>
      <ListRow
        title={formatMonthTitle(formatters, invoice.periodMonth)}
        subtitle={formatSubtitle(invoice)}
        amount={formatters.formatMoney(invoice.totalCents)}
        onPress={() => onOpen(invoice)}
      >
        <InvoiceStatusLabel invoice={invoice} />
      </ListRow>
      {creditNotes.map(creditNote => (
        <ListRow
          key={creditNote.id}
          icon={CornerDownRight}
          title={t('billing.creditNote')}
          subtitle={formatSubtitle(creditNote)}
          amount={formatters.formatMoney(-creditNote.totalCents)}
          onPress={() => onOpen(creditNote)}
        />
      ))}
    </>
  );
}
