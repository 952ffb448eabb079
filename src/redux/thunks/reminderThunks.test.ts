import { createTestStore } from '../../../test/createTestStore';
import { deleteAllData } from './deleteAllData';
import { syncReminder, updateReminder } from './reminderThunks';

const REMINDER = { enabled: true, time: '19:00', weekdays: [1, 2, 3] };

test('keeps both of two overlapping changes', async () => {
  const { store, services } = await createTestStore({ records: { reminder: REMINDER } });

  await Promise.all([
    store.dispatch(updateReminder({ time: '07:30' })),
    store.dispatch(updateReminder({ weekdays: [4] })),
  ]);

  const storedReminder = await services.repository.read((tables) => tables.reminder.get());
  expect(storedReminder).toEqual({ enabled: true, time: '07:30', weekdays: [4] });
});

test('does not schedule a reminder that was deleted during the permission check', async () => {
  const { store, services } = await createTestStore({ records: { reminder: REMINDER } });
  services.reminderScheduler.hasPermission = async () => {
    await store.dispatch(deleteAllData());
    return true;
  };

  await store.dispatch(syncReminder({}, { canPrompt: false }));

  expect(services.reminderScheduler.scheduled).toBeNull();
});
