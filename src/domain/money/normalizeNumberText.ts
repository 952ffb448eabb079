/** Unlike `.` and `,`, it never groups thousands. */
export const ARABIC_DECIMAL_SEPARATOR = '٫';

/** Arabic-Indic, Persian and Devanagari. */
const DIGIT_SETS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';
const NON_LATIN_DIGIT = new RegExp(`[${DIGIT_SETS}]`, 'g');
const INVISIBLE_MARK = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/**
 * Rewrites digits as Latin, and each separator that can only group thousands as a space. NFKC
 * covers full-width characters and no-break spaces.
 */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARK, '')
    .replace(NON_LATIN_DIGIT, (digit) => String(DIGIT_SETS.indexOf(digit) % 10))
    .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/،/g, ',')
    .replace(/[\s٬'’]+/g, ' ')
    .trim();
}
