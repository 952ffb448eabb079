import type { MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from './classifyDays';
import { isOffDayOrHoliday } from './isOffDayOrHoliday';

/** The hourly rate of the overtime on `day`. */
export function getOvertimeRate(
  { otRatePerHour, offDayOtRatePerHour }: SalaryProfile,
  day: Pick<ClassifiedDay, 'isOffDay' | 'record'>,
): MinorUnits {
  return isOffDayOrHoliday(day) ? (offDayOtRatePerHour ?? otRatePerHour) : otRatePerHour;
}
