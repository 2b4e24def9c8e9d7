import type { Locale } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { ptBR } from 'date-fns/locale/pt-BR';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/constants/languages';

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enUS,
  fr,
  de,
  es,
  it,
  'pt-BR': ptBR,
  'zh-Hans': zhCN,
  ja,
  ar,
};
