import { MAX_PERCENT } from '../../models/fieldSchemas';
import { parseHundredths, type NumberResult } from './parseHundredths';

/** Turkish writes the sign first. */
const PERCENT_SIGN = /^[%٪]|[%٪]$/;

/** Returns a percentage from 0 to 100 with at most two decimals. */
export function parsePercent(text: string, locale: string): NumberResult {
  const result = parseHundredths(text, locale, {
    maxHundredths: MAX_PERCENT * 100,
    unitPattern: PERCENT_SIGN,
  });
  return result.ok ? { ok: true, value: result.value / 100 } : result;
}
