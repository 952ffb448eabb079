import type { SalaryProfile } from '../../models/SalaryProfile';
import type { DayCounts } from '../attendance/countDays';
import { calculatePaidFraction } from './calculatePaidFraction';

/** `payableDayCount` plus both terms equals `paidFraction.paidDayCount`. */
interface PaidDayTerms {
  paidOffDayCount: number;
  /** What a fixed divisor adds to a shorter period, or subtracts from a longer one. */
  lengthCorrection: number;
}

/** Null when earned basic does not use another day-rate basis than the working days. */
export function reconcilePaidDays(profile: SalaryProfile, counts: DayCounts): PaidDayTerms | null {
  if (profile.mode !== 'monthly' || profile.dayRateBasis === 'workingDays') return null;

  const uncorrectedDayCount =
    profile.dayRateBasis === 'fixed26'
      ? counts.payableDayCount
      : calculatePaidFraction({ ...profile, dayRateBasis: 'calendarDays' }, counts).paidDayCount;
  return {
    paidOffDayCount: uncorrectedDayCount - counts.payableDayCount,
    lengthCorrection: calculatePaidFraction(profile, counts).paidDayCount - uncorrectedDayCount,
  };
}
