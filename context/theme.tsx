import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nManager, Platform, useColorScheme, useWindowDimensions } from 'react-native';

import { LATIN, typefaceOf, type Typeface } from '@/config/fonts';
import { DARK, LIGHT, type Palette } from '@/constants/colors';
import { directionOf, type Direction, type Language } from '@/constants/languages';

export type Theme = {
  colors: Palette;
  dark: boolean;
  typeface: Typeface;
  /** The system's text is so large that things which sit side by side must be stacked. */
  largeText: boolean;
  /** The direction that the layout really has. On a phone it follows the language only after a reload. */
  direction: Direction;
};

const ThemeContext = createContext<Theme>({
  colors: LIGHT,
  dark: false,
  typeface: LATIN,
  largeText: false,
  direction: 'ltr',
});

export const useTheme = () => use(ThemeContext);

const LARGE_TEXT_SCALE = 1.3;

function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  // react-native-web always says 1.
  return Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : fontScale;
}

export function ThemeProvider({ language, children }: { language: Language; children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const largeText = useTextScale() >= LARGE_TEXT_SCALE;
  const theme = useMemo((): Theme => {
    const nativeDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
    return {
      colors: dark ? DARK : LIGHT,
      dark,
      largeText,
      typeface: typefaceOf(language),
      direction: Platform.OS === 'web' ? directionOf(language) : nativeDirection,
    };
  }, [dark, largeText, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
