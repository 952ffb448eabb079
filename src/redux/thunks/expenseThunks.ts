import { expenseSchema, type Expense } from '../../models/Expense';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { AppThunk } from '../createStore';
import { viewChanged } from '../viewSlice';
import { commitMonthWrite } from './commitWrite';
import { loadVisibleMonths } from './loadRecords';

type NewExpense = Omit<Expense, 'id' | 'createdAt'>;

const expenseDraftSchema = expenseSchema.partial({ id: true });

/** Null unloads the month. */
export function changeExpenseMonth(month: IsoMonth | null): AppThunk {
  return (dispatch) => {
    dispatch(viewChanged({ expenseMonth: month }));
    return dispatch(loadVisibleMonths());
  };
}

/** An edited or restored expense keeps its `id` and `createdAt`. */
export function saveExpense(expense: NewExpense | Expense): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const draft = expenseDraftSchema.parse({ createdAt: clock.getNow().toISOString(), ...expense });
    await dispatch(commitMonthWrite('expense_saved', (tables) => tables.expenses.upsert([draft])));
  };
}

export function deleteExpense(id: number): AppThunk {
  return commitMonthWrite('expense_deleted', (tables) => tables.expenses.delete([id]));
}
