import { CategoriesScreen } from '../pages/categories/CategoriesScreen';
import { ExpensesScreen } from '../pages/expenses/ExpensesScreen';
import { ExpenseFormScreen } from '../pages/expenses/form/ExpenseFormScreen';

export const expenseScreens = {
  Expenses: ExpensesScreen,
  ExpenseForm: ExpenseFormScreen,
  Categories: CategoriesScreen,
};
