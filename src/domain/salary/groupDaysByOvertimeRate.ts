import type { MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { isOffDayOrHoliday } from '../attendance/isOffDayOrHoliday';
import { sumBy } from '../collections/sumBy';

/** The days that share one overtime rate. */
export interface OvertimeGroup {
  type: 'overtime' | 'offDayOvertime';
  days: ClassifiedDay[];
  ratePerHour: MinorUnits;
  /** The total of `otHours` over `days`. */
  hours: number;
}

function createGroup(
  type: OvertimeGroup['type'],
  days: ClassifiedDay[],
  ratePerHour: MinorUnits,
): OvertimeGroup {
  return { type, days, ratePerHour, hours: sumBy(days, (day) => day.record?.otHours ?? 0) };
}

export function groupDaysByOvertimeRate(
  days: ClassifiedDay[],
  { otRatePerHour, offDayOtRatePerHour }: SalaryProfile,
): OvertimeGroup[] {
  if (offDayOtRatePerHour === null) return [createGroup('overtime', days, otRatePerHour)];

  const regularDays = days.filter((day) => !isOffDayOrHoliday(day));
  return [
    createGroup('overtime', regularDays, otRatePerHour),
    createGroup('offDayOvertime', days.filter(isOffDayOrHoliday), offDayOtRatePerHour),
  ];
}
