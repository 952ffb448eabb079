import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { listWeekdays } from '../../domain/dates/isoDates';
import { getReminderId } from '../../domain/reminders/reminderIds';
import { findOverdueWeekday, parseTime } from '../../domain/reminders/reminderTimes';
import { REMINDER_STATUSES } from '../../models/ReminderAnswer';
import type { ReminderContent } from '../../models/ReminderContent';
import type { ReminderSetting } from '../../models/ReminderSetting';
import type { ReminderScheduler } from '../../services/ReminderScheduler';
import { createAnswerEmitter } from './createAnswerEmitter';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'attendance';
const ANDROID_12_API_LEVEL = 31;

async function registerChannel({ channelName }: ReminderContent): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function registerCategory({ actionLabels }: ReminderContent): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    REMINDER_STATUSES.map((status) => ({
      identifier: status,
      buttonTitle: actionLabels[status],
      // iOS may run no JavaScript for a background action, so the app opens to write it.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    })),
  );
}

/** An Android user can switch off the channel and leave the app's permission granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // On Android, `granted` stays true when the user switches the app's notifications off.
  const { status } = await Notifications.getPermissionsAsync();
  return status === Notifications.PermissionStatus.GRANTED && !(await isChannelBlocked());
}

async function requestPermission(content: ReminderContent): Promise<boolean> {
  // Android 13 shows its prompt only for an app that has a channel.
  await registerChannel(content);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

/**
 * An inexact Android alarm can still be pending after its time. Scheduling its request again would
 * move it to next week.
 */
async function findOverdueRequestId(time: string, title: string): Promise<string | undefined> {
  const weekday = findOverdueWeekday(time, new Date());
  if (Platform.OS !== 'android' || weekday === undefined) return undefined;

  const { hour, minute } = parseTime(time);
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const request = requests.find(({ identifier }) => identifier === getReminderId(weekday));
  if (request?.content.title !== title) return undefined;
  const trigger = request.trigger as Notifications.WeeklyNotificationTrigger;
  return trigger.hour === hour && trigger.minute === minute ? request.identifier : undefined;
}

async function replaceSchedule(reminder: ReminderSetting, content: ReminderContent): Promise<void> {
  const { title, body } = content;
  await registerChannel(content);
  await registerCategory(content);
  const overdueRequestId = await findOverdueRequestId(reminder.time, title);

  for (const weekday of listWeekdays(0)) {
    const identifier = getReminderId(weekday);
    if (!reminder.weekdays.includes(weekday)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
      continue;
    }
    if (identifier === overdueRequestId) continue;
    // A request replaces the one that has its identifier.
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // expo-notifications numbers weekdays from 1, Sunday first.
        weekday: weekday + 1,
        ...parseTime(reminder.time),
      },
    });
  }
}

async function cancelAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls run one at a time, so that two schedules never interleave and the later one wins. */
export function createDeviceReminderScheduler(): ReminderScheduler {
  const mutex = new Mutex();
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    answerEmitter: createAnswerEmitter(),
    hasPermission: () => mutex.runExclusive(hasPermission),
    requestPermission: (content) => mutex.runExclusive(() => requestPermission(content)),
    schedule: (reminder, content) => mutex.runExclusive(() => replaceSchedule(reminder, content)),
    cancelAll: () => mutex.runExclusive(cancelAll),
    dismiss: (notificationId) => Notifications.dismissNotificationAsync(notificationId),
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
