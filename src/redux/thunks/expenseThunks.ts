import { expenseSchema, type Expense } from '../../models/Expense';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { AppThunk } from '../createStore';
import { viewChanged } from '../viewSlice';
import { commitWrite } from './commitWrite';
import { loadRecords } from './loadRecords';

type NewExpense = Omit<Expense, 'id' | 'createdAt'>;

const expenseDraftSchema = expenseSchema.partial({ id: true });

export function changeExpenseMonth(month: IsoMonth): AppThunk {
  return (dispatch) => {
    dispatch(viewChanged({ expenseMonth: month }));
    return dispatch(loadRecords());
  };
}

/** An edited or restored expense keeps its `id` and `createdAt`. */
export function saveExpense(expense: NewExpense | Expense): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const draft = expenseDraftSchema.parse({ createdAt: clock.getNow().toISOString(), ...expense });
    await dispatch(commitWrite('expense_saved', (tables) => tables.expenses.upsert([draft])));
  };
}

export function deleteExpense(id: number): AppThunk {
  return commitWrite('expense_deleted', (tables) => tables.expenses.delete([id]));
}
