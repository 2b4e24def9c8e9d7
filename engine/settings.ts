import type { Sensitivity } from '@/constants/drive';
import { LANGUAGES, type Direction, type Language } from '@/constants/languages';
import { MPH_REGIONS, type Unit } from '@/constants/units';

export type Settings = {
  unit: Unit;
  /** 0 to 100. */
  coachVolume: number;
  sensitivity: Sensitivity;
  lastSoundscapeRef: string | null;
  language: Language;
  /** The answer to our own sheet about background location, so that Start drive shows it only once. */
  backgroundAnswer: 'continue' | 'notNow' | null;
  /** The direction that the app last reloaded for, so that it never reloads twice for one change. */
  reloadedFor: Direction | null;
};

/** `languageTags` are the device's preferred languages, best first. */
export type DevicePreferences = { languageTags: string[]; region: string | null };

const baseLanguage = (tag: string) => tag.toLowerCase().split(/[-_]/)[0];

export function defaultSettings({ languageTags, region }: DevicePreferences): Settings {
  const [language = 'en'] = languageTags.flatMap((tag) =>
    LANGUAGES.filter((ours) => baseLanguage(ours) === baseLanguage(tag)),
  );
  return {
    unit: region && MPH_REGIONS.has(region) ? 'mph' : 'kmh',
    coachVolume: 80,
    sensitivity: 'normal',
    lastSoundscapeRef: null,
    language,
    backgroundAnswer: null,
    reloadedFor: null,
  };
}
