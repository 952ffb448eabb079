import { getNumberConventions } from './getNumberConventions';
import { ARABIC_DECIMAL_SEPARATOR, normalizeNumberText } from './normalizeNumberText';

type NumberError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'misplacedSeparator'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'tooLarge';

export type NumberResult = { ok: true; value: number } | { ok: false; error: NumberError };

interface NumberRules {
  maxHundredths: number;
  /** Matches the unit, such as a currency symbol, where it may surround the number. */
  unitPattern?: RegExp;
}

const MAX_TEXT_LENGTH = 64;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([., ])(\d{2}\1)+\d{3}$/;
/** `1,234` or `1.234`: thousands in one locale, three decimals in another. */
const LOCALE_DEPENDENT_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

function reject(error: NumberError): NumberResult {
  return { ok: false, error };
}

/** The last `.` or `,` is the decimal separator, unless it repeats and therefore groups digits. */
function splitAtDecimalSeparator(numberText: string): [whole: string, fraction: string] {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const isDecimalSeparator = index >= 0 && numberText.indexOf(numberText.charAt(index)) === index;
  return isDecimalSeparator
    ? [numberText.slice(0, index), numberText.slice(index + 1)]
    : [numberText, ''];
}

function combineParts(whole: string, fraction: string, maxHundredths: number): NumberResult {
  const isWholeValid =
    /^\d*$/.test(whole) || THOUSANDS_GROUPING.test(whole) || INDIAN_GROUPING.test(whole);
  if (!isWholeValid || /\D/.test(fraction)) return reject('misplacedSeparator');
  if (fraction.length > 2) return reject('tooManyDecimals');

  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return value > maxHundredths ? reject('tooLarge') : { ok: true, value };
}

/** Parses a typed or pasted non-negative decimal into an integer count of hundredths. */
export function parseHundredths(
  text: string,
  locale: string,
  { maxHundredths, unitPattern }: NumberRules,
): NumberResult {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return reject(/^\d/.test(trimmedText) ? 'tooLarge' : 'notANumber');
  }
  const normalizedText = normalizeNumberText(trimmedText);
  if (normalizedText === '') return reject('empty');

  const numberText = unitPattern ? normalizedText.replace(unitPattern, '').trim() : normalizedText;
  if (!/\d/.test(numberText)) return reject('notANumber');
  if (/^[-−–(]|\d[-−]$/.test(numberText)) return reject('negative');
  if (/[^\d., ]/.test(numberText)) return reject('notANumber');

  const separator = LOCALE_DEPENDENT_NUMBER.exec(numberText)?.[1];
  if (separator === undefined || text.includes(ARABIC_DECIMAL_SEPARATOR))
    return combineParts(...splitAtDecimalSeparator(numberText), maxHundredths);

  const { groupSeparator, decimalSeparator } = getNumberConventions(locale);
  if (separator === groupSeparator) return combineParts(numberText, '', maxHundredths);
  return reject(separator === decimalSeparator ? 'tooManyDecimals' : 'ambiguousSeparator');
}
