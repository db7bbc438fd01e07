// Each weight is its own family, named as its font file and PostScript name, so
// that iOS and Android resolve it alike. Never set fontWeight.

import { StyleSheet } from 'react-native';

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = StyleSheet.create({
  hero: {
    fontFamily: fonts.semiBold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.7,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  strong: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.15,
  },
  body: {
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.15,
  },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

/** Small text follows the phone's font scale up to this limit. */
export const MAX_FONT_SCALE = 2;

/** Large text grows less, so that a long word still fits a narrow phone. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  title: 1.15,
  heading: 1.6,
  strong: 1.8,
};
