import { LANGUAGES } from '../../models/Language';
import { parseAmount } from './parseAmount';

test.each([
  ['30000', 'en', 30_000_00],
  ['30,000', 'en', 30_000_00],
  ['1,23,456.50', 'en', 123_456_50],
  ['12,34,567', 'hi', 1_234_567_00],
  ['1.234,56', 'de', 1_234_56],
  ['1.234', 'de', 1_234_00],
  ['1.234', 'es', 1_234_00],
  ['1,234', 'es-MX', 1_234_00],
  ['1,234.56', 'de', 1_234_56],
  ['1’234.50', 'de-CH', 1_234_50],
  ['5.000.000', 'id', 5_000_000_00],
  ['1 234,5', 'fr', 1_234_50],
  ['1\u202F234,5', 'fr', 1_234_50],
  ['30\u00A0000', 'ru', 30_000_00],
  ['٣٠٬٠٠٠٫٥', 'ar', 30_000_50],
  ['30,000', 'ar-EG', 30_000_00],
  ['۱۲۳', 'ar', 123_00],
  ['३०,०००', 'hi', 30_000_00],
  ['３０，０００．５', 'ja', 30_000_50],
  ['  450 ', 'en', 450_00],
  ['0', 'en', 0],
  ['0.07', 'en', 7],
  ['19.99', 'en', 19_99],
  ['.5', 'en', 50],
  ['12.', 'en', 12_00],
  ['99,999,999', 'en', 99_999_999_00],
])('reads %j in %s', (text, locale, value) => {
  expect(parseAmount(text, locale)).toEqual({ ok: true, value });
});

test.each([
  ['₹30,000', 'en'],
  ['₹ 30,000.00', 'en'],
  ['Rs. 30,000/-', 'en'],
  ['Rs.30000', 'en'],
  ['INR 30,000', 'en'],
  ['US$30,000', 'en'],
  ['30.000,00 €', 'de'],
  ['30.000,- €', 'de'],
  ['R$ 30.000', 'pt'],
  ['Rp30.000', 'id'],
  ['30 000 руб.', 'ru'],
  ['30.000 TL', 'tr'],
  ['￥30,000', 'ja'],
  ['30,000円', 'ja'],
  ['\u200F30,000 ر.س.\u200F', 'ar'],
])('drops the currency in %j', (text, locale) => {
  expect(parseAmount(text, locale)).toEqual({ ok: true, value: 30_000_00 });
});

test('drops a custom currency symbol', () => {
  expect(parseAmount('KSh 1,500', 'en', 'KSh')).toEqual({ ok: true, value: 1_500_00 });
});

describe.each(['12,5', '12.5'])('%s', (text) => {
  test.each(LANGUAGES)('means 12.50 in %s', (language) => {
    expect(parseAmount(text, language)).toEqual({ ok: true, value: 12_50 });
  });
});

test.each([
  ['', 'en', 'empty'],
  ['   ', 'en', 'empty'],
  ['abc', 'en', 'notANumber'],
  ['₹', 'en', 'notANumber'],
  ['30k', 'en', 'notANumber'],
  ['1e5', 'en', 'notANumber'],
  ['3万', 'ja', 'notANumber'],
  ['-5', 'en', 'negative'],
  ['−₹5', 'en', 'negative'],
  ['₹-5', 'en', 'negative'],
  ['(500)', 'en', 'negative'],
  ['1.2.3', 'en', 'misplacedSeparator'],
  ['1,2,3', 'en', 'misplacedSeparator'],
  ['12 5', 'fr', 'misplacedSeparator'],
  ['1,234.567,8', 'en', 'misplacedSeparator'],
  ['1.234', 'fr', 'ambiguousSeparator'],
  ['1.234', 'en', 'tooManyDecimals'],
  ['1,234', 'de', 'tooManyDecimals'],
  ['0,125', 'en', 'tooManyDecimals'],
  ['1,234.567', 'en', 'tooManyDecimals'],
  ['١٫٢٣٤', 'de', 'tooManyDecimals'],
  ['100000000', 'en', 'tooLarge'],
  ['99,999,999.01', 'en', 'tooLarge'],
])('refuses %j in %s as %s', (text, locale, error) => {
  expect(parseAmount(text, locale)).toEqual({ ok: false, error });
});

test('refuses a million digits', () => {
  expect(parseAmount('9'.repeat(1_000_000), 'en')).toEqual({ ok: false, error: 'tooLarge' });
});
