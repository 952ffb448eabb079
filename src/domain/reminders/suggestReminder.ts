import type { ReminderSetting } from '../../models/ReminderSetting';
import { listWeekdays } from '../dates/isoDates';

const DEFAULT_TIME = '19:00';

/** The setting before the user has changed it: off, on each working day. */
export function suggestReminder(weeklyOffs: number[]): ReminderSetting {
  return {
    enabled: false,
    time: DEFAULT_TIME,
    weekdays: listWeekdays(0).filter((weekday) => !weeklyOffs.includes(weekday)),
  };
}
