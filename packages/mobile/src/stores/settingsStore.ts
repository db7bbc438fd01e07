import { LANGUAGES } from '@voiela/shared';
import * as yup from 'yup';
import { createPersistedStore } from './createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const NAV_APPS = ['system_maps', 'google_maps', 'waze'] as const;
export type NavApp = (typeof NAV_APPS)[number];

export interface Settings {
  appearance: (typeof APPEARANCES)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  navApp: NavApp;
}

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  initialState: {
    appearance: 'system',
    language: 'system',
    navApp: 'system_maps',
  },
  fieldSchemas: {
    appearance: yup.string().oneOf(APPEARANCES),
    language: yup.string().oneOf(LANGUAGE_SETTINGS),
    navApp: yup.string().oneOf(NAV_APPS),
  },
});
