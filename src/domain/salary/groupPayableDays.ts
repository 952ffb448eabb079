import type { ClassifiedDay } from '../attendance/classifyDays';
import { groupBy } from '../collections/groupBy';
import { sumBy } from '../collections/sumBy';

const DAY_GROUP_TYPES = [
  'present',
  'half',
  'paidLeave',
  'offDayWork',
  'absent',
  'unpaidLeave',
  'unmarked',
  'beforeJoining',
  'remaining',
] as const;

export interface DayGroup {
  type: (typeof DAY_GROUP_TYPES)[number];
  dayCount: number;
  payableDayCount: number;
}

/** Null for an off day that was not worked. */
function getDayGroupType(day: ClassifiedDay): DayGroup['type'] | null {
  const status = day.record?.status;
  if (day.isOffDay) return status === 'present' || status === 'half' ? 'offDayWork' : null;
  if (status === 'leave') return day.payableFraction > 0 ? 'paidLeave' : 'unpaidLeave';
  if (status) return status;
  if (day.isBeforeJoining) return 'beforeJoining';
  return day.isUnmarked ? 'unmarked' : 'remaining';
}

/** The non-empty groups of `days`. Their `payableDayCount` values sum to that of the period. */
export function groupPayableDays(days: ClassifiedDay[]): DayGroup[] {
  const daysByType = groupBy(days, getDayGroupType);
  return DAY_GROUP_TYPES.flatMap((type) => {
    const groupDays = daysByType.get(type);
    if (!groupDays) return [];
    const payableDayCount = sumBy(groupDays, (day) => day.payableFraction);
    return { type, dayCount: groupDays.length, payableDayCount };
  });
}
