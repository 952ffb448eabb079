import * as z from 'zod';
import type { IsoDate } from '../../models/fieldSchemas';
import { REMINDER_STATUSES, type ReminderAnswer } from '../../models/ReminderAnswer';
import { getWeekday, shiftDate, toIsoDate } from '../dates/isoDates';
import { findReminderWeekday } from './reminderIds';

/** As milliseconds this is in 1973, and as seconds in the year 5138. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;

/** The fields that Android's task payload and both platforms' listener payloads share. */
const responseSchema = z.object({
  actionIdentifier: z.enum(REMINDER_STATUSES),
  notification: z.object({
    date: z.number().positive(),
    request: z.object({ identifier: z.string() }),
  }),
});

/** Android reports milliseconds, and iOS fractional seconds. */
function parseTimestamp(timestamp: number): Date {
  return new Date(Math.round(timestamp < MIN_MILLISECOND_TIMESTAMP ? timestamp * 1000 : timestamp));
}

/** An inexact Android alarm can deliver an evening reminder after midnight. */
function getFiredDate(deliveredAt: Date, scheduledWeekday: number): IsoDate {
  const deliveryDate = toIsoDate(deliveredAt);
  const previousDate = shiftDate(deliveryDate, -1);
  return getWeekday(previousDate) === scheduledWeekday ? previousDate : deliveryDate;
}

/** Null for anything but a press of a reminder's button, such as a tap on its body. */
export function parseReminderAnswer(response: unknown): ReminderAnswer | null {
  const { data } = responseSchema.safeParse(response);
  if (!data) return null;

  const notificationId = data.notification.request.identifier;
  const scheduledWeekday = findReminderWeekday(notificationId);
  if (scheduledWeekday === undefined) return null;

  const deliveredAt = parseTimestamp(data.notification.date);
  return {
    notificationId,
    deliveredAt,
    date: getFiredDate(deliveredAt, scheduledWeekday),
    status: data.actionIdentifier,
  };
}
