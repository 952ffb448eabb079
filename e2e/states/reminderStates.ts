async function openReminders(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('settings.reminders'));
}

export async function switchReminderOn(app) {
  await openReminders(app);
  await app.pressControl('switch', app.t('reminders.switch'));
}

const query = { scenario: 'demo' };

export const reminderStates = [
  { name: 'reminders-off', query, open: openReminders },
  { name: 'reminders-on', query, open: switchReminderOn },
  { name: 'reminders-denied', query: { ...query, fail: 'permission' }, open: switchReminderOn },
  { name: 'reminders-write-failed', query: { ...query, fail: 'write' }, open: switchReminderOn },
  {
    name: 'reminders-time',
    query,
    async open(app) {
      await openReminders(app);
      await app.pressButton(`${app.t('reminders.time')}, ${app.formatTime('19:00')}`);
    },
  },
  {
    name: 'reminders-no-days',
    query: { scenario: 'skipped' },
    async open(app) {
      await switchReminderOn(app);
      for (const weekday of [1, 2, 3, 4, 5, 6]) {
        const name = app.formatWeekday(weekday, 'long');
        await app.pressControl('checkbox', name);
        await app.page.getByRole('checkbox', { name, exact: true, checked: false }).waitFor();
      }
    },
  },
  { name: 'crash', query: { ...query, fail: 'render' } },
];
