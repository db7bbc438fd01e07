// Chooses the app's language.

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ChoiceList from '../../components/ChoiceList';
import Screen from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGE_SETTINGS } from '../../stores/settingsStore';

export default function LanguageScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t('menu.language')}>
      <AppText color="secondary">{t('menu.languageIntro')}</AppText>
      <ChoiceList
        values={LANGUAGE_SETTINGS}
        selectedValue={settings.language}
        getTitle={language => t(`menu.languages.${language}`)}
        onSelect={language => updateSettings({ language })}
      />
    </Screen>
  );
}
