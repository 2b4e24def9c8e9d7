// Hermes has no Intl.PluralRules, and without them i18next gives Arabic English's two plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/constants/languages';
import { TRANSLATIONS } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
    ),
    // Nothing is rendered as HTML, so escaping would only mangle names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
