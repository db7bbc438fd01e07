// Asks the user to open the mailed link, and says so once the email has changed.

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useAccount';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

interface EmailChangeStatusProps {
  email: string;
}

export default function EmailChangeStatus({ email }: EmailChangeStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useProfile().data?.email === email ? 'confirmed' : 'sent';
  return (
    <Screen
      title={t('accounts.email.title')}
      footer={
        <Button
          label={t('accounts.email.finish')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <EmptyState
        icon={status === 'sent' ? Mail : CircleCheck}
        title={t(`accounts.email.${status}.title`)}
        message={t(`accounts.email.${status}.message`, { email })}
      />
    </Screen>
  );
}
