import { Platform } from 'react-native';

function createInitialState() {
  return {
    permissions: { status: 'granted', granted: true },
    channelCountAtPrompt: null,
    channels: new Map(),
    categories: new Map(),
    scheduledRequests: new Map(),
    presentedNotifications: new Map(),
    foregroundHandler: null,
    responseListeners: [],
    lastResponse: null,
    definedTasks: new Map(),
    registeredTaskName: null,
  };
}

/** The state behind expo-notifications and expo-task-manager, modelled on their native source. */
export const notificationSystem = createInitialState();

beforeEach(() => {
  Object.assign(notificationSystem, createInitialState());
});

export const mockTaskManager = {
  defineTask: (name, executor) => notificationSystem.definedTasks.set(name, executor),
};

export const mockNotifications = {
  // The real module cannot load under Jest's Android preset, which lacks a native module for it.
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  getPermissionsAsync: async () => notificationSystem.permissions,
  async requestPermissionsAsync() {
    notificationSystem.channelCountAtPrompt = notificationSystem.channels.size;
    return notificationSystem.permissions;
  },
  setNotificationChannelAsync: async (id, channel) => notificationSystem.channels.set(id, channel),
  getNotificationChannelAsync: async (id) => notificationSystem.channels.get(id) ?? null,
  setNotificationCategoryAsync: async (id, actions) =>
    notificationSystem.categories.set(id, actions),
  scheduleNotificationAsync: async (request) =>
    notificationSystem.scheduledRequests.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...notificationSystem.scheduledRequests.values()],
  cancelScheduledNotificationAsync: async (id) => notificationSystem.scheduledRequests.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationSystem.scheduledRequests.clear(),
  dismissNotificationAsync: async (id) => notificationSystem.presentedNotifications.delete(id),
  dismissAllNotificationsAsync: async () => notificationSystem.presentedNotifications.clear(),
  setNotificationHandler: (handler) => (notificationSystem.foregroundHandler = handler),
  registerTaskAsync: async (name) => (notificationSystem.registeredTaskName = name),
  addNotificationResponseReceivedListener: (listener) =>
    notificationSystem.responseListeners.push(listener),
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse: () => (notificationSystem.lastResponse = null),
};

/** As NotificationSerializer.java and NotificationRecords.swift serialize a notification. */
function serializeNotification({ identifier, content, trigger }, deliveredAt) {
  const { weekday, hour, minute } = trigger;
  const sharedContent = { ...content, subtitle: null, badge: null, sound: 'default' };
  return Platform.select({
    android: {
      date: deliveredAt.getTime(),
      request: { identifier, trigger, content: { ...sharedContent, autoDismiss: true } },
    },
    ios: {
      date: deliveredAt.getTime() / 1000,
      request: {
        identifier,
        trigger: {
          class: 'UNCalendarNotificationTrigger',
          type: 'calendar',
          repeats: true,
          dateComponents: { weekday, hour, minute },
        },
        content: { ...sharedContent, data: {} },
      },
    },
  });
}

/** Presents the request that is due at the local time `dueTime`, `delayMs` later. */
export function fireReminder(dueTime, delayMs = 250) {
  const dueAt = new Date(dueTime);
  const request = [...notificationSystem.scheduledRequests.values()].find(
    ({ trigger }) =>
      trigger.weekday === dueAt.getDay() + 1 &&
      trigger.hour === dueAt.getHours() &&
      trigger.minute === dueAt.getMinutes(),
  );
  if (!request) throw new Error(`No request is scheduled for dueTime ${dueTime}`);

  const notification = serializeNotification(request, new Date(dueAt.getTime() + delayMs));
  notificationSystem.presentedNotifications.set(request.identifier, notification);
  return notification;
}

/** The handler settles in microtasks, and a listener returns no promise. */
export function waitForHandler() {
  return new Promise((resolve) => setImmediate(resolve));
}

function runBackgroundTask(response) {
  const taskName = notificationSystem.registeredTaskName;
  const executionInfo = { eventId: '1', taskName };
  return notificationSystem.definedTasks.get(taskName)({
    data: response,
    error: null,
    executionInfo,
  });
}

export function notifyListeners(response) {
  notificationSystem.lastResponse = response;
  for (const listener of notificationSystem.responseListeners) listener(response);
  return waitForHandler();
}

/** With the app closed, Android runs the task, and iOS launches the app and calls its listener. */
export function pressAction(notification, actionIdentifier) {
  const deliverResponse = Platform.select({ android: runBackgroundTask, ios: notifyListeners });
  return deliverResponse({ actionIdentifier, notification });
}
