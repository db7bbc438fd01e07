// Writes a ticket with a charge attached.

import type { StaticScreenProps } from '@react-navigation/native';
import type { DisputedCharge } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import TicketForm from '../../components/support/TicketForm';

export default function DisputeScreen({
  route,
}: StaticScreenProps<{ charge: DisputedCharge }>) {
  const { t } = useTranslation();
  return (
    <TicketForm
      title={t('support.dispute.title')}
      charge={route.params.charge}
    />
  );
}
