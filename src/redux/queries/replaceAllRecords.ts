import { countRecords } from '../../domain/backup/recordCounts';
import type { AppRecords } from '../../models/AppRecords';
import type { Draft, Table, Tables } from '../../services/Repository';
import { clearAllTables } from './clearAllTables';

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const RECORDS_PER_PROGRESS_STEP = 2000;

export async function replaceAllRecords(
  tables: Tables,
  records: AppRecords,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = countRecords(records);
  let insertedCount = 0;

  async function insertItems<Item, Key>(table: Table<Item, Key>, items: Draft<Item>[]) {
    for (let offset = 0; offset < items.length; offset += RECORDS_PER_PROGRESS_STEP) {
      const batch = items.slice(offset, offset + RECORDS_PER_PROGRESS_STEP);
      await table.upsert(batch);
      insertedCount += batch.length;
      onProgress?.(insertedCount / totalCount);
    }
  }

  await clearAllTables(tables);
  await tables.settings.set(records.settings);
  if (records.reminder) await tables.reminder.set(records.reminder);
  await insertItems(tables.revisions, records.revisions);
  await insertItems(tables.attendance, records.attendance);
  await insertItems(tables.adjustments, records.adjustments);
  await insertItems(tables.payslips, records.payslips);
  await insertItems(tables.categories, records.categories);
  await insertItems(tables.expenses, records.expenses);
  await insertItems(tables.income, records.income);
}
