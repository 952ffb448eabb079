import { sumBy } from '../collections/sumBy';
import type { ClassifiedDay } from './classifyDays';

export interface DayCounts {
  calendarDayCount: number;
  workingDayCount: number;
  offDayCount: number;
  /** Off days from `joinDate` through today. */
  elapsedOffDayCount: number;
  presentDayCount: number;
  halfDayCount: number;
  /** Marked absences only. */
  absentDayCount: number;
  /** Every leave record, paid or not. */
  leaveDayCount: number;
  /** Leave and holidays that add to `payableDayCount`. */
  paidLeaveDayCount: number;
  futurePaidLeaveDayCount: number;
  unmarkedDayCount: number;
  payableDayCount: number;
  otHours: number;
}

function isPaidLeaveDay(day: ClassifiedDay): boolean {
  return day.record?.status === 'leave' && day.payableFraction > 0;
}

export function countDays(days: ClassifiedDay[]): DayCounts {
  const countWhere = (predicate: (day: ClassifiedDay) => boolean) => days.filter(predicate).length;
  return {
    calendarDayCount: days.length,
    workingDayCount: countWhere((day) => !day.isOffDay),
    offDayCount: countWhere((day) => day.isOffDay),
    elapsedOffDayCount: countWhere((day) => day.isOffDay && !day.isFuture && !day.isBeforeJoining),
    presentDayCount: countWhere((day) => day.record?.status === 'present'),
    halfDayCount: countWhere((day) => day.record?.status === 'half'),
    absentDayCount: countWhere((day) => day.record?.status === 'absent'),
    leaveDayCount: countWhere((day) => day.record?.status === 'leave'),
    paidLeaveDayCount: countWhere(isPaidLeaveDay),
    futurePaidLeaveDayCount: countWhere((day) => day.isFuture && isPaidLeaveDay(day)),
    unmarkedDayCount: countWhere((day) => day.isUnmarked),
    payableDayCount: sumBy(days, (day) => day.payableFraction),
    otHours: sumBy(days, (day) => day.record?.otHours ?? 0),
  };
}
