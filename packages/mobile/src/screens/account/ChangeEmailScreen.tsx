// Requests a change of email, which a link to the new address confirms.

import { useTranslation } from 'react-i18next';
import EmailChangeStatus from '../../components/account/EmailChangeStatus';
import SubmitFooter from '../../components/account/SubmitFooter';
import AppText from '../../components/AppText';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import {
  buildNextKeyProps,
  EMAIL_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../helpers/inputProps';
import { useEmailForm } from '../../hooks/useSecurityForms';

export default function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { control, setFocus, submission, requestedEmail } = useEmailForm();
  if (requestedEmail) return <EmailChangeStatus email={requestedEmail} />;
  return (
    <Screen
      title={t('accounts.email.title')}
      footer={
        <SubmitFooter
          label={t('accounts.email.submit')}
          submission={submission}
        />
      }
    >
      <AppText color="secondary">{t('accounts.email.intro')}</AppText>
      <FormField
        {...EMAIL_INPUT_PROPS}
        {...buildNextKeyProps(() => setFocus('currentPassword'))}
        control={control}
        name="email"
        label={t('accounts.email.new')}
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="currentPassword"
        label={t('accounts.password.current')}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}
