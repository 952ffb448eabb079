import type { SalaryProfile } from '../../models/SalaryProfile';
import type { DayCounts } from '../attendance/countDays';
import type { PaidFraction } from './SalaryBreakdown';

const FULLY_PAID: PaidFraction = { paidDayCount: 1, divisor: 1 };

/** The number of days by which the monthly basic is divided. */
function getDayRateDivisor(basis: SalaryProfile['dayRateBasis'], counts: DayCounts): number {
  const divisors = {
    workingDays: counts.workingDayCount,
    calendarDays: counts.calendarDayCount,
    fixed30: 30,
    fixed26: 26,
  };
  return divisors[basis];
}

/**
 * The divisor differs from the days that can be worked, so neither adding nor subtracting suits a
 * whole month. Adding pays nothing for no attendance, and subtracting pays exactly the basic for
 * full attendance. Each is used for its own half of the range.
 */
function countPaidDays(counts: DayCounts, divisor: number, areOffDaysPaid: boolean): number {
  const { workingDayCount, payableDayCount } = counts;
  const elapsedOffDayCount = areOffDaysPaid ? counts.elapsedOffDayCount : 0;
  const pendingOffDayCount = areOffDaysPaid ? counts.offDayCount - elapsedOffDayCount : 0;
  const addOffDays = (dayCount: number) => dayCount + Math.min(elapsedOffDayCount, dayCount);

  const midpoint = workingDayCount / 2;
  if (payableDayCount <= midpoint) return addOffDays(payableDayCount);

  const unpaidDayCount = workingDayCount - payableDayCount;
  return Math.max(divisor - unpaidDayCount - pendingOffDayCount, addOffDays(midpoint));
}

export function calculatePaidFraction(profile: SalaryProfile, counts: DayCounts): PaidFraction {
  if (profile.mode === 'fixed') return FULLY_PAID;
  if (profile.mode === 'daily' || profile.dayRateBasis === 'workingDays') {
    return { paidDayCount: counts.payableDayCount, divisor: counts.workingDayCount };
  }
  const divisor = getDayRateDivisor(profile.dayRateBasis, counts);
  const areOffDaysPaid = profile.dayRateBasis !== 'fixed26';
  return { paidDayCount: countPaidDays(counts, divisor, areOffDaysPaid), divisor };
}
