import { LANGUAGES } from '@/constants/languages';
import { defaultSettings } from '@/engine/settings';

describe('the first launch', () => {
  it.each(LANGUAGES)('follows a device set to %s', (language) => {
    expect(defaultSettings({ languageTags: [language], region: null }).language).toBe(language);
  });

  it.each([
    [['pt-PT'], 'pt-BR'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-Hans-CN'], 'zh-Hans'],
    [['fr-CA'], 'fr'],
    [['es-419'], 'es'],
    [['ar_EG'], 'ar'],
    [['DE-at'], 'de'],
    [['nl-BE', 'fr-BE', 'en-GB'], 'fr'],
    [['ja-JP', 'en-US'], 'ja'],
    [['ko-KR'], 'en'],
    [['arn-CL'], 'en'],
    [[], 'en'],
  ])('gives a device that prefers %j the language %s', (languageTags, language) => {
    expect(defaultSettings({ languageTags, region: null }).language).toBe(language);
  });

  it.each([
    ['en-US', 'US', 'mph'],
    ['en-GB', 'GB', 'mph'],
    ['es-US', 'US', 'mph'],
    ['en-AU', 'AU', 'kmh'],
    ['en-US', 'DE', 'kmh'],
    ['en', null, 'kmh'],
  ])('gives %s in the region %s the unit %s', (tag, region, unit) => {
    expect(defaultSettings({ languageTags: [tag], region }).unit).toBe(unit);
  });
});
