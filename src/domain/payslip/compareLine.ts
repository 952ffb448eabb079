import { MINOR_UNITS_PER_UNIT } from '../../models/fieldSchemas';
import type { Payslip } from '../../models/Payslip';
import type { SalaryBreakdown } from '../salary/SalaryBreakdown';

export const PAYSLIP_LINES = [
  'net',
  'payableDayCount',
  'earnedBasic',
  'otPay',
  'gross',
  'pf',
  'esic',
] as const;

export type PayslipLine = (typeof PAYSLIP_LINES)[number];

export interface LineComparison {
  estimatedValue: number;
  /** The payslip's value minus `estimatedValue`. */
  difference: number;
  /** Amounts match within one currency unit. Day counts must be equal. */
  isMatch: boolean;
}

/** A payslip prints either the payable days or the days that its day-rate basis pays. */
function getClosestDayCount(breakdown: SalaryBreakdown, dayCount: number): number {
  const { payableDayCount, earningLines } = breakdown;
  const paidDayCount =
    earningLines.find((line) => line.type === 'monthlyBasic')?.paidDayCount ?? payableDayCount;
  const isPaidCloser = Math.abs(dayCount - paidDayCount) < Math.abs(dayCount - payableDayCount);
  return isPaidCloser ? paidDayCount : payableDayCount;
}

export function compareLine(
  line: PayslipLine,
  value: number,
  breakdown: SalaryBreakdown,
): LineComparison {
  if (line === 'payableDayCount') {
    const estimatedValue = getClosestDayCount(breakdown, value);
    // `value` has up to two decimals, which binary subtraction does not preserve.
    const difference = Number((value - estimatedValue).toFixed(2));
    return { estimatedValue, difference, isMatch: difference === 0 };
  }
  const estimatedValue = breakdown[line];
  const difference = value - estimatedValue;
  return { estimatedValue, difference, isMatch: Math.abs(difference) <= MINOR_UNITS_PER_UNIT };
}

/** Whether `breakdown` matches each of `figures` that is not null. */
export function matchesAllLines(
  figures: Pick<Payslip, PayslipLine>,
  breakdown: SalaryBreakdown,
): boolean {
  return PAYSLIP_LINES.every((line) => {
    const value = figures[line];
    return value === null || compareLine(line, value, breakdown).isMatch;
  });
}
