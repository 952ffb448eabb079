export interface ReminderScheduler {
  /** Cancels every scheduled reminder, and dismisses those on screen. */
  cancelAll(): Promise<void>;
}
