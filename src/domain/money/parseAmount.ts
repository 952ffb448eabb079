import { CURRENCIES } from '../../models/currencies';
import { MAX_AMOUNT } from '../../models/fieldSchemas';
import { parseHundredths, type NumberResult } from './parseHundredths';

// Only known names are dropped: the letters in `30k` or `5 jt` change the value.
const CURRENCY_NAMES = [
  ...CURRENCIES.flatMap(({ code, symbol }) => [code, symbol]),
  ...['Rs', 'रु', 'रू', 'руб', 'TL', 'CHF', 'MXN', 'CNY', 'RMB', 'kr', 'zł', '円', '元', 'ریال'],
];
/** With an optional country prefix, as in `US$`. */
const CURRENCY_SIGN = '[a-z]{0,2}[$¢£¥৳฿\\u20A0-\\u20C1]';
/** `/-` closes a whole amount on Indian bills, and `,-` on German and Indonesian ones. */
const WHOLE_AMOUNT_SUFFIX = '[/,]-';

function createCurrencyPattern(names: string[]): RegExp {
  const escapedNames = names.map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  const currency = `(?:${CURRENCY_SIGN}|(?:${escapedNames.join('|')})\\.?)`;
  return new RegExp(`^${currency}|(?:${WHOLE_AMOUNT_SUFFIX})? ?${currency}?$`, 'gi');
}

/**
 * Returns minor units. `locale` is a language tag such as `de` or `es-MX`. `currencySymbol` is the
 * user's own symbol, accepted beside the common ones.
 */
export function parseAmount(text: string, locale: string, currencySymbol?: string): NumberResult {
  const names = currencySymbol ? [...CURRENCY_NAMES, currencySymbol] : CURRENCY_NAMES;
  return parseHundredths(text, locale, {
    maxHundredths: MAX_AMOUNT,
    unitPattern: createCurrencyPattern(names),
  });
}
