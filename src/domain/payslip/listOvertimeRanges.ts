import type { AttendanceMark } from '../../models/AttendanceDay';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { createMark } from '../attendance/createMark';
import { groupDaysByOvertimeRate, type OvertimeGroup } from '../salary/groupDaysByOvertimeRate';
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
    const mark = record ?? createMark(date, 'absent');
    return rateDays.includes(day)
      ? { ...mark, otHours: day === rateDays[0] ? totalHours : 0 }
      : mark;
  });
}

function buildRange(days: ClassifiedDay[], group: OvertimeGroup): QuantityRange {
  const { type, ratePerHour, hours: recordedHours } = group;
  return {
    min: -recordedHours,
    max: MAX_UNRECORDED_HOURS,
    buildAttendance: (hours) => setTotalHours(days, group.days, recordedHours + hours),
    buildCause: (hours) => ({ type, hours, recordedHours, ratePerHour }),
  };
}

/** For each overtime rate above zero, the range by which its hours can change. */
export function listOvertimeRanges(days: ClassifiedDay[], profile: SalaryProfile): QuantityRange[] {
  return groupDaysByOvertimeRate(days, profile)
    .filter((group) => group.ratePerHour > 0 && group.days.length > 0)
    .map((group) => buildRange(days, group));
}
