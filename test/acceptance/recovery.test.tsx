import { screen } from '@testing-library/react-native';
import { createSqliteRepository } from '../../src/infrastructure/sqlite/createSqliteRepository';
import { pressButton } from '../actions/userActions';
import { buildExpense } from '../builders';
import { createTestServices } from '../createTestServices';
import { launchApp } from '../renderApp';

/** `beforeOpen` runs on a populated database each time that the app tries to open it. */
async function launchWithDatabase(beforeOpen) {
  const services = await createTestServices({ records: { expenses: [buildExpense()] } });
  services.repository = createSqliteRepository(async () => {
    await beforeOpen(services.database);
    return services.database;
  });
  await launchApp(services);
  return services;
}

const setNewerVersion = (database) => database.execAsync('PRAGMA user_version = 99');
// The first migration then fails, because its tables exist.
const resetVersion = (database) => database.execAsync('PRAGMA user_version = 0');

describe.each([
  ['fails to open', () => Promise.reject(new Error('Locked')), 'Couldn’t open your records'],
  ['fails to migrate', resetVersion, 'Couldn’t open your records'],
  ['is newer than the app', setNewerVersion, 'Update Dayworth'],
])('a database that %s', (_description, beforeOpen, expectedTitle) => {
  test('gets an explanation', async () => {
    await launchWithDatabase(beforeOpen);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('keeps its records', async () => {
    const { database } = await launchWithDatabase(beforeOpen);

    expect(database.dumpTables().expenses).toHaveLength(1);
  });
});

test('opens the app when Retry succeeds', async () => {
  await launchWithDatabase(jest.fn().mockRejectedValueOnce(new Error('Locked')));

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('gives the next step when Retry fails', async () => {
  await launchWithDatabase(resetVersion);

  await pressButton('Retry');

  expect(screen.getByText(/Restart your phone/)).toBeOnTheScreen();
});
