import type { Category } from '../../models/Category';
import type { Expense } from '../../models/Expense';
import type { DateRange } from '../../models/fieldSchemas';
import type { PayMonth, SalaryEstimate } from '../salary/summarizePayMonth';

export type EstimatedPayMonth = PayMonth & { estimate: SalaryEstimate };

export interface SalaryRecords {
  subject: 'salary';
  payMonths: EstimatedPayMonth[];
}

export interface AttendanceRecords {
  subject: 'attendance';
  /** The first and last are cut to the report's range. */
  payMonths: PayMonth[];
}

export interface ExpenseRecords {
  subject: 'expenses';
  range: DateRange;
  expenses: Expense[];
  categories: Category[];
}

/** What one report shows. */
export type ReportRecords = SalaryRecords | AttendanceRecords | ExpenseRecords;
