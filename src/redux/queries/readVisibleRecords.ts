import {
  getMonthOfDate,
  getMonthRange,
  listMonths,
  shiftMonth,
} from '../../domain/dates/isoMonths';
import { mergeConsecutiveMonths } from '../../domain/dates/mergeConsecutiveMonths';
import { getPayMonthOfDate } from '../../domain/dates/payPeriods';
import type { PayMonthRecords } from '../../domain/salary/summarizePayMonth';
import type { IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { Tables } from '../../services/Repository';
import type { ViewState } from '../viewSlice';
import { readExpenseMonth, type ExpenseMonthRecords } from './readExpenseMonth';
import { readPayMonths } from './readPayMonths';

/** The records of the months on screen. Their number does not grow with the user's history. */
export interface VisibleRecords {
  /** Keys are in chronological order. */
  payMonths: Record<IsoMonth, PayMonthRecords>;
  /** For the calendar month of today. */
  currentExpenseTotal: MinorUnits;
  expenseMonth: ExpenseMonthRecords | null;
}

/** Home's two months, and the selected month with its neighbours, so that a swipe never waits. */
function listTabMonths(view: ViewState, payCycleStartDay: number): IsoMonth[] {
  const currentMonth = getPayMonthOfDate(view.today, payCycleStartDay);
  const selectedMonth = view.selectedMonth ?? currentMonth;
  return [
    shiftMonth(currentMonth, -1),
    currentMonth,
    ...listMonths(shiftMonth(selectedMonth, -1), shiftMonth(selectedMonth, 1)),
  ];
}

export async function readVisibleRecords(
  tables: Tables,
  view: ViewState,
  payCycleStartDay: number,
): Promise<VisibleRecords> {
  const calendarMonth = getMonthOfDate(view.today);
  const expenseTotals = await tables.expenses.sumByMonth(getMonthRange(calendarMonth));
  const expenseMonth =
    view.expenseMonth === null ? null : await readExpenseMonth(tables, view.expenseMonth);

  const months = [...listTabMonths(view, payCycleStartDay), ...(expenseMonth?.trendMonths ?? [])];
  const payMonths: PayMonthRecords[] = [];
  for (const { firstMonth, lastMonth } of mergeConsecutiveMonths(months)) {
    payMonths.push(...(await readPayMonths(tables, firstMonth, lastMonth, payCycleStartDay)));
  }

  return {
    payMonths: Object.fromEntries(payMonths.map((records) => [records.month, records])),
    currentExpenseTotal: expenseTotals[calendarMonth] ?? 0,
    expenseMonth,
  };
}
