import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import type { ReminderSetting } from '../../models/ReminderSetting';
import { DAYS_PER_WEEK } from '../dates/isoDates';

const MAX_DELIVERY_DELAY_MS = 2 * 60 * 60_000;

/** `time` is `HH:mm`. */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** The local time of `instant`, as `HH:mm`. */
export function getTimeOfDay(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

export function setTimeOfDay(day: Date, time: string): Date {
  const { hour, minute } = parseTime(time);
  return set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** Null if `reminder` is off or has no weekday. */
export function findNextReminder(reminder: ReminderSetting, now: Date): Date | null {
  if (!reminder.enabled) return null;
  const candidates = Array.from({ length: DAYS_PER_WEEK + 1 }, (_, dayOffset) =>
    setTimeOfDay(addDays(now, dayOffset), reminder.time),
  );
  return (
    candidates.find((instant) => instant > now && reminder.weekdays.includes(instant.getDay())) ??
    null
  );
}

/** The weekday on which `time` passed within the last `MAX_DELIVERY_DELAY_MS`, if it did. */
export function findOverdueWeekday(time: string, now: Date): number | undefined {
  const todayInstant = setTimeOfDay(now, time);
  const latestInstant = todayInstant <= now ? todayInstant : addDays(todayInstant, -1);
  const delayMs = now.getTime() - latestInstant.getTime();
  return delayMs <= MAX_DELIVERY_DELAY_MS ? latestInstant.getDay() : undefined;
}
