import type { ClassifiedDay } from '../attendance/classifyDays';

/** Working days lost to leave. Leave on an off day costs nothing, and is not counted. */
export function countUnpaidLeaveDays(days: ClassifiedDay[]): number {
  return days.filter(
    ({ record, isOffDay, payableFraction }) =>
      record?.status === 'leave' && !isOffDay && payableFraction === 0,
  ).length;
}
