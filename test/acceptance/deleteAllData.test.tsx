import { screen } from '@testing-library/react-native';
import { confirmDeletion, openDeletionSheet } from '../actions/backupActions';
import { fillField, pressButton } from '../actions/userActions';
import { buildFullRecords } from '../fixtures/buildFullRecords';
import { renderApp } from '../renderApp';

async function renderDeletionSheet(options) {
  const services = await renderApp({ records: buildFullRecords(), ...options });
  await openDeletionSheet();
  return services;
}

async function renderAfterFailedCleanup() {
  const { repository } = await renderDeletionSheet();
  jest.spyOn(repository, 'compact').mockRejectedValueOnce(new Error('No space left'));
  await confirmDeletion();
}

test('disables the button until the whole keyword is typed', async () => {
  await renderDeletionSheet();

  await fillField('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('accepts the keyword in lower case', async () => {
  await renderDeletionSheet();

  await fillField('Type DELETE to confirm', 'delete');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});

test('returns to first run, which offers to restore a backup', async () => {
  await renderDeletionSheet();

  await confirmDeletion();

  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('offers to save a backup first', async () => {
  await renderDeletionSheet();

  await pressButton('Save a backup first');

  expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
});

test('announces the restart on a phone whose language has the other direction', async () => {
  await renderDeletionSheet({ deviceLocale: { languageCodes: ['ar'] } });

  expect(screen.getByText(/Dayworth will restart once/)).toBeOnTheScreen();
});

test('says that nothing changed when the transaction fails', async () => {
  const { database } = await renderDeletionSheet();
  database.failStatement(5);

  await confirmDeletion();

  expect(screen.getByText(/^Couldn’t delete\. Nothing was changed/)).toBeOnTheScreen();
});

describe('after a failed cleanup', () => {
  test('says that the deletion did not finish', async () => {
    await renderAfterFailedCleanup();

    expect(screen.getByRole('heading', { name: 'Deleting didn’t finish' })).toBeOnTheScreen();
  });

  test('finishes on Retry', async () => {
    await renderAfterFailedCleanup();

    await pressButton('Retry');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  test('returns to first run on Skip', async () => {
    await renderAfterFailedCleanup();

    await pressButton('Skip');

    expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
  });
});
