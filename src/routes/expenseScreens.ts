import { ExpensesScreen } from '../pages/expenses/ExpensesScreen';
import { CategoriesScreen } from '../pages/categories/CategoriesScreen';

export const expenseScreens = {
  Expenses: ExpensesScreen,
  Categories: CategoriesScreen,
};
