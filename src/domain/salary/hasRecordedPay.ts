import type { PayMonth } from './summarizePayMonth';

/** False for a month in which the app was not used, whose estimate is only its fixed allowances. */
export function hasRecordedPay({ attendance, adjustments, estimate }: PayMonth): boolean {
  if (!estimate) return false;
  const isFixed = estimate.revision.profile.mode === 'fixed';
  return isFixed || attendance.length > 0 || adjustments.length > 0;
}
