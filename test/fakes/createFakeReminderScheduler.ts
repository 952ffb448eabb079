import { createAnswerEmitter } from '../../src/infrastructure/notifications/createAnswerEmitter';

/**
 * `scheduled` is the current `{ reminder, content }`, or null. `permission` is `granted`, `denied`
 * or `undetermined`, which a prompt turns into `promptAnswer`.
 */
export function createFakeReminderScheduler(overrides) {
  const scheduler = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    scheduled: null,
    answerEmitter: createAnswerEmitter(),
    hasPermission: async () => scheduler.permission === 'granted',
    async requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.promptCount += 1;
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.hasPermission();
    },
    async schedule(reminder, content) {
      scheduler.scheduled = { reminder, content };
    },
    async cancelAll() {
      scheduler.scheduled = null;
    },
    dismiss: async () => {},
    openSystemSettings: async () => {},
    openExactAlarmSettings: null,
    ...overrides,
  };
  return scheduler;
}
