// Calls the car park's intercom or, if it has no number, customer service.

import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { dialPhoneNumber } from '../../helpers/openLink';
import { useOperatorContacts } from '../../hooks/useAccount';
import Button from '../Button';

interface IntercomButtonProps {
  phone: string | null;
}

export default function IntercomButton({ phone }: IntercomButtonProps) {
  const { t } = useTranslation();
  const supportPhone = useOperatorContacts().data?.supportPhone;
  const phoneNumber = phone ?? supportPhone;
  if (!phoneNumber) return null;
  return (
    <Button
      variant="secondary"
      icon={Phone}
      label={t(phone ? 'parking.callIntercom' : 'parking.callSupport')}
      onPress={() => dialPhoneNumber(phoneNumber)}
    />
  );
}
