import { useSyncExternalStore } from 'react';
import { createAnswerEmitter } from '../../src/infrastructure/notifications/createAnswerEmitter';
import { handleReminderResponse } from '../../src/infrastructure/notifications/handleReminderResponse';
import type { AppServices } from '../../src/services/AppServices';
import type { Clock } from '../../src/services/Clock';
import type { ReminderScheduler } from '../../src/services/ReminderScheduler';
import type { PreviewOptions } from '../preview/previewOptions';
import { SimulatedNotificationCenter } from './SimulatedNotificationCenter';
import { SimulatedReminderBanner } from './SimulatedReminderBanner';
import { SimulateReminderButton } from './SimulateReminderButton';

function createScheduler(
  center: SimulatedNotificationCenter,
  { fail }: PreviewOptions,
): ReminderScheduler {
  let isPermissionGranted = fail !== 'permission';

  return {
    answerEmitter: createAnswerEmitter(),
    hasPermission: () => Promise.resolve(isPermissionGranted),
    requestPermission: () => Promise.resolve(isPermissionGranted),
    schedule(reminder, content) {
      center.scheduleReminder(reminder, content);
      return Promise.resolve();
    },
    cancelAll() {
      center.cancelAll();
      return Promise.resolve();
    },
    dismiss() {
      center.dismissNotification();
      return Promise.resolve();
    },
    openSystemSettings() {
      isPermissionGranted = confirm('Simulated system settings: allow notifications?');
      // The app sees a return to the foreground, as it does after the real settings.
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
    openExactAlarmSettings() {
      alert('On Android 12 and later, this opens “Alarms & reminders” in the system settings.');
      return Promise.resolve();
    },
  };
}

/** A reminder appears over the app at its time. Its buttons go through the real response handler. */
export function createSimulatedReminders(options: PreviewOptions, clock: Clock) {
  const center = new SimulatedNotificationCenter(clock);

  function ReminderSimulator({ services }: { services: AppServices }) {
    const { scheduledContent, notification } = useSyncExternalStore(
      center.subscribe,
      center.getState,
    );
    return (
      <>
        {scheduledContent && (
          <SimulateReminderButton onPress={() => center.deliverNotification()} />
        )}
        {notification && (
          <SimulatedReminderBanner
            content={notification.request.content}
            onAnswer={(actionIdentifier) =>
              void handleReminderResponse(services, { actionIdentifier, notification })
            }
            onDismiss={() => center.dismissNotification()}
          />
        )}
      </>
    );
  }

  return { reminderScheduler: createScheduler(center, options), ReminderSimulator };
}
