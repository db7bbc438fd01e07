// Chooses the light, dark or system appearance.

import { useTranslation } from 'react-i18next';
import ChoiceList from '../../components/ChoiceList';
import Screen from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import { APPEARANCES } from '../../stores/settingsStore';

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title={t('menu.appearance')}>
      <ChoiceList
        values={APPEARANCES}
        selectedValue={settings.appearance}
        getTitle={appearance => t(`menu.appearances.${appearance}`)}
        onSelect={appearance => updateSettings({ appearance })}
      />
    </Screen>
  );
}
