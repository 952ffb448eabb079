import { useEffect, useReducer } from 'react';
import { toIsoDate } from '../../domain/dates/isoDates';
import { findNextReminder } from '../../domain/reminders/reminderTimes';
import { useServices } from '../../hooks/useServices';
import type { IsoDate } from '../../models/fieldSchemas';
import type { ReminderSetting } from '../../models/ReminderSetting';

/** The day on which `reminder` next fires. It moves on when that reminder has fired. */
export function useNextReminderDate(reminder: ReminderSetting): IsoDate | null {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const now = clock.getNow();
  const nextReminder = findNextReminder(reminder, now);

  useEffect(() => {
    if (!nextReminder) return;
    const timer = setTimeout(forceRender, nextReminder.getTime() - now.getTime());
    return () => clearTimeout(timer);
  });

  return nextReminder && toIsoDate(nextReminder);
}
