import { parsePercent } from './parsePercent';

test.each([
  ['12', 'en', 12],
  ['0,75', 'en', 0.75],
  ['8.33 %', 'de', 8.33],
  ['%12', 'tr', 12],
  ['١٢٪', 'ar', 12],
  ['100', 'en', 100],
])('reads %j in %s', (text, locale, value) => {
  expect(parsePercent(text, locale)).toEqual({ ok: true, value });
});

test.each([
  ['100.01', 'tooLarge'],
  ['-1', 'negative'],
  ['₹12', 'notANumber'],
])('refuses %j as %s', (text, error) => {
  expect(parsePercent(text, 'en')).toEqual({ ok: false, error });
});
