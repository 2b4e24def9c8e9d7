import type { Language } from '@/constants/languages';

import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ptBR from './pt-BR.json';
import zhHans from './zh-Hans.json';

/** English is the source and types the keys. The translations are model-written. */
export const TRANSLATIONS = {
  en,
  fr,
  de,
  es,
  it,
  'pt-BR': ptBR,
  'zh-Hans': zhHans,
  ja,
  ar,
} satisfies Record<Language, Record<keyof typeof en, object>>;
