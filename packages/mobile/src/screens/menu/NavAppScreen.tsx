// Chooses the app that Navigate opens.

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ChoiceList from '../../components/ChoiceList';
import Screen from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import { NAV_APPS } from '../../stores/settingsStore';

export default function NavAppScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t('menu.navApp')}>
      <AppText color="secondary">{t('menu.navAppIntro')}</AppText>
      <ChoiceList
        values={NAV_APPS}
        selectedValue={settings.navApp}
        getTitle={navApp => t(`menu.navApps.${navApp}`)}
        onSelect={navApp => updateSettings({ navApp })}
      />
    </Screen>
  );
}
