import type { IsoDate } from './fieldSchemas';

/** The statuses that a reminder has a button for. Each is also its button's action identifier. */
export const REMINDER_STATUSES = ['present', 'absent', 'half'] as const;

export type ReminderStatus = (typeof REMINDER_STATUSES)[number];

/** A press of one of a reminder's buttons. */
export interface ReminderAnswer {
  notificationId: string;
  deliveredAt: Date;
  /** The day for which the reminder fired. */
  date: IsoDate;
  status: ReminderStatus;
}
