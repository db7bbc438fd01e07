import type { MapStyleElement } from 'react-native-maps';
import { THEMES, type ColorScheme } from '../../theme/theme';

const { colors } = THEMES.dark;

// Google's own place pins would compete with the app's.
const BASE_STYLE: MapStyleElement[] = [
  {
    featureType: 'poi',
    elementType: 'labels',
    stylers: [{ visibility: 'off' }],
  },
];

function createColorRule(
  featureType: string,
  elementType: string,
  color: string
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: BASE_STYLE,
  dark: [
    createColorRule('all', 'geometry', colors.inset),
    createColorRule('all', 'labels.text.fill', colors.secondary),
    createColorRule('all', 'labels.text.stroke', colors.page),
    createColorRule('administrative', 'geometry.stroke', colors.heroInset),
    createColorRule('road', 'geometry', colors.hairline),
    createColorRule('road.highway', 'geometry', colors.heroInset),
    createColorRule('water', 'geometry', colors.actionTint),
    ...BASE_STYLE,
  ],
};
