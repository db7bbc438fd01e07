// The entries that change the email and the password.

import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import Section from '../Section';

export default function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('accounts.securitySection')}>
      <ListRow
        icon={AtSign}
        title={t('accounts.email.change')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <ListRow
        icon={KeyRound}
        title={t('accounts.password.change')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </Section>
  );
}
