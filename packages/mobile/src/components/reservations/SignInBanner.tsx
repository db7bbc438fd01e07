// Offers to renew an expired sign-in, and to return to the current screen.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../Banner';

interface SignInBannerProps {
  message: string;
}

export default function SignInBanner({ message }: SignInBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label: t('reservations.signIn'),
        onPress: () => navigation.navigate('SignIn', { shouldGoBack: true }),
      }}
    />
  );
}
