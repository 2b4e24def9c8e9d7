const NODE_RULES = Intl.PluralRules;

describe('without Intl.PluralRules, as in Hermes', () => {
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ createI18n } = jest.requireActual('@/config/i18n'));
  });

  afterAll(() => {
    Intl.PluralRules = NODE_RULES;
  });

  it.each([
    [0, 'zero', 'تمت إضافة 0 مزيج.'],
    [1, 'one', 'تمت إضافة مزيج واحد.'],
    [2, 'two', 'تمت إضافة مزيجين.'],
    [3, 'few', 'تمت إضافة 3 مزيجات.'],
    [10, 'few', 'تمت إضافة 10 مزيجات.'],
    [11, 'many', 'تمت إضافة 11 مزيجًا.'],
    [99, 'many', 'تمت إضافة 99 مزيجًا.'],
    [100, 'other', 'تمت إضافة 100 مزيج.'],
    [103, 'few', 'تمت إضافة 103 مزيجات.'],
  ])('Arabic counts %i with its "%s" form', (count, form, text) => {
    expect(createI18n('ar').t('backup.mixesAdded', { count, returnDetails: true })).toMatchObject({
      exactUsedKey: `backup.mixesAdded_${form}`,
      res: text,
    });
  });

  it.each([
    ['en', 0, '0 minutes'],
    ['fr', 0, '0 minute'],
    ['fr', 2, '2 minutes'],
    ['de', 2, '2 Minuten'],
    ['es', 1, '1 minuto'],
    ['it', 2, '2 minuti'],
    ['pt-BR', 2, '2 minutos'],
    ['zh-Hans', 1, '1 分钟'],
    ['ja', 1, '1分間'],
  ])('%s counts %i as "%s"', (language, count, text) => {
    expect(createI18n(language).t('units.minutes', { count })).toBe(text);
  });
});
