import type { MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { sumBy } from '../collections/sumBy';
import { scaleAmount } from '../money/scaleAmount';
import type { SalaryLine } from './SalaryBreakdown';

/** Whether `offDayOtRatePerHour`, if set, applies to the day's overtime. */
export function isOffDayOrHoliday(day: Pick<ClassifiedDay, 'isOffDay' | 'record'>): boolean {
  return day.isOffDay || (day.record?.status === 'leave' && day.record.leaveType === 'holiday');
}

/** Empty when `days` have no overtime. */
function priceOvertime(
  type: 'overtime' | 'offDayOvertime',
  days: ClassifiedDay[],
  ratePerHour: MinorUnits,
): SalaryLine[] {
  const hours = sumBy(days, (day) => day.record?.otHours ?? 0);
  return hours > 0 ? [{ type, hours, ratePerHour, amount: scaleAmount(ratePerHour, hours) }] : [];
}

export function calculateOvertimeLines(
  { otRatePerHour, offDayOtRatePerHour }: SalaryProfile,
  days: ClassifiedDay[],
): SalaryLine[] {
  if (offDayOtRatePerHour === null) return priceOvertime('overtime', days, otRatePerHour);
  const regularDays = days.filter((day) => !isOffDayOrHoliday(day));
  return [
    ...priceOvertime('overtime', regularDays, otRatePerHour),
    ...priceOvertime('offDayOvertime', days.filter(isOffDayOrHoliday), offDayOtRatePerHour),
  ];
}
