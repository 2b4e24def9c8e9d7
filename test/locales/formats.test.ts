import { createI18n } from '@/config/i18n';
import { createFormats } from '@/utils/formats';

const formatsIn = (language, unit = 'kmh') => createFormats(createI18n(language), language, unit);

/** In the time zone of whoever runs the tests. */
const AFTERNOON = new Date(2026, 2, 14, 15, 5);

it.each([
  ['en', 'Mar 14, 2026', '3:05 PM'],
  ['fr', '14 mars 2026', '15:05'],
  ['de', '14. März 2026', '15:05'],
  ['es', '14 mar 2026', '15:05'],
  ['it', '14 mar 2026', '15:05'],
  ['pt-BR', '14 mar 2026', '15:05'],
  ['zh-Hans', '2026-03-14', '下午 3:05'],
  ['ja', '2026/03/14', '15:05'],
  ['ar', '14 مارس 2026', '15:05'],
])('writes a date in %s as %s, at %s', (language, date, time) => {
  const formats = formatsIn(language);
  expect(formats.date(AFTERNOON.getTime())).toBe(date);
  expect(formats.dateTime(AFTERNOON.toISOString())).toMatch(new RegExp(`^${date}.+${time}$`));
});

it.each([
  ['en', '23 min', '1 h 5 min'],
  ['fr', '23 min', '1 h 5 min'],
  ['de', '23 Min.', '1 Std. 5 Min.'],
  ['es', '23 min', '1 h 5 min'],
  ['it', '23 min', '1 h 5 min'],
  ['pt-BR', '23 min', '1 h 5 min'],
  ['zh-Hans', '23 分钟', '1 小时 5 分钟'],
  ['ja', '23分', '1時間5分'],
  ['ar', '23 د', '1 س 5 د'],
])('shortens durations in %s to %s and %s', (language, ...durations) => {
  expect([23 * 60, 65 * 60].map(formatsIn(language).duration)).toEqual(durations);
});

it.each([
  ['en', '20 seconds', '1 minute', '2 minutes', '5 minutes'],
  ['fr', '20 secondes', '1 minute', '2 minutes', '5 minutes'],
  ['de', '20 Sekunden', '1 Minute', '2 Minuten', '5 Minuten'],
  ['es', '20 segundos', '1 minuto', '2 minutos', '5 minutos'],
  ['it', '20 secondi', '1 minuto', '2 minuti', '5 minuti'],
  ['pt-BR', '20 segundos', '1 minuto', '2 minutos', '5 minutos'],
  ['zh-Hans', '20 秒', '1 分钟', '2 分钟', '5 分钟'],
  ['ja', '20秒間', '1分間', '2分間', '5分間'],
  ['ar', '20 ثانية', 'دقيقة واحدة', 'دقيقتين', '5 دقائق'],
])('spells out durations in %s', (language, ...durations) => {
  expect([20, 60, 120, 300].map(formatsIn(language).durationInWords)).toEqual(durations);
});

it.each([
  ['en', '12.3\u00A0km', '7.7\u00A0mi', '25%'],
  ['fr', '12,3\u00A0km', '7,7\u00A0mi', '25 %'],
  ['de', '12,3\u00A0km', '7,7\u00A0mi', '25 %'],
  ['es', '12,3\u00A0km', '7,7\u00A0mi', '25 %'],
  ['it', '12,3\u00A0km', '7,7\u00A0mi', '25%'],
  ['pt-BR', '12,3\u00A0km', '7,7\u00A0mi', '25%'],
  ['zh-Hans', '12.3\u00A0公里', '7.7\u00A0英里', '25%'],
  ['ja', '12.3\u00A0km', '7.7\u00A0mi', '25%'],
  ['ar', '12.3\u00A0كم', '7.7\u00A0ميل', '25%'],
])('writes numbers in %s as %s, %s and %s', (language, kilometres, miles, percent) => {
  expect(formatsIn(language).distance(12_340)).toBe(kilometres);
  expect(formatsIn(language, 'mph').distance(12_340)).toBe(miles);
  // The kind of space and the direction marks vary with Node's ICU data.
  expect(
    formatsIn(language)
      .percent(25)
      .replace(/\s/g, ' ')
      .replace(/\p{Cf}/gu, ''),
  ).toBe(percent);
});
