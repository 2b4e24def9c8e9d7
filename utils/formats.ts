import { format } from 'date-fns/format';
import type { i18n as I18n } from 'i18next';

import { DATE_LOCALES } from '@/config/date-locales';
import type { Language } from '@/constants/languages';
import { UNIT_METRES, type Unit } from '@/constants/units';

export type Formats = ReturnType<typeof createFormats>;

/** "4:05", or "1:04:05" past an hour. */
export function stopwatch(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(Math.floor(seconds) % 60)}`;
}

export function createFormats(i18n: I18n, language: Language, unit: Unit) {
  const t = i18n.getFixedT(language);
  // Western digits in every language, as on a speedometer and in date-fns.
  const numberLocale = `${language}-u-nu-latn`;
  const tenths = new Intl.NumberFormat(numberLocale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const percent = new Intl.NumberFormat(numberLocale, { style: 'percent' });
  const locale = DATE_LOCALES[language];

  const distance = (metres: number) =>
    t(`units.distance.${unit}`, { value: tenths.format(metres / UNIT_METRES[unit]) });

  /** "23 min", for lists. */
  function duration(seconds: number): string {
    const minutes = Math.round(seconds / 60);
    return minutes < 60
      ? t('units.minutesShort', { minutes })
      : t('units.hoursShort', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  }

  return {
    weekStartsOn: locale.options?.weekStartsOn ?? 1,
    speedUnit: t(`units.speed.${unit}`),
    speed: (metresPerSecond: number) => Math.round((metresPerSecond * 3600) / UNIT_METRES[unit]),
    distance,
    duration,
    tripLength: (trip: { durationS: number; distanceM: number }) =>
      `${duration(trip.durationS)} · ${distance(trip.distanceM)}`,
    percent: (value: number) => percent.format(value / 100),
    dateTime: (moment: string) => format(moment, 'PPp', { locale }),
    date: (moment: number) => format(moment, 'PP', { locale }),

    /** "23 minutes", for sentences. */
    durationInWords: (seconds: number): string =>
      seconds < 60
        ? t('units.seconds', { count: Math.round(seconds) })
        : t('units.minutes', { count: Math.round(seconds / 60) }),
  };
}
