import { screen } from '@testing-library/react-native';
import { openBackupScreen, pickBackupFile } from '../actions/backupActions';
import { openTab, pressButton } from '../actions/userActions';
import { buildExpense } from '../builders';
import backupV1 from '../fixtures/backup-v1.json';
import { listStoredRecords } from '../queries/listStoredRecords';
import { readStoredState } from '../queries/readStoredState';
import { launchApp, renderApp } from '../renderApp';

const arabicBackup = { ...backupV1, settings: { ...backupV1.settings, language: 'ar' } };

async function renderBackupScreen() {
  const services = await renderApp({ records: { expenses: [buildExpense({ note: 'Original' })] } });
  await openBackupScreen();
  return services;
}

async function renderWithPickedFile(json) {
  const services = await renderBackupScreen();
  await pickBackupFile(services, json);
  return services;
}

test('restores a version 1 file from first run', async () => {
  await pickBackupFile(await renderApp(), backupV1);

  await pressButton('Restore');
  await openTab('Salary');

  expect(screen.getByText('₹24,230.77')).toBeOnTheScreen();
});

describe('the confirmation', () => {
  test('shows when the file was created', async () => {
    const exportedAt = new Date('2026-09-28T18:05:00').toISOString();

    await renderWithPickedFile({ ...backupV1, exportedAt });

    expect(screen.getByText('Created 28 September 2026, 6:05 pm')).toBeOnTheScreen();
  });

  test('shows the record counts beside those on the phone', async () => {
    await renderWithPickedFile(backupV1);

    expect(screen.getByLabelText('Expenses, Now, 1, Backup, 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Marked days, Now, 0, Backup, 22')).toBeOnTheScreen();
  });

  test('announces the restart for a language of the other direction', async () => {
    await renderWithPickedFile(arabicBackup);

    expect(screen.getByText(/Dayworth will restart once/)).toBeOnTheScreen();
  });

  test('says that components without a profile are left out', async () => {
    await renderWithPickedFile({ ...backupV1, profile: null });

    expect(screen.getByText(/allowances and deductions are left out/)).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    const services = await renderBackupScreen();
    const initialState = await readStoredState(services);
    await pickBackupFile(services, backupV1);

    await pressButton('Cancel');

    expect(await readStoredState(services)).toEqual(initialState);
  });
});

describe('replacing the data', () => {
  test('shows progress in a sheet that cannot be dismissed', async () => {
    const { repository } = await renderWithPickedFile(backupV1);
    jest.spyOn(repository, 'write').mockReturnValue(new Promise(() => {}));
    await pressButton('Replace all data');

    await pressButton('Close');

    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
  });

  test('says that a failure changed nothing', async () => {
    const { database } = await renderWithPickedFile(backupV1);
    database.failStatement(20);

    await pressButton('Replace all data');

    expect(screen.getByText(/^Couldn’t restore\. Nothing was changed/)).toBeOnTheScreen();
  });

  test('succeeds on a second try after a failure', async () => {
    const services = await renderWithPickedFile(backupV1);
    services.database.failStatement(20);
    await pressButton('Replace all data');

    await pressButton('Replace all data');

    expect(await listStoredRecords(services, 'expenses')).toHaveLength(5);
  });

  test('schedules the restored reminder', async () => {
    const { reminderScheduler } = await renderWithPickedFile(backupV1);

    await pressButton('Replace all data');

    expect(reminderScheduler.scheduled.reminder).toEqual(backupV1.reminder);
  });

  test('restarts once in the direction of the restored language', async () => {
    const { layoutDirection } = await renderWithPickedFile(arabicBackup);

    await pressButton('Replace all data');

    expect(layoutDirection).toMatchObject({ nextNativeDirection: 'rtl', restartCount: 1 });
  });

  test('can be undone after a relaunch', async () => {
    const services = await renderWithPickedFile(backupV1);
    await pressButton('Replace all data');
    screen.unmount();
    await launchApp(services);
    await openBackupScreen();

    await pressButton(/^Undo last restore/);
    await pressButton('Undo restore');

    expect(services.database.dumpTables().expenses).toMatchObject([{ note: 'Original' }]);
  });
});

describe('a file that cannot be restored', () => {
  test.each([
    [{ app: 'notes' }, 'It wasn’t made by this app.'],
    [{ schemaVersion: 3 }, /^It was made by a newer version/],
    [
      { categories: [backupV1.categories[0]] },
      'Expenses, record 2: its category isn’t in the file.',
    ],
    [{ reminder: {} }, 'Reminder: “enabled” is missing or has a value that isn’t allowed.'],
  ])('gets its cause for %j', async (changes, cause) => {
    await renderWithPickedFile({ ...backupV1, ...changes });

    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('gets the size limit as its cause', async () => {
    const { fileService } = await renderBackupScreen();
    fileService.pickedBytes = new Uint8Array(52_428_801);

    await pressButton(/^Restore a backup/);

    expect(screen.getByText('It’s larger than 50 MB.')).toBeOnTheScreen();
  });

  test('gets a toast if it cannot be read', async () => {
    const { fileService } = await renderBackupScreen();
    jest.spyOn(fileService, 'pickFile').mockRejectedValue(new Error('Provider is offline'));

    await pressButton(/^Restore a backup/);

    expect(screen.getByText(/^Couldn’t open the file/)).toBeOnTheScreen();
  });
});
