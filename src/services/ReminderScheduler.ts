import type { ReminderAnswer } from '../models/ReminderAnswer';
import type { ReminderContent } from '../models/ReminderContent';
import type { ReminderSetting } from '../models/ReminderSetting';

export interface AnswerResult {
  answer: ReminderAnswer;
  isSaved: boolean;
}

/** Carries results from the response handler, which runs outside React, to the open app. */
export interface AnswerEmitter {
  emit(result: AnswerResult): void;
  /** Also delivers the last result that had no listener. Returns a function that unsubscribes. */
  subscribe(listener: (result: AnswerResult) => void): () => void;
}

export interface ReminderScheduler {
  answerEmitter: AnswerEmitter;
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, if the system still allows one. Returns whether it is granted. */
  requestPermission(content: ReminderContent): Promise<boolean>;
  /** Replaces the schedule with one weekly notification for each of the weekdays. */
  schedule(reminder: ReminderSetting, content: ReminderContent): Promise<void>;
  /** Cancels every scheduled reminder, and dismisses those on screen. */
  cancelAll(): Promise<void>;
  dismiss(notificationId: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Null where reminders are on time without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
