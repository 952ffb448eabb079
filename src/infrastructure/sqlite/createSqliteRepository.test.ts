import { buildCategory } from '../../../test/builders';
import { MemoryDatabase } from '../../../test/fakes/MemoryDatabase';
import { createSqliteRepository } from './createSqliteRepository';

const countCategories = (tables) => tables.categories.countAll();

async function insertAndFail(tables) {
  await tables.categories.upsert([buildCategory({ id: 9 })]);
  throw new Error('Operation failed');
}

test('returns the result of a write', async () => {
  const repository = createSqliteRepository(MemoryDatabase.open);

  expect(await repository.write(async () => 42)).toBe(42);
});

test('rolls back a write that rejects', async () => {
  const repository = createSqliteRepository(MemoryDatabase.open);

  await expect(repository.write(insertAndFail)).rejects.toThrow('Operation failed');

  expect(await repository.read(countCategories)).toBe(0);
});

test('commits a write that overlaps a failing one', async () => {
  const repository = createSqliteRepository(MemoryDatabase.open);

  await Promise.allSettled([
    repository.write(insertAndFail),
    repository.write((tables) => tables.categories.upsert([buildCategory({ id: 1 })])),
  ]);

  expect(await repository.read((tables) => tables.categories.listAll())).toMatchObject([{ id: 1 }]);
});

test('opens one connection for concurrent operations', async () => {
  const openConnection = jest.fn(MemoryDatabase.open);
  const repository = createSqliteRepository(openConnection);

  await Promise.all([repository.read(countCategories), repository.read(countCategories)]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('opens again after opening failed', async () => {
  const openConnection = jest.fn(MemoryDatabase.open).mockRejectedValueOnce(new Error('Locked'));
  const repository = createSqliteRepository(openConnection);
  await expect(repository.read(countCategories)).rejects.toThrow('Locked');

  expect(await repository.read(countCategories)).toBe(0);
});

test('truncates the write-ahead log after compacting', async () => {
  const database = await MemoryDatabase.open();
  const execAsync = jest.spyOn(database, 'execAsync');

  await createSqliteRepository(async () => database).compact();

  expect(execAsync.mock.calls.slice(-2)).toEqual([['VACUUM'], ['PRAGMA wal_checkpoint(TRUNCATE)']]);
});
