import fc from 'fast-check';
import { appRecordsArbitrary } from '../../../test/arbitraries/appRecordsArbitrary';
import { buildAppRecords, buildExpense } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { buildFullRecords } from '../../../test/fixtures/buildFullRecords';
import { readAllRecords } from '../queries/readAllRecords';
import { selectRestoredAt } from '../selectors/backupSelectors';
import { selectIsFirstRun, selectSettings } from '../selectors/configurationSelectors';
import { createBackup } from './backupThunks';
import { deleteAllData } from './deleteAllData';
import { pickBackup, readRestoreSnapshot, restoreBackup, undoRestore } from './restoreThunks';

function buildRecordsWithExpenses(expenseCount) {
  const expenses = Array.from({ length: expenseCount }, (_, id) => buildExpense({ id }));
  return buildAppRecords({ expenses });
}

async function undoLastRestore(store) {
  const { records } = await store.dispatch(readRestoreSnapshot());
  await store.dispatch(undoRestore(records));
}

test('backup, delete and restore give back equal records and settings', async () => {
  const roundTrip = fc.asyncProperty(appRecordsArbitrary, async (records) => {
    const { store, services } = await createTestStore({ records });
    const { fileService, repository } = services;

    const { file } = await store.dispatch(createBackup());
    fileService.pickedBytes = new TextEncoder().encode(fileService.cachedFiles.get(file.name).text);
    await store.dispatch(deleteAllData());
    const backup = await store.dispatch(pickBackup());
    await store.dispatch(restoreBackup(backup.value.records));

    expect(await repository.read(readAllRecords)).toEqual(records);
  });

  await fc.assert(roundTrip, { seed: 7, numRuns: 100 });
});

test('undo gives back the records and settings that the restore replaced', async () => {
  const { store, services } = await createTestStore({ records: buildFullRecords() });
  await store.dispatch(restoreBackup(buildAppRecords()));

  await undoLastRestore(store);

  expect(await services.repository.read(readAllRecords)).toEqual(buildFullRecords());
});

test('undo deletes the snapshot', async () => {
  const { store } = await createTestStore({ records: buildFullRecords() });
  await store.dispatch(restoreBackup(buildAppRecords()));

  await undoLastRestore(store);

  expect(selectRestoredAt(store.getState())).toBeNull();
});

test('keeps no snapshot of a phone without records', async () => {
  const { store } = await createTestStore();

  await store.dispatch(restoreBackup(buildFullRecords()));

  expect(selectRestoredAt(store.getState())).toBeNull();
});

test('ends the first run with a backup that has no profile', async () => {
  const { store } = await createTestStore();

  await store.dispatch(restoreBackup(buildAppRecords()));

  expect(selectIsFirstRun(store.getState())).toBe(false);
});

test('reports progress after each batch', async () => {
  const { store } = await createTestStore();
  const onProgress = jest.fn();

  await store.dispatch(restoreBackup(buildRecordsWithExpenses(4999), onProgress));

  expect(onProgress.mock.calls.flat()).toEqual([0.0002, 0.4002, 0.8002, 1]);
});

test('restores 20,000 expenses in fewer than 100 statements', async () => {
  const { store, services } = await createTestStore();
  const initialCount = services.database.statementCount;

  await store.dispatch(restoreBackup(buildRecordsWithExpenses(20_000)));

  expect(services.database.statementCount - initialCount).toBeLessThan(100);
});

describe('analytics', () => {
  const optedOutRecords = buildAppRecords({ settings: { analyticsEnabled: false } });

  test('stays off when the backup has it on', async () => {
    const { store } = await createTestStore({ records: optedOutRecords });

    await store.dispatch(restoreBackup(buildAppRecords()));

    expect(selectSettings(store.getState()).analyticsEnabled).toBe(false);
  });

  test('stays off when only the flags hold the opt-out', async () => {
    const { store, services } = await createTestStore({
      records: {},
      flags: { analyticsOptedOut: true },
    });

    await store.dispatch(restoreBackup(buildAppRecords()));

    expect(await services.flagStore.read()).toMatchObject({ analyticsOptedOut: true });
  });

  test('stays off through Delete All Data and a restore', async () => {
    const { store } = await createTestStore({ records: optedOutRecords });
    await store.dispatch(deleteAllData());

    await store.dispatch(restoreBackup(buildAppRecords()));

    expect(selectSettings(store.getState()).analyticsEnabled).toBe(false);
  });

  test('keeps a restored opt-out through Delete All Data', async () => {
    const { store } = await createTestStore({ records: {} });
    await store.dispatch(restoreBackup(optedOutRecords));

    await store.dispatch(deleteAllData());

    expect(selectSettings(store.getState()).analyticsEnabled).toBe(false);
  });

  test('does not report the restore of an opt-out', async () => {
    const { store, services } = await createTestStore({ records: {} });

    await store.dispatch(restoreBackup(optedOutRecords));

    expect(services.telemetry.events).toEqual([]);
  });
});
