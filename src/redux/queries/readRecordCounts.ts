import type { RecordCounts } from '../../domain/backup/recordCounts';
import type { Tables } from '../../services/Repository';

export async function readRecordCounts(tables: Tables): Promise<RecordCounts> {
  return {
    revisions: await tables.revisions.countAll(),
    attendance: await tables.attendance.countAll(),
    adjustments: await tables.adjustments.countAll(),
    payslips: await tables.payslips.countAll(),
    categories: await tables.categories.countAll(),
    expenses: await tables.expenses.countAll(),
    income: await tables.income.countAll(),
  };
}
