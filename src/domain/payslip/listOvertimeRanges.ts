import type { AttendanceMark } from '../../models/AttendanceDay';
import type { MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { sumBy } from '../collections/sumBy';
import { isOffDayOrHoliday } from '../salary/calculateOvertimeLines';
import type { QuantityRange } from './searchHalfSteps';

/** Beyond this, a match with overtime that was never recorded is more likely a coincidence. */
const MAX_UNRECORDED_HOURS = 60;

/** The engine prices only the total of each rate, so the first of `rateDays` carries all of it. */
function setTotalHours(
  days: ClassifiedDay[],
  rateDays: ClassifiedDay[],
  totalHours: number,
): AttendanceMark[] {
  return days.map((day) => {
    const { date, record } = day;
    const mark = record ?? { date, status: 'absent', leaveType: null, otHours: 0 };
    return rateDays.includes(day)
      ? { ...mark, otHours: day === rateDays[0] ? totalHours : 0 }
      : mark;
  });
}

/** For each overtime rate above zero, the range by which its hours can change. */
export function listOvertimeRanges(
  days: ClassifiedDay[],
  { otRatePerHour, offDayOtRatePerHour }: SalaryProfile,
): QuantityRange[] {
  function listRateRanges(
    type: 'overtime' | 'offDayOvertime',
    rateDays: ClassifiedDay[],
    ratePerHour: MinorUnits,
  ): QuantityRange[] {
    if (ratePerHour === 0 || rateDays.length === 0) return [];
    const recordedHours = sumBy(rateDays, (day) => day.record?.otHours ?? 0);
    return [
      {
        min: -recordedHours,
        max: MAX_UNRECORDED_HOURS,
        buildAttendance: (hours) => setTotalHours(days, rateDays, recordedHours + hours),
        buildCause: (hours) => ({ type, hours, recordedHours, ratePerHour }),
      },
    ];
  }

  if (offDayOtRatePerHour === null) return listRateRanges('overtime', days, otRatePerHour);
  const regularDays = days.filter((day) => !isOffDayOrHoliday(day));
  return [
    ...listRateRanges('overtime', regularDays, otRatePerHour),
    ...listRateRanges('offDayOvertime', days.filter(isOffDayOrHoliday), offDayOtRatePerHour),
  ];
}
