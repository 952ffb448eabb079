import { createTestLocalization } from '../../test/createTestLocalization';

test.each([
  ['en', 'Saturday, 6 February'],
  ['de', 'Samstag, 6. Februar'],
  ['es', 'Sábado, 6 de febrero'],
  ['fr', 'Samedi 6 février'],
  ['ru', 'Суббота, 6 февраля'],
  ['tr', '6 Şubat Cumartesi'],
  ['ar', 'السبت، 6 فبراير'],
])('formats a day title in %s', (language, expected) => {
  expect(createTestLocalization({ language }).formatDayTitle('2027-02-06')).toBe(expected);
});

test('leaves a French month in lower case for use in a sentence', () => {
  expect(createTestLocalization({ language: 'fr' }).formatMonth('2027-02')).toBe('février 2027');
});

test('capitalizes a French month that stands alone', () => {
  expect(createTestLocalization({ language: 'fr' }).formatMonthTitle('2027-02')).toBe(
    'Février 2027',
  );
});

test.each([
  ['en', '7:05 pm'],
  ['de', '19:05'],
])('formats a time in %s', (language, expected) => {
  expect(createTestLocalization({ language }).formatTime('19:05')).toBe(expected);
});

test('formats a numeric date by the setting, with Latin digits', () => {
  const { formatDate } = createTestLocalization({ language: 'hi', dateFormat: 'yyyy/MM/dd' });

  expect(formatDate('2027-02-06', 'numeric')).toBe('2027/02/06');
});
