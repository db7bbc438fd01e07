// The design tokens. LOOK.md explains how they are used.

export type ColorScheme = 'light' | 'dark';

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radii = { s: 8, m: 12, button: 14, l: 16, xl: 22, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.2)';

const heroColors = {
  heroStart: '#111111',
  heroEnd: '#333333',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C7C7CC',
  heroAction: '#6CB4FF',
  heroInset: '#5A5A5E',
};

const lightColors = {
  ...heroColors,
  page: '#FCFCFC',
  inset: '#F2F2F7',
  card: '#FFFFFF',
  text: '#000000',
  secondary: '#636366',
  action: '#0761E0',
  onAction: '#FFFFFF',
  actionTint: '#EEF5FF',
  success: '#1A7F37',
  warning: '#9A6700',
  error: '#C9251B',
  successTint: '#EAF7EE',
  warningTint: '#FFF6E0',
  errorTint: '#FFF0EE',
  hairline: '#E5E5E5',
  pinBorder: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...heroColors,
  page: '#1C1C1E',
  inset: '#2C2C2E',
  card: '#3A3A3C',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  action: '#6CB4FF',
  onAction: '#000000',
  actionTint: '#1B2E45',
  success: '#30D158',
  warning: '#FFD60A',
  error: '#FF8A80',
  successTint: '#17301F',
  warningTint: '#362E12',
  errorTint: '#3D2220',
  hairline: '#48484A',
  pinBorder: '#FFFFFF',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};
