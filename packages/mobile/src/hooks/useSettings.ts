import { useTranslation } from 'react-i18next';
import { applyLanguageSetting } from '../i18n/i18n';
import { useSettingsStore, type Settings } from '../stores/settingsStore';
import { showToast } from '../stores/toastStore';

export function useSettings() {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  function updateSettings(changes: Partial<Settings>): void {
    useSettingsStore
      .saveState(changes)
      .catch(() => showToast(t('common.saveFailed')));
    if (changes.language) void applyLanguageSetting();
  }

  return { settings, updateSettings };
}
