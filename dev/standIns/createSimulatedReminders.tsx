import type { AppServices } from '../../src/services/AppServices';
import type { PreviewOptions } from '../preview/previewOptions';

export function createSimulatedReminders(options: PreviewOptions) {
  const ReminderSimulator: (props: { services: AppServices }) => null = () => null;
  return { options, reminderScheduler: { cancelAll: () => Promise.resolve() }, ReminderSimulator };
}
