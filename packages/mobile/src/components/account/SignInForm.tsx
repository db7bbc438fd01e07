// The sign-in form, with its screen frame.

import { useNavigation } from '@react-navigation/native';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import {
  buildNextKeyProps,
  EMAIL_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../helpers/inputProps';
import {
  useOpenForgotPassword,
  useSessionStatus,
  useSignInForm,
} from '../../hooks/useSession';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import FormField from '../FormField';
import LinkCard from '../LinkCard';
import Screen from '../Screen';
import SubmitFooter from './SubmitFooter';

export default function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useSessionStatus() === 'expired';
  const openForgotPassword = useOpenForgotPassword();
  const { control, setFocus, submission } = useSignInForm();

  return (
    <Screen
      title={t('accounts.signIn.title')}
      footer={
        <SubmitFooter
          label={t('accounts.signIn.submit')}
          submission={submission}
        />
      }
    >
      {isExpired ? (
        <Banner message={t('common.sessionExpired')} />
      ) : (
        <AppText color="secondary">{t('accounts.signIn.intro')}</AppText>
      )}
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('accounts.signIn.email')}
        textContentType="username"
        {...buildNextKeyProps(() => setFocus('password'))}
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('accounts.signIn.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="plain"
        label={t('accounts.signIn.forgotPassword')}
        onPress={openForgotPassword}
      />
      {!isExpired && (
        <LinkCard
          icon={Nfc}
          title={t('accounts.plans.title')}
          subtitle={t('accounts.plans.teaser')}
          onPress={() => navigation.navigate('Plans')}
        />
      )}
    </Screen>
  );
}
