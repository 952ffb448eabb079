import type { ClassifiedDay } from './classifyDays';

/** Whether `offDayOtRatePerHour`, if set, applies to the day's overtime. */
export function isOffDayOrHoliday(day: Pick<ClassifiedDay, 'isOffDay' | 'record'>): boolean {
  return day.isOffDay || (day.record?.status === 'leave' && day.record.leaveType === 'holiday');
}
