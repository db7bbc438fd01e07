// Provides the light or dark theme, following the appearance setting.

import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSettingsStore } from '../stores/settingsStore';
import { THEMES, type Theme } from '../theme/theme';
import { getDevice } from './deviceServices';

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useSettingsStore(state => state.appearance);
  const forcedScheme = appearance === 'system' ? null : appearance;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = forcedScheme ?? systemScheme;

  useEffect(() => {
    getDevice().setColorScheme(forcedScheme);
  }, [forcedScheme]);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
