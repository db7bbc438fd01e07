// Support, preferences and sign-out.

import { useTranslation } from 'react-i18next';
import ApplicationSection from '../../components/menu/ApplicationSection';
import PreferencesSection from '../../components/menu/PreferencesSection';
import SupportSection from '../../components/menu/SupportSection';
import Screen from '../../components/Screen';

export default function MenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Menu')}>
      <SupportSection />
      <PreferencesSection />
      <ApplicationSection />
    </Screen>
  );
}
