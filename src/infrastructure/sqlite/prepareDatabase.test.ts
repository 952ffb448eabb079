import { createTestServices } from '../../../test/createTestServices';
import { MemoryDatabase } from '../../../test/fakes/MemoryDatabase';
import { buildFullRecords } from '../../../test/fixtures/buildFullRecords';
import { NewerDatabaseError } from '../../services/NewerDatabaseError';
import { MIGRATIONS } from './migrations';
import { prepareDatabase } from './prepareDatabase';

const EXTENDED_MIGRATIONS = [
  ...MIGRATIONS,
  'ALTER TABLE expenses ADD COLUMN tax INTEGER',
  'UPDATE expenses SET tax = 0, amount = amount + 1',
];

async function readVersion(database) {
  const [row] = await database.getAllAsync('PRAGMA user_version', []);
  return row.user_version;
}

async function openPopulatedDatabase() {
  const { database } = await createTestServices({ records: buildFullRecords() });
  return database;
}

test('brings a new database to the latest version', async () => {
  const database = await MemoryDatabase.open();

  await prepareDatabase(database);

  expect(await readVersion(database)).toBe(MIGRATIONS.length);
});

test('applies each pending migration once, in order', async () => {
  const database = await openPopulatedDatabase();

  await prepareDatabase(database, EXTENDED_MIGRATIONS);
  await prepareDatabase(database, EXTENDED_MIGRATIONS);

  expect(database.dumpTables().expenses).toMatchObject([{ amount: 20_00, tax: 0 }]);
});

test.each([
  ['the connection pragmas', 1],
  ['the version query', 2],
  ['BEGIN', 3],
  ['the first pending migration', 4],
  ['the second pending migration', 5],
  ['the version update', 6],
  ['COMMIT', 7],
])('keeps the data and the version after a failure in %s', async (_name, statementNumber) => {
  const database = await openPopulatedDatabase();
  const initialTables = database.dumpTables();
  database.failStatement(statementNumber);

  await expect(prepareDatabase(database, EXTENDED_MIGRATIONS)).rejects.toThrow('Injected failure');

  expect(database.dumpTables()).toEqual(initialTables);
  expect(await readVersion(database)).toBe(MIGRATIONS.length);
});

test('creates no table after a failure at any statement inside the first migration', async () => {
  const database = await MemoryDatabase.open();
  const statements = MIGRATIONS[0].split(';');

  for (const index of statements.keys()) {
    const failingMigration = statements.with(index, 'SELECT missingColumn').join(';');

    await expect(prepareDatabase(database, [failingMigration])).rejects.toThrow('missingColumn');

    expect(database.dumpTables()).toEqual({});
  }
});

test('refuses a newer database, and leaves it unchanged', async () => {
  const database = await openPopulatedDatabase();
  await prepareDatabase(database, EXTENDED_MIGRATIONS);
  const initialTables = database.dumpTables();

  await expect(prepareDatabase(database)).rejects.toThrow(NewerDatabaseError);

  expect(database.dumpTables()).toEqual(initialTables);
});
