import type { TFunction } from 'i18next';
import type { ReminderContent } from '../models/ReminderContent';

export function buildReminderContent(t: TFunction): ReminderContent {
  return {
    title: t('reminderNotification.title'),
    body: t('reminderNotification.body'),
    actionLabels: {
      present: t('status.present'),
      absent: t('status.absent'),
      half: t('status.half'),
    },
    channelName: t('reminderNotification.channelName'),
  };
}
