import { getMonthOfDate, getMonthRange, shiftMonth } from '../../domain/dates/isoMonths';
import { getPayMonthOfDate } from '../../domain/dates/payPeriods';
import type { PayMonthRecords } from '../../domain/salary/summarizePayMonth';
import type { IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { Tables } from '../../services/Repository';
import type { ViewState } from '../viewSlice';
import { readExpenseMonth, type ExpenseMonthRecords } from './readExpenseMonth';
import { readPayMonths } from './readPayMonths';

/** The records of the months on screen. Their number does not grow with the user's history. */
export interface VisibleRecords {
  payMonths: Record<IsoMonth, PayMonthRecords>;
  /** For the calendar month of today. */
  currentExpenseTotal: MinorUnits;
  expenseMonth: ExpenseMonthRecords | null;
}

/** Home's two months, and the selected month with its neighbours, so that a swipe never waits. */
async function readVisiblePayMonths(tables: Tables, view: ViewState, payCycleStartDay: number) {
  const currentMonth = getPayMonthOfDate(view.today, payCycleStartDay);
  const selectedMonth = view.selectedMonth ?? currentMonth;
  const payMonths = await readPayMonths(
    tables,
    shiftMonth(selectedMonth, -1),
    shiftMonth(selectedMonth, 1),
    payCycleStartDay,
  );
  const previousMonth = shiftMonth(currentMonth, -1);
  if (selectedMonth !== currentMonth && selectedMonth !== previousMonth) {
    payMonths.push(...(await readPayMonths(tables, previousMonth, currentMonth, payCycleStartDay)));
  }
  return Object.fromEntries(payMonths.map((records) => [records.month, records]));
}

export async function readVisibleRecords(
  tables: Tables,
  view: ViewState,
  payCycleStartDay: number,
): Promise<VisibleRecords> {
  const calendarMonth = getMonthOfDate(view.today);
  const expenseTotals = await tables.expenses.sumByMonth(getMonthRange(calendarMonth));
  return {
    payMonths: await readVisiblePayMonths(tables, view, payCycleStartDay),
    currentExpenseTotal: expenseTotals[calendarMonth] ?? 0,
    expenseMonth:
      view.expenseMonth === null
        ? null
        : await readExpenseMonth(tables, view.expenseMonth, payCycleStartDay),
  };
}
