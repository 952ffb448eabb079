import { incomeEntrySchema, type IncomeEntry } from '../../models/IncomeEntry';
import type { Draft } from '../../services/Repository';
import type { AppThunk } from '../createStore';
import { commitMonthWrite } from './commitWrite';

const incomeDraftSchema = incomeEntrySchema.partial({ id: true });

export function saveIncomeEntry(entry: Draft<IncomeEntry>): AppThunk {
  return commitMonthWrite('income_saved', (tables) =>
    tables.income.upsert([incomeDraftSchema.parse(entry)]),
  );
}

export function deleteIncomeEntry(id: number): AppThunk {
  return commitMonthWrite('income_deleted', (tables) => tables.income.delete([id]));
}
