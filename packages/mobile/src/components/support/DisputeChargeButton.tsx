// Opens the form that disputes a charge, or the ticket that already does.

import { useNavigation } from '@react-navigation/native';
import { isChargePayable, toDisputedCharge, type Charge } from '@voiela/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useTickets } from '../../hooks/useTickets';
import Button from '../Button';
import Section from '../Section';
import TicketRow from './TicketRow';

interface DisputeChargeButtonProps {
  charge: Charge;
}

export default function DisputeChargeButton({
  charge,
}: DisputeChargeButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = useTickets().tickets.find(
    item => item.charge?.id === charge.id
  );

  if (ticket) {
    return (
      <Section title={t('support.dispute.section')}>
        <TicketRow ticket={ticket} />
      </Section>
    );
  }
  if (!isChargePayable(charge) && charge.billingStatus !== 'held') return null;
  return (
    <Button
      variant="secondary"
      icon={Flag}
      label={t('support.dispute.action')}
      onPress={() =>
        navigation.navigate('Dispute', { charge: toDisputedCharge(charge) })
      }
    />
  );
}
