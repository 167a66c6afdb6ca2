import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Grenze_600SemiBold } from '@expo-google-fonts/grenze/600SemiBold';
import type { TextStyle } from 'react-native';

// Each weight is its own family. Android replaces a loaded font with the system's when fontWeight is bold.
export const FONT_SOURCES = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
  Grenze_600SemiBold,
};

type FontStyle = TextStyle & { fontFamily: keyof typeof FONT_SOURCES };

const SERIF: FontStyle = { fontFamily: 'Grenze_600SemiBold', fontVariant: ['lining-nums'] };
const NUMERAL: FontStyle = { fontFamily: 'BarlowSemiCondensed_700Bold', fontVariant: ['tabular-nums'] };
const CONDENSED: FontStyle = { fontFamily: 'BarlowSemiCondensed_600SemiBold', fontVariant: ['tabular-nums'] };
const REGULAR: FontStyle = { fontFamily: 'Barlow_400Regular' };
const STRONG: FontStyle = { fontFamily: 'Barlow_600SemiBold' };

export const TEXT_STYLES = {
  title: { ...SERIF, fontSize: 36, lineHeight: 42 },
  subtitle: { ...SERIF, fontSize: 29, lineHeight: 34 },
  heading: { ...SERIF, fontSize: 24, lineHeight: 30 },
  count: { ...NUMERAL, fontSize: 54, lineHeight: 60 },
  largeTime: { ...NUMERAL, fontSize: 38, lineHeight: 46 },
  time: { ...CONDENSED, fontSize: 20, lineHeight: 24 },
  name: { ...CONDENSED, fontSize: 18, lineHeight: 23 },
  body: { ...REGULAR, fontSize: 17, lineHeight: 23 },
  bodyStrong: { ...STRONG, fontSize: 17, lineHeight: 23 },
  detail: { ...REGULAR, fontSize: 15, lineHeight: 20 },
  detailStrong: { ...STRONG, fontSize: 15, lineHeight: 20 },
  caption: { ...REGULAR, fontSize: 13, lineHeight: 17 },
  captionStrong: { ...STRONG, fontSize: 13, lineHeight: 17 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
