import { createTestLocalization } from '../../test/createTestLocalization';
import { LANGUAGES } from '../models/Language';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}|<\/?b>/g) ?? []).sort();
}

const ENGLISH_TEXTS = Object.fromEntries(listEntries(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', (language) => {
  const entries = listEntries(TRANSLATIONS[language]);

  test('has the keys of English, each plural in exactly its own forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_TEXTS).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of English', () => {
    const mismatches = entries.filter(([key, text]) => {
      // Arabic expresses zero, one and two in the noun itself.
      const isCountOptional = language === 'ar' && /_(zero|one|two)$/.test(key);
      const [actual, expected] = [text, ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')]].map(
        (value) =>
          listPlaceholders(isCountOptional ? value.replace(COUNT_PLACEHOLDER, '') : value).join(),
      );
      return actual !== expected;
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has a distinct calendar letter for each status', () => {
    expect(new Set(Object.values(TRANSLATIONS[language].statusLetter)).size).toBe(5);
  });
});

test.each([
  [1, '1 день'],
  [3, '3 дня'],
  [5, '5 дней'],
  [21, '21 день'],
  [16.5, '16,5 дня'],
])('counts %d days in Russian', (count, expected) => {
  expect(createTestLocalization({ language: 'ru' }).t('common.dayCount', { count })).toBe(expected);
});

test.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [5, 'few'],
  [21, 'many'],
  [100, 'other'],
])('counts %d days in the Arabic form %s', (count, category) => {
  const expected = TRANSLATIONS.ar.common[`dayCount_${category}`].replace(COUNT_PLACEHOLDER, count);

  expect(createTestLocalization({ language: 'ar' }).t('common.dayCount', { count })).toBe(expected);
});

test('keeps i18next syntax in a name as text', () => {
  const name = '$t(common.save) {{count}}';

  expect(createTestLocalization().t('welcome.namedCurrency', { symbol: '₹', name })).toContain(
    name,
  );
});
