import { adjustmentSchema, type Adjustment } from '../../models/Adjustment';
import type { Draft } from '../../services/Repository';
import type { AppThunk } from '../createStore';
import { commitMonthWrite } from './commitWrite';

const adjustmentDraftSchema = adjustmentSchema.partial({ id: true });

export function saveAdjustment(draft: Draft<Adjustment>): AppThunk {
  return commitMonthWrite('adjustment_saved', (tables) =>
    tables.adjustments.upsert([adjustmentDraftSchema.parse(draft)]),
  );
}

export function deleteAdjustment(id: number): AppThunk {
  return commitMonthWrite('adjustment_deleted', (tables) => tables.adjustments.delete([id]));
}
