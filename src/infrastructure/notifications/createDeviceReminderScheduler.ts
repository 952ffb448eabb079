import type { ReminderScheduler } from '../../services/ReminderScheduler';

export function createDeviceReminderScheduler(): ReminderScheduler {
  return { cancelAll: () => Promise.resolve() };
}
