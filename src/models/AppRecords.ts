import type { Adjustment } from './Adjustment';
import type { AppSettings } from './AppSettings';
import type { AttendanceDay } from './AttendanceDay';
import type { Category } from './Category';
import type { Expense } from './Expense';
import type { IncomeEntry } from './IncomeEntry';
import type { Payslip } from './Payslip';
import type { ReminderSetting } from './ReminderSetting';
import type { SalaryRevision } from './SalaryRevision';

/** All of the user's data. */
export interface AppRecords {
  settings: AppSettings;
  reminder: ReminderSetting | null;
  revisions: SalaryRevision[];
  attendance: AttendanceDay[];
  adjustments: Adjustment[];
  payslips: Payslip[];
  categories: Category[];
  expenses: Expense[];
  income: IncomeEntry[];
}
