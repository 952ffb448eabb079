import type { IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { IncomeEntry } from '../../models/IncomeEntry';
import { sumAmounts } from '../money/sumAmounts';
import { hasRecordedPay } from '../salary/hasRecordedPay';
import type { PayMonth } from '../salary/summarizePayMonth';

export interface MonthBalance {
  month: IsoMonth;
  /** Null if the month has no estimate that counts as income. */
  estimatedSalary: MinorUnits | null;
  otherIncomeEntries: IncomeEntry[];
  otherIncome: MinorUnits;
  incomeTotal: MinorUnits;
  expenseTotal: MinorUnits;
  /** Negative if the month is overspent. */
  remainder: MinorUnits;
}

function getEstimatedSalary(payMonth: PayMonth) {
  const { estimate, phase } = payMonth;
  return estimate && phase !== 'future' && hasRecordedPay(payMonth) ? estimate.breakdown.net : null;
}

/** `incomeEntries` may span several months. `expenseTotal` is that of the calendar month. */
export function calculateMonthBalance(
  payMonth: PayMonth,
  incomeEntries: IncomeEntry[],
  expenseTotal: MinorUnits,
): MonthBalance {
  const estimatedSalary = getEstimatedSalary(payMonth);
  const otherIncomeEntries = incomeEntries.filter(
    (entry) => entry.month === payMonth.month && entry.source === 'manual',
  );
  const otherIncome = sumAmounts(otherIncomeEntries);
  const incomeTotal = (estimatedSalary ?? 0) + otherIncome;
  return {
    month: payMonth.month,
    estimatedSalary,
    otherIncomeEntries,
    otherIncome,
    incomeTotal,
    expenseTotal,
    remainder: incomeTotal - expenseTotal,
  };
}
