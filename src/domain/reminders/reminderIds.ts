import { listWeekdays } from '../dates/isoDates';

/** The identifier carries the weekday, because a background task gets custom data unparsed. */
export function getReminderId(weekday: number): string {
  return `attendance-reminder-${weekday}`;
}

/** Undefined if `notificationId` is not a reminder's. */
export function findReminderWeekday(notificationId: string): number | undefined {
  return listWeekdays(0).find((weekday) => getReminderId(weekday) === notificationId);
}
