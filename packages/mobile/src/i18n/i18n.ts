// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDevice } from '../context/deviceServices';
import { useSettingsStore } from '../stores/settingsStore';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'fr',
  fallbackLng: 'fr',
  resources: { fr: { translation: fr }, en: { translation: en } },
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export async function applyLanguageSetting(): Promise<void> {
  const { language } = useSettingsStore.getState();
  await i18next.changeLanguage(
    language === 'system' ? getDevice().getSystemLanguage() : language
  );
}
