import type { AppRecords } from '../../models/AppRecords';
import { sumBy } from '../collections/sumBy';

/** In the order in which the user sees them. */
export const RECORD_LIST_NAMES = [
  'attendance',
  'expenses',
  'categories',
  'revisions',
  'adjustments',
  'payslips',
  'income',
] as const;

export type RecordCounts = Record<(typeof RECORD_LIST_NAMES)[number], number>;

/** The settings and the reminder are not counted. */
export function countRecords(records: AppRecords): number {
  return sumBy(RECORD_LIST_NAMES, (name) => records[name].length);
}
