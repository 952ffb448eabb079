import { createSelector } from '@reduxjs/toolkit';
import { getMonthOfDate } from '../../domain/dates/isoMonths';
import { calculateMonthBalance } from '../../domain/expenses/calculateMonthBalance';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { RootState } from '../createStore';
import { selectCategories } from './configurationSelectors';
import { selectPayContext, selectToday, summarizePayMonthOnce } from './payMonthSelectors';

export function selectCurrentCalendarMonth(state: RootState): IsoMonth {
  return getMonthOfDate(selectToday(state));
}

function selectExpenseMonthRecords(state: RootState) {
  return state.records.visibleRecords?.expenseMonth ?? null;
}

/** The month on screen, which stays until the records of a newly requested month have loaded. */
export function selectExpenseMonth(state: RootState): IsoMonth {
  return (
    selectExpenseMonthRecords(state)?.month ??
    state.view.expenseMonth ??
    selectCurrentCalendarMonth(state)
  );
}

/** In chronological order. Null while the expense month is not loaded. */
export function selectMonthExpenses(state: RootState) {
  return selectExpenseMonthRecords(state)?.expenses ?? null;
}

/** The six months that end with the expense month. Empty while that month is not loaded. */
export const selectMonthBalances = createSelector(
  [
    selectExpenseMonthRecords,
    (state: RootState) => state.records.visibleRecords?.payMonths,
    selectPayContext,
  ],
  (records, payMonths, payContext) => {
    if (!records || !payMonths) return [];
    return Object.values(payMonths)
      .filter(({ month }) => records.trendMonths.includes(month))
      .map((payMonthRecords) =>
        calculateMonthBalance(
          summarizePayMonthOnce(payMonthRecords, payContext),
          records.incomeEntries,
          records.expenseTotals[payMonthRecords.month] ?? 0,
        ),
      );
  },
);

export function selectMonthBalance(state: RootState, month: IsoMonth) {
  return selectMonthBalances(state).find((balance) => balance.month === month) ?? null;
}

/** The last category used if it is active, else the first active one. Null if none is active. */
export function selectDefaultCategoryId(state: RootState): number | null {
  const lastCategoryId = selectExpenseMonthRecords(state)?.lastCategoryId;
  const activeCategories = selectCategories(state).filter((category) => !category.archived);
  const category = activeCategories.find(({ id }) => id === lastCategoryId) ?? activeCategories[0];
  return category?.id ?? null;
}
