import type { AttendanceMark, AttendanceStatus } from '../../models/AttendanceDay';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { ClassifiedDay } from '../attendance/classifyDays';
import { sumBy } from '../collections/sumBy';
import type { QuantityRange } from './searchHalfSteps';

function getStatusOfFraction(payableFraction: number): AttendanceStatus {
  if (payableFraction === 0) return 'absent';
  return payableFraction === 1 ? 'present' : 'half';
}

/** Whether another status changes the day's payable fraction, and not its overtime rate. */
function isAdjustable({ isOffDay, record }: ClassifiedDay, profile: SalaryProfile): boolean {
  if (isOffDay) return profile.offDayWorkPolicy === 'extraDay';
  return record?.leaveType !== 'holiday' || record.otHours === 0;
}

/** The marks of `days` with `dayCount` more payable days, or fewer if it is negative. */
function shiftPayableDays(
  days: ClassifiedDay[],
  profile: SalaryProfile,
  dayCount: number,
): AttendanceMark[] {
  const marks: AttendanceMark[] = [];
  let remainingDayCount = dayCount;
  for (const day of days) {
    const { date, record, payableFraction } = day;
    const fraction = Math.min(Math.max(payableFraction + remainingDayCount, 0), 1);
    if (fraction !== payableFraction && isAdjustable(day, profile)) {
      const status = getStatusOfFraction(fraction);
      marks.push({ date, status, leaveType: null, otHours: record?.otHours ?? 0 });
      remainingDayCount -= fraction - payableFraction;
    } else if (record) {
      marks.push(record);
    }
  }
  return marks;
}

/** The range by which the payable days can change. Empty in fixed mode, which ignores them. */
export function listDayRanges(days: ClassifiedDay[], profile: SalaryProfile): QuantityRange[] {
  if (profile.mode === 'fixed') return [];

  const recordedDayCount = sumBy(days, (day) => day.payableFraction);
  const adjustableDays = days.filter((day) => isAdjustable(day, profile));
  const removableDayCount = sumBy(adjustableDays, (day) => day.payableFraction);
  return [
    {
      min: -removableDayCount,
      max: adjustableDays.length - removableDayCount,
      buildAttendance: (dayCount) => shiftPayableDays(days, profile, dayCount),
      buildCause: (dayCount) => ({ type: 'days', dayCount, recordedDayCount }),
    },
  ];
}
