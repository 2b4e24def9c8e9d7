import type { CoachLine } from '@/constants/coach';
import type { Language } from '@/constants/languages';

/** The coach's clips as bundled assets. `scripts/voice/` makes them. */
export const VOICE_CLIPS: Record<Language, Record<CoachLine, number>> = {
  en: {
    brake: require('./en/brake.mp3'),
    low_calm: require('./en/low_calm.mp3'),
    praise_1: require('./en/praise_1.mp3'),
    praise_2: require('./en/praise_2.mp3'),
    praise_3: require('./en/praise_3.mp3'),
  },
  fr: {
    brake: require('./fr/brake.mp3'),
    low_calm: require('./fr/low_calm.mp3'),
    praise_1: require('./fr/praise_1.mp3'),
    praise_2: require('./fr/praise_2.mp3'),
    praise_3: require('./fr/praise_3.mp3'),
  },
  de: {
    brake: require('./de/brake.mp3'),
    low_calm: require('./de/low_calm.mp3'),
    praise_1: require('./de/praise_1.mp3'),
    praise_2: require('./de/praise_2.mp3'),
    praise_3: require('./de/praise_3.mp3'),
  },
  es: {
    brake: require('./es/brake.mp3'),
    low_calm: require('./es/low_calm.mp3'),
    praise_1: require('./es/praise_1.mp3'),
    praise_2: require('./es/praise_2.mp3'),
    praise_3: require('./es/praise_3.mp3'),
  },
  it: {
    brake: require('./it/brake.mp3'),
    low_calm: require('./it/low_calm.mp3'),
    praise_1: require('./it/praise_1.mp3'),
    praise_2: require('./it/praise_2.mp3'),
    praise_3: require('./it/praise_3.mp3'),
  },
  'pt-BR': {
    brake: require('./pt-BR/brake.mp3'),
    low_calm: require('./pt-BR/low_calm.mp3'),
    praise_1: require('./pt-BR/praise_1.mp3'),
    praise_2: require('./pt-BR/praise_2.mp3'),
    praise_3: require('./pt-BR/praise_3.mp3'),
  },
  'zh-Hans': {
    brake: require('./zh-Hans/brake.mp3'),
    low_calm: require('./zh-Hans/low_calm.mp3'),
    praise_1: require('./zh-Hans/praise_1.mp3'),
    praise_2: require('./zh-Hans/praise_2.mp3'),
    praise_3: require('./zh-Hans/praise_3.mp3'),
  },
  ja: {
    brake: require('./ja/brake.mp3'),
    low_calm: require('./ja/low_calm.mp3'),
    praise_1: require('./ja/praise_1.mp3'),
    praise_2: require('./ja/praise_2.mp3'),
    praise_3: require('./ja/praise_3.mp3'),
  },
  ar: {
    brake: require('./ar/brake.mp3'),
    low_calm: require('./ar/low_calm.mp3'),
    praise_1: require('./ar/praise_1.mp3'),
    praise_2: require('./ar/praise_2.mp3'),
    praise_3: require('./ar/praise_3.mp3'),
  },
};
