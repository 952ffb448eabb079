import type { Category } from '../../models/Category';
import type { Expense } from '../../models/Expense';
import type { IsoDate, MinorUnits } from '../../models/fieldSchemas';
import { groupBy } from '../collections/groupBy';
import { sumAmounts } from '../money/sumAmounts';
import { createCategoryLookup } from './createCategoryLookup';

export interface DayItem {
  type: 'day';
  date: IsoDate;
  total: MinorUnits;
}

export interface ExpenseItem {
  type: 'expense';
  expense: Expense;
  category: Category;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type ExpenseListItem = DayItem | ExpenseItem;

/** Each day followed by its expenses, newest first. `expenses` must be in chronological order. */
export function buildExpenseListItems(
  expenses: Expense[],
  categories: Category[],
): ExpenseListItem[] {
  const getCategory = createCategoryLookup(categories);

  function buildExpenseItem(expense: Expense, index: number, dayExpenses: Expense[]): ExpenseItem {
    const category = getCategory(expense.categoryId);
    const isLastOfDay = index === dayExpenses.length - 1;
    return { type: 'expense', expense, category, isFirstOfDay: index === 0, isLastOfDay };
  }

  const expensesByDate = groupBy([...expenses].reverse(), (expense) => expense.date);
  return [...expensesByDate].flatMap(([date, dayExpenses]): ExpenseListItem[] => [
    { type: 'day', date, total: sumAmounts(dayExpenses) },
    ...dayExpenses.map(buildExpenseItem),
  ]);
}
