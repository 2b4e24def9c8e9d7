import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import PluralRules from 'intl-pluralrules/plural-rules';

import { LANGUAGES } from '@/constants/languages';
import { TRANSLATIONS } from '@/locales';

const ROOT = join(__dirname, '../..');
const SOURCE_FOLDERS = 'app components constants context engine hooks services store utils'.split(' ');
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const ENGLISH = Object.fromEntries(flatten(TRANSLATIONS.en));
const KEYS = [...new Set(Object.keys(ENGLISH).map((key) => key.replace(PLURAL_FORM, '')))];

const englishFor = (key) => ENGLISH[key.replace(PLURAL_FORM, '_other')] ?? '';
const found = (pattern, text) => (text.match(pattern) ?? []).sort().join(' ');

describe.each(LANGUAGES)('the text in %s', (language) => {
  const entries = flatten(TRANSLATIONS[language]);
  const entriesWhere = (isWrong) => entries.filter(([key, text]) => isWrong(text, key));

  it('has every English key and no other, each plural in exactly the forms of the language', () => {
    const { pluralCategories } = new PluralRules(language).resolvedOptions();
    const expected = KEYS.flatMap((key) =>
      key in ENGLISH ? [key] : pluralCategories.map((form) => `${key}_${form}`),
    );
    expect(entries.map(([key]) => key).sort()).toEqual(expected.sort());
  });

  it('has the placeholders that English has', () => {
    const differs = (text, key) => {
      // Arabic says "one" and "two" with the noun's own form.
      const countIsOptional = language === 'ar' && /_(one|two)$/.test(key);
      const placeholders = countIsOptional ? /{{(?!count}}).*?}}/g : /{{.*?}}/g;
      return found(placeholders, text) !== found(placeholders, englishFor(key));
    };
    expect(entriesWhere(differs)).toEqual([]);
  });

  it('has no empty or padded string', () => {
    expect(entriesWhere((text) => text === '' || text !== text.trim())).toEqual([]);
  });

  it('states the figures that English states, in Western digits', () => {
    const figuresIn = (text) => text.match(/\d+/g) ?? [];
    const isDual = (figure) => language === 'ar' && figure === '2';
    const lacksFigure = (text, key) =>
      figuresIn(englishFor(key)).some((figure) => !figuresIn(text).includes(figure) && !isDual(figure));
    expect(entriesWhere(lacksFigure)).toEqual([]);
  });

  it('has no word too long for a tile', () => {
    const inTile = /^(summary\.(harshBrakes|harshAccels|smoothMinutes)|progress\.(score|distance))$/;
    expect(entriesWhere((text, key) => inTile.test(key) && /[^ \u00AD]{14}/.test(text))).toEqual([]);
  });

  it('separates the phrases of a voice list with ASCII commas', () => {
    const malformed = /[،、，]|(^|,)\s*(,|$)/;
    expect(entriesWhere((text, key) => key.startsWith('car.voice') && malformed.test(text))).toEqual([]);
  });
});

it('isolates names and lost points from the direction of Arabic', () => {
  const isolated = /\u2068{{name}}\u2069|\u2066−{{points}}\u2069/g;
  const bare = flatten(TRANSLATIONS.ar).filter(([, text]) =>
    /{{(name|points)}}/.test(text.replace(isolated, '')),
  );
  expect(bare).toEqual([]);
});

it('uses every English key somewhere in the source', () => {
  const source = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)),
  )
    .concat('app.config.ts')
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(ROOT, file), 'utf8'))
    .join('\n');

  // `sounds.${id}` uses `sounds.rain` only if the source also has 'rain' as a string.
  const templates = (source.match(/(?<=`)(\w+|\${[\w.()]+})(\.(\w+|\${[\w.()]+}))+(?=`)/g) ?? []).map(
    (template) => new RegExp(`^${template.replace(/\${.*?}/g, '(\\w+)').replaceAll('.', '\\.')}$`),
  );
  const isQuoted = (text) => source.includes(`'${text}'`);
  const isUsed = (key) =>
    isQuoted(key) || templates.some((template) => key.match(template)?.slice(1).every(isQuoted));

  expect(KEYS.filter((key) => !isUsed(key))).toEqual([]);
  expect(['home.unheardOf', 'notices.unheardOf'].filter(isUsed)).toEqual([]);
});
