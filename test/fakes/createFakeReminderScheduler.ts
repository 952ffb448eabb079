export function createFakeReminderScheduler() {
  return { cancelAll: async () => {} };
}
