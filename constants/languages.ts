export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt-BR', 'zh-Hans', 'ja', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language as its own speakers write it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  'zh-Hans': '简体中文',
  ja: '日本語',
  ar: 'العربية',
};

export type Direction = 'ltr' | 'rtl';

export const directionOf = (language: Language): Direction => (language === 'ar' ? 'rtl' : 'ltr');
