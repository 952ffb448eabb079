import { screen } from '@testing-library/react-native';
import {
  confirmDeletion,
  openBackupScreen,
  openDeletionSheet,
  pickBackupFile,
} from '../actions/backupActions';
import { openTab, pressButton } from '../actions/userActions';
import { buildAttendanceDay, buildExpense } from '../builders';
import { buildFullRecords } from '../fixtures/buildFullRecords';
import { readStoredState } from '../queries/readStoredState';
import { renderApp } from '../renderApp';

async function renderWithCreatedBackup(records = {}) {
  const services = await renderApp({ records });
  await openBackupScreen();
  await pressButton('Create backup');
  return services;
}

test('acceptance check 8: five expenses are back after backup, Delete All Data and restore', async () => {
  const notes = ['Tea', 'Bus fare', 'Lunch', 'Gloves', 'Phone credit'];
  const expenses = notes.map((note, index) => buildExpense({ id: index + 1, note }));
  const services = await renderWithCreatedBackup({ expenses });
  await pressButton('Save');
  await pressButton('Back');
  await openDeletionSheet();
  await confirmDeletion();

  await pickBackupFile(services, JSON.parse(services.fileService.savedFiles[0].text));
  await pressButton('Restore');
  await pressButton(/Expenses/);

  for (const note of notes) expect(screen.getByText(note)).toBeOnTheScreen();
});

test('acceptance check 9: a random JSON file gives an error and changes nothing', async () => {
  const services = await renderApp({ records: buildFullRecords() });
  const initialState = await readStoredState(services);
  await openBackupScreen();

  await pickBackupFile(services, { name: 'shopping list', items: ['rice'] });

  expect(screen.getByText('This file is not a valid backup')).toBeOnTheScreen();
  expect(await readStoredState(services)).toEqual(initialState);
});

describe('creating a backup', () => {
  test('says that the file is not encrypted', async () => {
    await renderWithCreatedBackup();

    expect(screen.getByText(/^This file isn’t encrypted/)).toBeOnTheScreen();
  });

  test('shows a failure to write the file', async () => {
    const { fileService } = await renderApp({ records: {} });
    jest.spyOn(fileService, 'writeCacheFile').mockRejectedValue(new Error('No space left'));
    await openBackupScreen();

    await pressButton('Create backup');

    expect(screen.getByText(/^Couldn’t create the backup/)).toBeOnTheScreen();
  });

  test('counts Save as the last backup', async () => {
    await renderWithCreatedBackup();

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Backup & Restore, Today' })).toBeOnTheScreen();
  });

  describe.each([
    ['cancelled', /^Not saved/],
    ['failed', /^Couldn’t save the file/],
  ])('a %s save', (saveOutcome, expectedMessage) => {
    test('shows a toast', async () => {
      const { fileService } = await renderWithCreatedBackup();
      fileService.saveOutcome = saveOutcome;

      await pressButton('Save');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('does not count as the last backup', async () => {
      const { fileService, flagStore } = await renderWithCreatedBackup();
      fileService.saveOutcome = saveOutcome;

      await pressButton('Save');

      expect(await flagStore.read()).not.toHaveProperty('backupSavedAt');
    });
  });

  test('shares the file', async () => {
    const { fileService } = await renderWithCreatedBackup();

    await pressButton('Share');

    expect(fileService.sharedFiles).toMatchObject([{ name: 'dayworth-backup-2026-09-30.json' }]);
  });

  test('does not count Share as the last backup', async () => {
    const { flagStore } = await renderWithCreatedBackup();

    await pressButton('Share');

    expect(await flagStore.read()).not.toHaveProperty('backupSavedAt');
  });

  test('ignores Share while the share sheet is open', async () => {
    const { fileService } = await renderWithCreatedBackup();
    const share = jest.spyOn(fileService, 'share').mockReturnValue(new Promise(() => {}));
    await pressButton('Share');

    await pressButton('Share');

    expect(share).toHaveBeenCalledTimes(1);
  });
});

test('Settings shows the age of the last backup', async () => {
  const backupSavedAt = new Date('2026-09-27T22:00:00').toISOString();
  await renderApp({ records: {}, flags: { backupSavedAt } });

  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Backup & Restore, 3 days ago' })).toBeOnTheScreen();
});

describe('the prompt on Home', () => {
  const updatedAt = new Date('2026-09-01T10:00:00').toISOString();
  const records = { attendance: [buildAttendanceDay({ updatedAt })] };

  test('is absent for 29 days', async () => {
    await renderApp({ records, today: '2026-09-30' });

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  test('leads to Backup & Restore after 30 days', async () => {
    await renderApp({ records, today: '2026-10-01' });

    await pressButton(/^Time for a backup/);

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderApp({ records, today: '2026-10-01' });

    await pressButton('Remind me in 30 days');

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });
});
