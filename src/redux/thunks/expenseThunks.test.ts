import { buildExpense } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { listStoredRecords } from '../../../test/queries/listStoredRecords';
import { selectExpenseMonth, selectMonthExpenses } from '../selectors/expenseSelectors';
import { selectToday } from '../selectors/payMonthSelectors';
import { changeExpenseMonth, saveExpense } from './expenseThunks';
import { refreshToday } from './viewThunks';

const newExpense = {
  amount: 340_00,
  categoryId: 1,
  date: '2026-09-30',
  kind: 'personal',
  note: null,
};

test.each([
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ['America/Los_Angeles', 'Asia/Tokyo'],
  ['America/Sao_Paulo', 'UTC'],
  ['UTC', 'Asia/Kolkata'],
  ['Asia/Kolkata', 'Pacific/Auckland'],
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
])(
  'keeps an expense entered at 23:30 on the last day in %s in that month when read in %s',
  async (entryTimeZone, readTimeZone) => {
    setTimeZone(entryTimeZone);
    const { store, services } = await createTestStore({ records: {} });
    services.clock.now = new Date('2026-09-30T23:30:00');
    await store.dispatch(refreshToday());

    await store.dispatch(saveExpense({ ...newExpense, date: selectToday(store.getState()) }));
    setTimeZone(readTimeZone);
    await store.dispatch(changeExpenseMonth('2026-09'));

    expect(selectMonthExpenses(store.getState())).toMatchObject([{ date: '2026-09-30' }]);
  },
);

test('stamps a new expense with the time of the clock', async () => {
  const { store, services } = await createTestStore({ records: {} });
  services.clock.now = new Date('2026-09-30T04:30:00.000Z');

  await store.dispatch(saveExpense(newExpense));

  const [expense] = await listStoredRecords(services, 'expenses');
  expect(expense.createdAt).toBe('2026-09-30T04:30:00.000Z');
});

test('keeps the id and createdAt of an edited expense', async () => {
  const expense = buildExpense({ id: 7, createdAt: '2026-09-10T10:00:00.000Z' });
  const { store, services } = await createTestStore({ records: { expenses: [expense] } });

  await store.dispatch(saveExpense({ ...expense, amount: 5_00 }));

  expect(await listStoredRecords(services, 'expenses')).toMatchObject([
    { id: 7, amount: 5_00, createdAt: '2026-09-10T10:00:00.000Z' },
  ]);
});

test.each([
  ['an amount above the limit', { amount: 99_999_999_01 }, /amount/],
  ['a date that does not exist', { date: '2026-09-31' }, /date/],
  ['an unknown category', { categoryId: 99 }, /FOREIGN KEY/],
])('rejects %s', async (_description, overrides, expectedMessage) => {
  const { store } = await createTestStore({ records: {} });

  const result = store.dispatch(saveExpense({ ...newExpense, ...overrides }));

  await expect(result).rejects.toThrow(expectedMessage);
});

test('keeps the loaded month and its expenses until the requested month has loaded', async () => {
  const { store } = await createTestStore({ records: { expenses: [buildExpense()] } });
  await store.dispatch(changeExpenseMonth('2026-09'));

  void store.dispatch(changeExpenseMonth('2026-08'));

  expect(selectExpenseMonth(store.getState())).toBe('2026-09');
  expect(selectMonthExpenses(store.getState())).toMatchObject([{ date: '2026-09-10' }]);
});
