import { en } from '../../src/i18n/locales/en';
import { ru } from '../../src/i18n/locales/ru';
import { uz } from '../../src/i18n/locales/uz';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : listStrings(value, `${prefix}${name}.`),
  );
}

/** Returns the placeholder names of each key, with the forms of a plural merged. */
function mapPlaceholders(strings) {
  const placeholdersByKey = {};
  for (const { key, text } of strings) {
    const placeholders = (placeholdersByKey[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    for (const [placeholder] of text.matchAll(/{{\w+}}/g)) placeholders.add(placeholder);
  }
  return placeholdersByKey;
}

const STRINGS = { en: listStrings(en), ru: listStrings(ru), uz: listStrings(uz) };

describe('translations', () => {
  it.each(['ru', 'uz'])('have the same keys and placeholders in %s as in English', (language) => {
    expect(mapPlaceholders(STRINGS[language])).toEqual(mapPlaceholders(STRINGS.en));
  });

  it.each(['en', 'ru', 'uz'])('have every plural form that %s needs', (language) => {
    const keys = STRINGS[language].map(({ key }) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const requiredKeys = STRINGS.en
      .filter(({ key }) => key.endsWith('_one'))
      .flatMap(({ key }) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)));

    expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('write the Uzbek oʻ and gʻ with U+02BB', () => {
    expect(STRINGS.uz.filter(({ text }) => /[og]['`‘’ʼ]/i.test(text))).toEqual([]);
  });
});
