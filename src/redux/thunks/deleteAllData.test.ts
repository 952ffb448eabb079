import { createTestStore } from '../../../test/createTestStore';
import { buildFullRecords } from '../../../test/fixtures/buildFullRecords';
import { createBackup, dismissBackupPrompt, recordBackupSaved } from './backupThunks';
import { deleteAllData } from './deleteAllData';
import { restoreBackup } from './restoreThunks';
import { updateSettings } from './settingsThunks';

/** Has a row in every table, flags, a cached file, queued events and a scheduled reminder. */
async function createUsedStore() {
  const records = buildFullRecords();
  const { store, services } = await createTestStore({ records });
  await store.dispatch(restoreBackup(records));
  await store.dispatch(createBackup());
  await store.dispatch(recordBackupSaved());
  await store.dispatch(dismissBackupPrompt());
  await services.repository.write((tables) => tables.notificationResponses.addIfAbsent('key'));
  await services.reminderScheduler.schedule(records.reminder, {});
  services.clock.now = new Date('2026-09-30T18:00:00Z');
  return { store, services };
}

test('empties every table', async () => {
  const { store, services } = await createUsedStore();

  await store.dispatch(deleteAllData());

  expect(Object.values(services.database.dumpTables()).flat()).toEqual([]);
});

test('keeps only dataResetAt of the flags', async () => {
  const { store, services } = await createUsedStore();

  await store.dispatch(deleteAllData());

  expect(await services.flagStore.read()).toEqual({ dataResetAt: '2026-09-30T18:00:00.000Z' });
});

test('also keeps an analytics opt-out', async () => {
  const { store, services } = await createUsedStore();
  await store.dispatch(updateSettings({ analyticsEnabled: false }));

  await store.dispatch(deleteAllData());

  expect(await services.flagStore.read()).toEqual({
    analyticsOptedOut: true,
    dataResetAt: '2026-09-30T18:00:00.000Z',
  });
});

test('keeps an analytics opt-out that only the flags hold', async () => {
  const { store, services } = await createTestStore({
    records: {},
    flags: { analyticsOptedOut: true },
  });

  await store.dispatch(deleteAllData());

  expect(await services.flagStore.read()).toMatchObject({ analyticsOptedOut: true });
});

test('deletes cached exports', async () => {
  const { store, services } = await createUsedStore();

  await store.dispatch(deleteAllData());

  expect(services.fileService.cachedFiles.size).toBe(0);
});

test('empties the telemetry queue', async () => {
  const { store, services } = await createUsedStore();

  await store.dispatch(deleteAllData());

  expect(services.telemetry.events).toEqual([]);
});

test('cancels reminders', async () => {
  const { store, services } = await createUsedStore();

  await store.dispatch(deleteAllData());

  expect(services.reminderScheduler.scheduled).toBeNull();
});

test('the database file holds a note as plain text before the deletion', async () => {
  const { services } = await createUsedStore();

  expect(services.database.exportFile().includes('Masala chai')).toBe(true);
});

test('leaves no deleted text in the database file', async () => {
  const { store, services } = await createUsedStore();

  await store.dispatch(deleteAllData());

  expect(services.database.exportFile().includes('Masala chai')).toBe(false);
});

test.each([
  ['repository', 'compact'],
  ['fileService', 'clearCache'],
  ['telemetry', 'clearQueue'],
  ['reminderScheduler', 'cancelAll'],
])('reports a failure of %s.%s', async (serviceName, methodName) => {
  const { store, services } = await createUsedStore();
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Injected failure'));

  expect(await store.dispatch(deleteAllData())).toBe('cleanupFailed');
});

test('runs the other cleanup steps when one fails', async () => {
  const { store, services } = await createUsedStore();
  jest
    .spyOn(services.reminderScheduler, 'cancelAll')
    .mockRejectedValue(new Error('Injected failure'));

  await store.dispatch(deleteAllData());

  expect(services.fileService.cachedFiles.size).toBe(0);
});
