// Dials customer service. It is absent until the operator's number is known.

import { formatPhone } from '@voiela/shared';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { dialPhoneNumber } from '../../helpers/openLink';
import { useOperatorContacts } from '../../hooks/useAccount';
import LinkCard from '../LinkCard';

export default function CallSupportCard() {
  const { t } = useTranslation();
  const phone = useOperatorContacts().data?.supportPhone;
  if (!phone) return null;
  return (
    <LinkCard
      icon={Phone}
      title={t('support.contact.call')}
      subtitle={formatPhone(phone)}
      onPress={() => dialPhoneNumber(phone)}
    />
  );
}
