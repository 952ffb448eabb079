import type { Expense } from '../../models/Expense';

export interface ExpenseFilter {
  kind: Expense['kind'] | 'all';
  /** Null matches every category. */
  categoryId: number | null;
}

export function filterExpenses(
  expenses: Expense[],
  { kind, categoryId }: ExpenseFilter,
): Expense[] {
  return expenses
    .filter((expense) => kind === 'all' || expense.kind === kind)
    .filter((expense) => categoryId === null || expense.categoryId === categoryId);
}
