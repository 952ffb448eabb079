import { buildCategory, buildExpense } from '../../../test/builders';
import { sumByCategory } from './sumByCategory';

const food = buildCategory({ id: 1, name: 'Food' });
const rent = buildCategory({ id: 2, name: 'Rent' });

test('sums each category and puts the largest first', () => {
  const expenses = [
    buildExpense({ categoryId: 1, amount: 100_10 }),
    buildExpense({ categoryId: 2, amount: 7_000_00 }),
    buildExpense({ categoryId: 1, amount: 200_20 }),
  ];

  expect(sumByCategory(expenses, [food, rent])).toEqual([
    { category: rent, total: 7_000_00 },
    { category: food, total: 300_30 },
  ]);
});

test('omits a category without expenses', () => {
  const totals = sumByCategory([buildExpense({ categoryId: 2, amount: 5_00 })], [food, rent]);

  expect(totals).toEqual([{ category: rent, total: 5_00 }]);
});

test('orders equal totals by category id', () => {
  const expenses = [buildExpense({ categoryId: 2 }), buildExpense({ categoryId: 1 })];

  const totals = sumByCategory(expenses, [rent, food]);

  expect(totals.map(({ category }) => category.id)).toEqual([1, 2]);
});
