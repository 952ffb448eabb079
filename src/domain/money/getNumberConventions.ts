export interface NumberConventions {
  groupSeparator: string;
  decimalSeparator: string;
  isSymbolAfterAmount: boolean;
}

// iOS ignores the `numberingSystem` option, so Latin digits need a locale that defaults to them.
const ARABIC_WITHOUT_LATIN_DIGITS = /^ar(?!-(MA|DZ|TN|LY))/;

/** Read from formatted samples, because Hermes on iOS has no `formatToParts`. */
export function getNumberConventions(locale: string): NumberConventions {
  const latinDigitLocale = ARABIC_WITHOUT_LATIN_DIGITS.test(locale) ? 'en' : locale;
  const separators = new Intl.NumberFormat(latinDigitLocale).format(12345.6).replace(/\d/g, '');
  const price = new Intl.NumberFormat(latinDigitLocale, {
    style: 'currency',
    currency: 'EUR',
  }).format(1);
  return {
    groupSeparator: separators.charAt(0),
    decimalSeparator: separators.charAt(1),
    isSymbolAfterAmount: price.startsWith('1'),
  };
}
