import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceLocale } from './types';

export const deviceLocale: DeviceLocale = {
  preferences() {
    const locales = getLocales();
    return { languageTags: locales.map((locale) => locale.languageTag), region: locales[0].regionCode };
  },
  needsReload: (direction) => I18nManager.isRTL !== (direction === 'rtl'),
  setDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  reload: () => void reloadAppAsync('The layout direction changed'),
};
