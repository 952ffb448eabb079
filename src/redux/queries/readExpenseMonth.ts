import { getMonthRange, listMonths, shiftMonth } from '../../domain/dates/isoMonths';
import type { Expense } from '../../models/Expense';
import type { IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { IncomeEntry } from '../../models/IncomeEntry';
import type { Tables } from '../../services/Repository';

const TREND_MONTH_COUNT = 6;

/** One month's expenses, and what the chart needs about the six months that end with it. */
export interface ExpenseMonthRecords {
  month: IsoMonth;
  expenses: Expense[];
  expenseTotals: Record<IsoMonth, MinorUnits>;
  incomeEntries: IncomeEntry[];
  trendMonths: IsoMonth[];
  /** Of the expense that was added last, in any month. */
  lastCategoryId: number | null;
}

export async function readExpenseMonth(
  tables: Tables,
  month: IsoMonth,
): Promise<ExpenseMonthRecords> {
  const firstMonth = shiftMonth(month, 1 - TREND_MONTH_COUNT);
  const { start, end } = getMonthRange(month);
  return {
    month,
    expenses: await tables.expenses.listBetween(start, end),
    expenseTotals: await tables.expenses.sumByMonth({
      start: getMonthRange(firstMonth).start,
      end,
    }),
    incomeEntries: await tables.income.listBetween(firstMonth, month),
    trendMonths: listMonths(firstMonth, month),
    lastCategoryId: (await tables.expenses.findLastCreated())?.categoryId ?? null,
  };
}
