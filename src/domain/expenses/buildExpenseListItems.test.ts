import { buildCategory, buildExpense } from '../../../test/builders';
import { buildExpenseListItems } from './buildExpenseListItems';

const expenses = [
  buildExpense({ id: 3, date: '2026-09-01', amount: 50_00 }),
  buildExpense({ id: 1, date: '2026-09-10', amount: 100_00 }),
  buildExpense({ id: 2, date: '2026-09-10', amount: 20_50 }),
];

test('puts each day and its total before its expenses, newest first', () => {
  expect(buildExpenseListItems(expenses, [buildCategory()])).toMatchObject([
    { date: '2026-09-10', total: 120_50 },
    { expense: { id: 2 } },
    { expense: { id: 1 } },
    { date: '2026-09-01', total: 50_00 },
    { expense: { id: 3 } },
  ]);
});

test('marks the first and last expense of each day', () => {
  const items = buildExpenseListItems(expenses, [buildCategory()]);

  expect(items.filter(({ type }) => type === 'expense')).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});
