import fc from 'fast-check';
import { parseAmount } from '../domain/money/parseAmount';
import { CURRENCIES } from '../models/currencies';
import { MAX_AMOUNT } from '../models/fieldSchemas';
import { getDirection, LANGUAGES } from '../models/Language';
import { createNumberFormatters } from './createNumberFormatters';

const { formatMoney } = createNumberFormatters('en-IN', '₹', 'ltr');

test.each([
  ['en-IN', '₹', '₹12,34,567.50'],
  ['en-US', '₹', '₹12,34,567.50'],
  ['en-IN', '$', '$1,234,567.50'],
  ['de-DE', '€', '1.234.567,50\u00A0€'],
  ['de-DE', '₹', '1.234.567,50\u00A0₹'],
  ['fr-FR', '€', '1\u202F234\u202F567,50\u00A0€'],
  ['es-ES', '€', '1.234.567,50\u00A0€'],
  ['es-MX', '$', '$1,234,567.50'],
  ['id-ID', 'Rp', 'Rp\u00A01.234.567,50'],
])('formats money in %s with %s', (locale, currency, expected) => {
  expect(createNumberFormatters(locale, currency, 'ltr').formatMoney(1_234_567_50)).toBe(expected);
});

test('isolates an amount with Latin digits inside Arabic text', () => {
  expect(createNumberFormatters('ar-EG', '$', 'rtl').formatMoney(-1_250_00)).toBe(
    '\u2066−$\u200E1,250.00\u2069',
  );
});

test('keeps the sign beside the digits after an Arabic currency abbreviation', () => {
  expect(createNumberFormatters('ar-SA', 'ر.س', 'rtl').formatMoney(-1_250_00)).toContain(
    '−1,250.00',
  );
});

test.each([
  [30_000_00, { decimals: 'auto' }, '₹30,000'],
  [30_000_05, { decimals: 'auto' }, '₹30,000.05'],
  [23_086_50, { decimals: 'never' }, '₹23,087'],
  [600_00, { isSigned: true }, '+₹600.00'],
  [-600_00, {}, '−₹600.00'],
])('formats %i with %j', (amount, options, expected) => {
  expect(formatMoney(amount, options)).toBe(expected);
});

test('formats a day count with the decimal separator of the language', () => {
  expect(createNumberFormatters('de', '€', 'ltr').formatNumber(16.5)).toBe('16,5');
});

test('parseAmount reads back every formatted amount', () => {
  const property = fc.property(
    fc.constantFrom(...LANGUAGES),
    fc.constantFrom('IN', 'US', 'DE', 'AT', 'CH', 'MX', 'BR', 'PT', 'CA', 'ZA', 'EG', 'MA'),
    fc.constantFrom(...CURRENCIES),
    fc.nat(MAX_AMOUNT),
    (language, region, { symbol }, amount) => {
      const locale = `${language}-${region}`;
      const text = createNumberFormatters(locale, symbol, getDirection(language)).formatMoney(
        amount,
        { decimals: 'auto' },
      );

      expect(parseAmount(text, locale)).toEqual({ ok: true, value: amount });
    },
  );

  fc.assert(property, { seed: 20270109, numRuns: 1000 });
});
