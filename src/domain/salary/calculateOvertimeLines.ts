import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { scaleAmount } from '../money/scaleAmount';
import { groupDaysByOvertimeRate } from './groupDaysByOvertimeRate';
import type { SalaryLine } from './SalaryBreakdown';

/** One line for each rate at which `days` have overtime. */
export function calculateOvertimeLines(
  profile: SalaryProfile,
  days: ClassifiedDay[],
): SalaryLine[] {
  return groupDaysByOvertimeRate(days, profile)
    .filter(({ hours }) => hours > 0)
    .map(({ type, hours, ratePerHour }) => ({
      type,
      hours,
      ratePerHour,
      amount: scaleAmount(ratePerHour, hours),
    }));
}
