import {
  buildCategory,
  buildExpense,
  buildPayComponent,
  buildRevision,
} from '../../../test/builders';
import { MemoryDatabase } from '../../../test/fakes/MemoryDatabase';
import { createTables } from './createTables';
import { prepareDatabase } from './prepareDatabase';

async function openTables(expenses = []) {
  const database = await MemoryDatabase.open();
  await prepareDatabase(database);
  const tables = createTables(database);
  await tables.categories.upsert([buildCategory()]);
  await tables.expenses.upsert(expenses);
  return tables;
}

const EXPENSES = [
  buildExpense({ id: 1, date: '2026-09-30', amount: 10_00 }),
  buildExpense({ id: 2, date: '2026-08-31', amount: 20_00 }),
  buildExpense({ id: 3, date: '2026-10-01', amount: 30_00 }),
  buildExpense({ id: 4, date: '2026-09-01', amount: 40_00 }),
];

describe('expenses', () => {
  test('lists a range in date order, with both ends', async () => {
    const { expenses } = await openTables(EXPENSES);

    expect(await expenses.listBetween('2026-09-01', '2026-09-30')).toMatchObject([
      { id: 4 },
      { id: 1 },
    ]);
  });

  test('sums a range by month', async () => {
    const { expenses } = await openTables(EXPENSES);

    const totals = await expenses.sumByMonth({ start: '2026-07-01', end: '2026-09-30' });

    expect(totals).toEqual({ '2026-08': 20_00, '2026-09': 50_00 });
  });

  test('finds the earliest by date', async () => {
    const { expenses } = await openTables(EXPENSES);

    expect(await expenses.findEarliest()).toMatchObject({ id: 2 });
  });

  test('replaces the row that has the same id', async () => {
    const { expenses } = await openTables([buildExpense()]);

    await expenses.upsert([buildExpense({ amount: 5_00 })]);

    expect(await expenses.listAll()).toMatchObject([{ id: 1, amount: 5_00 }]);
  });

  test('does not reuse the id of a deleted row', async () => {
    const { expenses } = await openTables(EXPENSES);
    await expenses.delete([4]);

    await expenses.upsert([buildExpense({ id: undefined })]);

    expect(await expenses.findLastCreated()).toMatchObject({ id: 5 });
  });

  test('stores SQL in a note as text', async () => {
    const note = "'); DROP TABLE expenses; --";

    const { expenses } = await openTables([buildExpense({ note })]);

    expect(await expenses.listAll()).toMatchObject([{ note }]);
  });

  test('inserts more values than one statement can bind', async () => {
    const { expenses } = await openTables();

    await expenses.upsert(Array.from({ length: 5001 }, (_, id) => buildExpense({ id })));

    expect(await expenses.countAll()).toBe(5001);
  });
});

test('refuses to delete a category that has expenses', async () => {
  const { categories } = await openTables(EXPENSES);

  await expect(categories.delete([1])).rejects.toThrow('FOREIGN KEY');
});

describe('revisions', () => {
  const components = [buildPayComponent({ id: 1, sort: 1 }), buildPayComponent({ id: 2, sort: 0 })];

  test('lists components in sort order', async () => {
    const { revisions } = await openTables();

    await revisions.upsert([buildRevision({ components })]);

    expect(await revisions.listAll()).toMatchObject([{ components: [{ id: 2 }, { id: 1 }] }]);
  });

  test('deletes a component that the saved revision no longer has', async () => {
    const { revisions } = await openTables();
    await revisions.upsert([buildRevision({ components })]);

    await revisions.upsert([buildRevision({ components: [components[0]] })]);

    expect(await revisions.listAll()).toMatchObject([{ components: [{ id: 1 }] }]);
  });
});

test('keeps only the last value of a singleton table', async () => {
  const { reminder } = await openTables();
  await reminder.set({ enabled: true, time: '19:00', weekdays: [1] });

  await reminder.set({ enabled: false, time: '08:00', weekdays: [0, 6] });

  expect(await reminder.get()).toEqual({ enabled: false, time: '08:00', weekdays: [0, 6] });
});

test('adds a notification response key once', async () => {
  const { notificationResponses } = await openTables();

  expect(await notificationResponses.addIfAbsent('key')).toBe(true);
  expect(await notificationResponses.addIfAbsent('key')).toBe(false);
});
