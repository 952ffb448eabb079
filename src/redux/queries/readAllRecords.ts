import type { AppRecords } from '../../models/AppRecords';
import type { AppSettings } from '../../models/AppSettings';
import type { Tables } from '../../services/Repository';

/** `defaultSettings` applies until the user has stored any. */
export async function readAllRecords(
  tables: Tables,
  defaultSettings: AppSettings,
): Promise<AppRecords> {
  return {
    settings: (await tables.settings.get()) ?? defaultSettings,
    reminder: await tables.reminder.get(),
    revisions: await tables.revisions.listAll(),
    attendance: await tables.attendance.listAll(),
    adjustments: await tables.adjustments.listAll(),
    payslips: await tables.payslips.listAll(),
    categories: await tables.categories.listAll(),
    expenses: await tables.expenses.listAll(),
    income: await tables.income.listAll(),
  };
}
