// Each weight comes from its own folder, because a package's index would bundle all of them.
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

import type { Language } from '@/constants/languages';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export type Weight = 'regular' | 'medium' | 'semibold' | 'bold';
export type Typeface = Record<Weight, TextStyle> & { lineHeight: number };

export const LATIN: Typeface = {
  regular: { fontFamily: 'Inter_400Regular' },
  medium: { fontFamily: 'Inter_500Medium' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
  lineHeight: 1.25,
};

const ARABIC: Typeface = {
  regular: { fontFamily: 'IBMPlexSansArabic_400Regular' },
  medium: { fontFamily: 'IBMPlexSansArabic_500Medium' },
  semibold: { fontFamily: 'IBMPlexSansArabic_600SemiBold' },
  bold: { fontFamily: 'IBMPlexSansArabic_600SemiBold' },
  lineHeight: 1.5,
};

/** Every phone has Chinese and Japanese fonts, which are too large to bundle. */
const SYSTEM: Typeface = {
  regular: { fontWeight: 400 },
  medium: { fontWeight: 500 },
  semibold: { fontWeight: 600 },
  bold: { fontWeight: 700 },
  lineHeight: 1.4,
};

const NOT_LATIN: Partial<Record<Language, Typeface>> = { ar: ARABIC, ja: SYSTEM, 'zh-Hans': SYSTEM };

export const typefaceOf = (language: Language) => NOT_LATIN[language] ?? LATIN;
