import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { AppServices } from '../../services/AppServices';
import { handleReminderResponse } from './handleReminderResponse';

const TASK_NAME = 'reminder-response';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Must run while the entry module loads: Android starts the task without mounting the app. */
export function registerReminderActions(services: AppServices): void {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  // iOS never runs the task for an action.
  if (Platform.OS === 'android') {
    defineTask(TASK_NAME, ({ data }) => handleReminderResponse(services, data));
    Notifications.registerTaskAsync(TASK_NAME).catch((error: unknown) =>
      services.telemetry.recordError(error),
    );
  }

  function consumeResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    void handleReminderResponse(services, response);
  }

  // Subscribing first leaves no interval in which a response could be missed.
  Notifications.addNotificationResponseReceivedListener(consumeResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) consumeResponse(launchResponse);
}
