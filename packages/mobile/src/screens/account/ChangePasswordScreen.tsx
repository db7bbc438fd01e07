// Changes the password, given the current one.

import { MIN_PASSWORD_LENGTH } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import SubmitFooter from '../../components/account/SubmitFooter';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import {
  buildNextKeyProps,
  PASSWORD_INPUT_PROPS,
} from '../../helpers/inputProps';
import { usePasswordForm } from '../../hooks/useSecurityForms';
import { useOpenForgotPassword } from '../../hooks/useSession';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { control, setFocus, submission } = usePasswordForm();
  const openForgotPassword = useOpenForgotPassword();
  return (
    <Screen
      title={t('accounts.password.title')}
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <AppText color="secondary">{t('accounts.password.intro')}</AppText>
      <FormField
        {...PASSWORD_INPUT_PROPS}
        {...buildNextKeyProps(() => setFocus('newPassword'))}
        control={control}
        name="currentPassword"
        label={t('accounts.password.current')}
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="newPassword"
        label={t('accounts.password.new')}
        hint={t('accounts.password.newHint', {
          minLength: MIN_PASSWORD_LENGTH,
        })}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="plain"
        label={t('accounts.signIn.forgotPassword')}
        onPress={openForgotPassword}
      />
    </Screen>
  );
}
