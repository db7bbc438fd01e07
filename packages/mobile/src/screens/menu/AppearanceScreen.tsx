// Chooses the light, dark or system appearance.

import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ChoiceList from '../../components/ChoiceList';
import Screen from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import { APPEARANCES } from '../../stores/settingsStore';

const ICON_BY_APPEARANCE = { system: SunMoon, light: Sun, dark: Moon };

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t('menu.appearance')}>
      <AppText color="secondary">{t('menu.appearanceIntro')}</AppText>
      <ChoiceList
        values={APPEARANCES}
        selectedValue={settings.appearance}
        getTitle={appearance => t(`menu.appearances.${appearance}`)}
        iconByValue={ICON_BY_APPEARANCE}
        onSelect={appearance => updateSettings({ appearance })}
      />
    </Screen>
  );
}
