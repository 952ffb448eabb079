import type { Category } from '../../models/Category';
import type { Expense } from '../../models/Expense';
import type { MinorUnits } from '../../models/fieldSchemas';
import { groupBy } from '../collections/groupBy';
import { sumAmounts } from '../money/sumAmounts';

export interface CategoryTotal {
  category: Category;
  total: MinorUnits;
}

/** The categories that have expenses, largest total first. Equal totals are in order of id. */
export function sumByCategory(expenses: Expense[], categories: Category[]): CategoryTotal[] {
  const expensesByCategoryId = groupBy(expenses, (expense) => expense.categoryId);
  return categories
    .flatMap((category) => {
      const categoryExpenses = expensesByCategoryId.get(category.id);
      if (!categoryExpenses) return [];
      return { category, total: sumAmounts(categoryExpenses) };
    })
    .sort((first, second) => second.total - first.total || first.category.id - second.category.id);
}
