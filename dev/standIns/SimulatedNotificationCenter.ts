import { getReminderId } from '../../src/domain/reminders/reminderIds';
import { findNextReminder } from '../../src/domain/reminders/reminderTimes';
import type { ReminderContent } from '../../src/models/ReminderContent';
import type { ReminderSetting } from '../../src/models/ReminderSetting';
import type { Clock } from '../../src/services/Clock';

/** In the shape that expo-notifications delivers. */
interface SimulatedNotification {
  date: number;
  request: { identifier: string; content: ReminderContent };
}

interface NotificationCenterState {
  /** Null while nothing is scheduled. */
  scheduledContent: ReminderContent | null;
  notification: SimulatedNotification | null;
}

/** The system's part of a reminder: it holds the schedule and delivers notifications. */
export class SimulatedNotificationCenter {
  private state: NotificationCenterState = { scheduledContent: null, notification: null };
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly clock: Clock) {}

  readonly getState = () => this.state;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  scheduleReminder(reminder: ReminderSetting, content: ReminderContent): void {
    clearTimeout(this.timer);
    this.updateState({ scheduledContent: content });

    const now = this.clock.getNow();
    const nextReminder = findNextReminder(reminder, now);
    if (!nextReminder) return;
    this.timer = setTimeout(() => {
      this.deliverNotification();
      this.scheduleReminder(reminder, content);
    }, nextReminder.getTime() - now.getTime());
  }

  cancelAll(): void {
    clearTimeout(this.timer);
    this.updateState({ scheduledContent: null, notification: null });
  }

  deliverNotification(): void {
    const content = this.state.scheduledContent;
    if (!content) return;
    const now = this.clock.getNow();
    const request = { identifier: getReminderId(now.getDay()), content };
    this.updateState({ notification: { date: now.getTime(), request } });
  }

  dismissNotification(): void {
    this.updateState({ notification: null });
  }

  private updateState(changes: Partial<NotificationCenterState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
