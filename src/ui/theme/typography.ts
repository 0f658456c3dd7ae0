import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family: a phone does not derive weights from one font file. */
export const UI_FONTS = {
  BarlowSemiCondensed_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Literata_600SemiBold,
};

const TYPEFACES = {
  regular: { fontFamily: 'Inter_400Regular', systemWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', systemWeight: '500' },
  semiBold: { fontFamily: 'Inter_600SemiBold', systemWeight: '600' },
  serif: { fontFamily: 'Literata_600SemiBold', systemWeight: '600' },
  numeral: { fontFamily: 'BarlowSemiCondensed_600SemiBold', systemWeight: '600' },
} as const;

const TEXT_VARIANTS = {
  largeTitle: { typeface: 'serif', fontSize: 32, lineHeight: 42 },
  headline: { typeface: 'serif', fontSize: 26, lineHeight: 34 },
  title: { typeface: 'serif', fontSize: 20, lineHeight: 27 },
  body: { typeface: 'regular', fontSize: 16, lineHeight: 22 },
  bodyMedium: { typeface: 'medium', fontSize: 16, lineHeight: 22 },
  bodyStrong: { typeface: 'semiBold', fontSize: 16, lineHeight: 22 },
  label: { typeface: 'regular', fontSize: 14, lineHeight: 20 },
  labelMedium: { typeface: 'medium', fontSize: 14, lineHeight: 20 },
  labelStrong: { typeface: 'semiBold', fontSize: 14, lineHeight: 20 },
  caption: { typeface: 'regular', fontSize: 13, lineHeight: 18 },
  captionMedium: { typeface: 'medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { typeface: 'semiBold', fontSize: 13, lineHeight: 18 },
  badge: { typeface: 'semiBold', fontSize: 12, lineHeight: 16 },
  axis: { typeface: 'regular', fontSize: 11, lineHeight: 15 },
  numeralSmall: { typeface: 'numeral', fontSize: 20, lineHeight: 24 },
  numeral: { typeface: 'numeral', fontSize: 26, lineHeight: 32 },
  numeralLarge: { typeface: 'numeral', fontSize: 36, lineHeight: 44 },
  numeralDisplay: { typeface: 'numeral', fontSize: 68, lineHeight: 82 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextStyle(variant: TextVariant, usesSystemFont: boolean): TextStyle {
  const { typeface, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const { fontFamily, systemWeight } = TYPEFACES[typeface];
  if (typeface === 'numeral') {
    return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
  }
  return usesSystemFont
    ? { fontWeight: systemWeight, fontSize, lineHeight }
    : { fontFamily, fontSize, lineHeight };
}

/** Body text scales to 200%. Text that is already large scales less, as system titles do. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_VARIANTS[variant].fontSize > 20 ? 1.3 : 2;
}
