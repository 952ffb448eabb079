import { getCategoryNameKey } from './getCategoryNameKey';

test.each([
  ['case', 'Food', 'fOOD'],
  ['Cyrillic case', 'Еда', 'ЕДА'],
  ['the case of a dotted Turkish I', 'İlaç', 'ilaç'],
  ['the case of a dotless Turkish I', 'ALIŞVERİŞ', 'alışveriş'],
  ['the case of ß', 'Spaß', 'SPASS'],
  ['outer spaces', 'Food', ' Food\u00A0'],
  ['repeated spaces', 'Eating out', 'Eating  out'],
  ['Unicode composition', 'Caf\u00E9', 'Cafe\u0301'],
  ['character width', 'ＡＴＭ', 'ATM'],
])('gives one key to names that differ in %s', (_difference, firstName, secondName) => {
  expect(getCategoryNameKey(firstName)).toBe(getCategoryNameKey(secondName));
});

test('keeps an accent, which can change a word', () => {
  expect(getCategoryNameKey('Avó')).toBe('avó');
});
