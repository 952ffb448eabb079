import { buildAppRecords, buildAttendanceDay, buildExpense } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { buildFullRecords } from '../../../test/fixtures/buildFullRecords';
import { readStoredState } from '../../../test/queries/readStoredState';
import { getReminderId } from '../../domain/reminders/reminderIds';
import { handleReminderResponse } from '../../infrastructure/notifications/handleReminderResponse';
import { deleteAllData } from './deleteAllData';
import { restoreBackup, undoRestore } from './restoreThunks';

/** Has records and a restore snapshot from 10:00. Its clock reads 20:00 on Wednesday 30 September. */
async function createPopulatedStore() {
  const { store, services } = await createTestStore({ records: {} });
  const attendance = [buildAttendanceDay({ date: '2026-09-15' })];
  await store.dispatch(restoreBackup(buildAppRecords({ attendance, expenses: [buildExpense()] })));
  services.clock.now = new Date('2026-09-30T20:00:00');
  return { store, services };
}

async function countStatementsThroughCommit(thunk) {
  const { store, services } = await createPopulatedStore();
  const initialCount = services.database.statementCount;
  await store.dispatch(thunk);
  return services.database.lastCommitStatementNumber - initialCount;
}

function buildResponse(deliveryTime) {
  const date = new Date(`2026-09-30T${deliveryTime}`).getTime();
  return {
    actionIdentifier: 'half',
    notification: { date, request: { identifier: getReminderId(3) } },
  };
}

describe.each([
  ['restoreBackup', restoreBackup(buildFullRecords())],
  ['undoRestore', undoRestore(buildFullRecords())],
  ['deleteAllData', deleteAllData()],
])('%s', (_name, thunk) => {
  test('changes nothing when any statement of the transaction fails', async () => {
    const statementCount = await countStatementsThroughCommit(thunk);
    const { store, services } = await createPopulatedStore();
    const initialState = await readStoredState(services);
    expect(statementCount).toBeGreaterThan(10);

    for (let statementNumber = 1; statementNumber <= statementCount; statementNumber += 1) {
      services.database.failStatement(statementNumber);

      await expect(store.dispatch(thunk)).rejects.toThrow('Injected failure');

      expect(await readStoredState(services)).toEqual(initialState);
    }
  });

  test('changes nothing when the flags cannot be stored', async () => {
    const { store, services } = await createPopulatedStore();
    const initialState = await readStoredState(services);
    jest.spyOn(services.flagStore, 'update').mockRejectedValue(new Error('Storage is full'));

    await expect(store.dispatch(thunk)).rejects.toThrow('Storage is full');

    expect(await readStoredState(services)).toEqual(initialState);
  });

  test('makes a replayed notification response write nothing', async () => {
    const { store, services } = await createPopulatedStore();
    await handleReminderResponse(services, buildResponse('19:00'));
    await store.dispatch(thunk);
    const stateAfterReset = await readStoredState(services);

    await handleReminderResponse(services, buildResponse('19:00'));

    expect(await readStoredState(services)).toEqual(stateAfterReset);
  });

  test('lets a later notification mark its day', async () => {
    const { store, services } = await createPopulatedStore();
    await store.dispatch(thunk);

    await handleReminderResponse(services, buildResponse('21:00'));

    expect(services.database.dumpTables().attendance_days).toContainEqual(
      expect.objectContaining({ date: '2026-09-30', status: 'half' }),
    );
  });
});
