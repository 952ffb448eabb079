import type { Category } from '../../models/Category';
import type { Expense } from '../../models/Expense';
import type { IsoDate, MinorUnits } from '../../models/fieldSchemas';
import { groupBy } from '../collections/groupBy';
import { sumBy } from '../collections/sumBy';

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
  const categoriesById = new Map(categories.map((category) => [category.id, category]));

  function buildExpenseItem(expense: Expense, index: number, dayExpenses: Expense[]): ExpenseItem {
    const category = categoriesById.get(expense.categoryId);
    if (!category) throw new Error(`categories lacks categoryId ${expense.categoryId}`);
    const isLastOfDay = index === dayExpenses.length - 1;
    return { type: 'expense', expense, category, isFirstOfDay: index === 0, isLastOfDay };
  }

  const expensesByDate = groupBy([...expenses].reverse(), (expense) => expense.date);
  return [...expensesByDate].flatMap(([date, dayExpenses]): ExpenseListItem[] => [
    { type: 'day', date, total: sumBy(dayExpenses, (expense) => expense.amount) },
    ...dayExpenses.map(buildExpenseItem),
  ]);
}
