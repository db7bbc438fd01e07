// The sign-in form, with its screen frame.

import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { loginSchema } from '@voiela/shared';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  buildNextKeyProps,
  EMAIL_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../helpers/inputProps';
import {
  useOpenForgotPassword,
  useSessionStatus,
  useSignIn,
} from '../../hooks/useSession';
import { useSessionStore } from '../../stores/sessionStore';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import FormField from '../FormField';
import Screen from '../Screen';

export default function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useSessionStatus() === 'expired';
  const lastEmail = useSessionStore(state => state.user?.email ?? '');
  const signIn = useSignIn();
  const openForgotPassword = useOpenForgotPassword();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(loginSchema),
    defaultValues: { email: lastEmail, password: '' },
  });
  const submitForm = () => void handleSubmit(values => signIn.mutate(values))();

  return (
    <Screen
      title={t('accounts.signIn.title')}
      footer={
        <>
          <ErrorBanner error={signIn.error} />
          <Button
            label={t('accounts.signIn.submit')}
            isLoading={signIn.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {isExpired ? (
        <Banner message={t('errors.unauthorized')} />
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
        onSubmitEditing={submitForm}
      />
      <View>
        <Button
          variant="plain"
          label={t('accounts.signIn.forgotPassword')}
          onPress={openForgotPassword}
        />
        {!isExpired && (
          <Button
            variant="plain"
            label={t('accounts.plans.title')}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
      </View>
    </Screen>
  );
}
