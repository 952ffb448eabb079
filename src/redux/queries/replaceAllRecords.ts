import type { AppRecords } from '../../models/AppRecords';
import type { Tables } from '../../services/Repository';
import { clearAllTables } from './clearAllTables';

export async function replaceAllRecords(tables: Tables, records: AppRecords): Promise<void> {
  await clearAllTables(tables);
  await tables.settings.set(records.settings);
  if (records.reminder) await tables.reminder.set(records.reminder);
  await tables.revisions.upsert(records.revisions);
  await tables.attendance.upsert(records.attendance);
  await tables.adjustments.upsert(records.adjustments);
  await tables.payslips.upsert(records.payslips);
  await tables.categories.upsert(records.categories);
  await tables.expenses.upsert(records.expenses);
  await tables.income.upsert(records.income);
}
