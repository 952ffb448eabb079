import type { ReminderStatus } from './ReminderAnswer';

/** Translated text, which the system stores as it is. */
export interface ReminderContent {
  title: string;
  body: string;
  actionLabels: Record<ReminderStatus, string>;
  /** Names the reminders in Android's notification settings. */
  channelName: string;
}
