import { getNumberConventions } from '../domain/money/getNumberConventions';
import { MINOR_UNITS_PER_UNIT, type MinorUnits } from '../models/fieldSchemas';
import type { Direction } from '../models/Language';

interface MoneyOptions {
  /** `auto` drops the decimals of a whole amount, and `never` rounds to a whole amount. */
  decimals?: 'always' | 'auto' | 'never';
  /** Puts `+` before a positive amount. */
  isSigned?: boolean;
}

/** A formatted amount, split so that its decimals can be styled. */
interface MoneyParts {
  leading: string;
  fraction: string;
  trailing: string;
}

export interface NumberFormatters {
  formatMoney: (amount: MinorUnits, options?: MoneyOptions) => string;
  formatMoneyParts: (amount: MinorUnits, options?: MoneyOptions) => MoneyParts;
  /** The text of an amount field, which `parseAmount` reads back. Null gives an empty field. */
  formatAmountInput: (amount: MinorUnits | null) => string;
  /** For days, hours, percentages and counts. */
  formatNumber: (value: number) => string;
  /** A difference in days or hours, with its sign. */
  formatSignedNumber: (value: number) => string;
}

// Grouping is explicit because it follows the currency, and en-IN data varies between phones.
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const LAKH_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;
const ENDS_WITH_CURRENCY_SIGN = /[$¢£¥৳฿\u20A0-\u20C1]$/;

const NO_BREAK_SPACE = '\u00A0';
const LEFT_TO_RIGHT_MARK = '\u200E';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

function getSign(amount: MinorUnits, isSigned: boolean): string {
  if (amount < 0) return '−';
  return isSigned && amount > 0 ? '+' : '';
}

export function createNumberFormatters(
  locale: string,
  currency: string,
  direction: Direction,
): NumberFormatters {
  const { groupSeparator, decimalSeparator, isSymbolAfterAmount } = getNumberConventions(locale);
  // With dots, a lakh-grouped amount such as 80.01.400 would read as a date.
  const groupBoundary =
    currency === '₹' && groupSeparator === ',' ? LAKH_BOUNDARY : THOUSANDS_BOUNDARY;
  const symbolGap = ENDS_WITH_CURRENCY_SIGN.test(currency) ? '' : NO_BREAK_SPACE;

  function formatDigits(amount: MinorUnits, decimals: MoneyOptions['decimals']) {
    const unitCount = Math.abs(amount) / MINOR_UNITS_PER_UNIT;
    const remainder = Math.abs(amount) % MINOR_UNITS_PER_UNIT;
    const hasFraction = decimals === 'always' || (decimals === 'auto' && remainder > 0);
    const wholeUnitCount = hasFraction ? Math.floor(unitCount) : Math.round(unitCount);
    return {
      whole: String(wholeUnitCount).replace(groupBoundary, groupSeparator),
      fraction: hasFraction ? decimalSeparator + String(remainder).padStart(2, '0') : '',
    };
  }

  function formatMoneyParts(
    amount: MinorUnits,
    { decimals = 'always', isSigned = false }: MoneyOptions = {},
  ): MoneyParts {
    const sign = getSign(amount, isSigned);
    const { whole, fraction } = formatDigits(amount, decimals);
    if (direction === 'rtl') {
      // The isolate keeps sign, symbol and digits in order inside Arabic text. The mark stops an
      // Arabic symbol from pulling the digits into its own run.
      const symbol = currency + LEFT_TO_RIGHT_MARK + symbolGap;
      const leading = LEFT_TO_RIGHT_ISOLATE + (symbolGap ? symbol + sign : sign + symbol) + whole;
      return { leading, fraction, trailing: POP_DIRECTIONAL_ISOLATE };
    }
    return isSymbolAfterAmount
      ? { leading: sign + whole, fraction, trailing: NO_BREAK_SPACE + currency }
      : { leading: sign + currency + symbolGap + whole, fraction, trailing: '' };
  }

  function formatNumber(value: number): string {
    const [whole = '', fraction] = String(value).split('.');
    const groupedWhole = whole.replace(groupBoundary, groupSeparator);
    return fraction ? groupedWhole + decimalSeparator + fraction : groupedWhole;
  }

  return {
    formatMoneyParts,
    formatMoney(amount, options) {
      const { leading, fraction, trailing } = formatMoneyParts(amount, options);
      return leading + fraction + trailing;
    },
    formatAmountInput(amount) {
      if (amount === null) return '';
      const { whole, fraction } = formatDigits(amount, 'auto');
      return whole + fraction;
    },
    formatNumber,
    formatSignedNumber(value) {
      const text = getSign(value, true) + formatNumber(Math.abs(value));
      return direction === 'rtl' ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
    },
  };
}
