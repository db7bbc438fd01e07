// Writes to customer service, or calls it.

import { useTranslation } from 'react-i18next';
import TicketForm from '../../components/support/TicketForm';

export default function ContactScreen() {
  const { t } = useTranslation();
  return <TicketForm title={t('support.contact.title')} />;
}
