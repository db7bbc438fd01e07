// Sends an idea for improving the app.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FooterNotices from '../../components/FooterNotices';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import { useSuggestionForm } from '../../hooks/useSuggestionForm';

export default function SuggestionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSuggestionForm(() => navigation.goBack());
  return (
    <Screen
      title={t('support.suggestion.title')}
      footer={
        <>
          {!!form.error && (
            <FooterNotices>
              <ErrorBanner error={form.error} />
            </FooterNotices>
          )}
          <Button
            label={t('support.send')}
            isLoading={form.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AppText color="secondary">{t('support.suggestion.intro')}</AppText>
      <FormField
        multiline
        control={form.control}
        name="text"
        label={t('support.suggestion.label')}
        hint={t('support.suggestion.hint')}
      />
    </Screen>
  );
}
