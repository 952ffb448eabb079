import type { AttendanceMark } from '../../models/AttendanceDay';
import type { DateRange, IsoDate } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { DAYS_PER_WEEK, getDayOfMonth, getWeekday } from '../dates/isoDates';
import { listDates } from '../dates/isoMonths';

export type AttendanceRules = Pick<
  SalaryProfile,
  'weeklyOffs' | 'alternateOffDayRule' | 'joinDate' | 'paidLeave' | 'offDayWorkPolicy'
>;

export interface ClassifiedDay<Mark extends AttendanceMark = AttendanceMark> {
  date: IsoDate;
  weekday: number;
  record: Mark | null;
  isOffDay: boolean;
  isFuture: boolean;
  isBeforeJoining: boolean;
  /** A working day before today, and not before `joinDate`, that has no record. */
  isUnmarked: boolean;
  /** The day's contribution to `payableDayCount`: 0, 0.5 or 1. */
  payableFraction: number;
}

function isOffDate(date: IsoDate, weekday: number, rules: AttendanceRules): boolean {
  if (rules.weeklyOffs.includes(weekday)) return true;
  if (rules.alternateOffDayRule?.weekday !== weekday) return false;
  const occurrence = Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
  return rules.alternateOffDayRule.occurrences.includes(occurrence);
}

function getPayableFraction(
  record: AttendanceMark | null,
  isOffDay: boolean,
  rules: AttendanceRules,
): number {
  if (record === null || record.status === 'absent') return 0;
  if (record.status === 'leave') {
    const isPaid = record.leaveType ? record.leaveType !== 'unpaid' : rules.paidLeave;
    return isPaid && !isOffDay ? 1 : 0;
  }
  if (isOffDay && rules.offDayWorkPolicy === 'overtimeOnly') return 0;
  return record.status === 'half' ? 0.5 : 1;
}

/** One entry for each day of `range`, in order. Records outside `range` are ignored. */
export function classifyDays<Mark extends AttendanceMark>(
  range: DateRange,
  attendance: readonly Mark[],
  rules: AttendanceRules,
  today: IsoDate,
): ClassifiedDay<Mark>[] {
  const recordsByDate = new Map(attendance.map((record) => [record.date, record]));
  const startWeekday = getWeekday(range.start);

  return listDates(range).map((date, index) => {
    const weekday = (startWeekday + index) % DAYS_PER_WEEK;
    const record = recordsByDate.get(date) ?? null;
    const isOffDay = isOffDate(date, weekday, rules);
    const isBeforeJoining = rules.joinDate !== null && date < rules.joinDate;
    return {
      date,
      weekday,
      record,
      isOffDay,
      isFuture: date > today,
      isBeforeJoining,
      isUnmarked: record === null && !isOffDay && !isBeforeJoining && date < today,
      payableFraction: getPayableFraction(record, isOffDay, rules),
    };
  });
}
