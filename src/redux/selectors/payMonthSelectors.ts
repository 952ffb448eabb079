import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getPayMonthOfDate } from '../../domain/dates/payPeriods';
import { summarizePayMonth, type PayContext } from '../../domain/salary/summarizePayMonth';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { RootState } from '../createStore';
import { selectRevisions, selectSettings } from './configurationSelectors';

export const selectToday = (state: RootState) => state.view.today;
export const selectPayCycleStartDay = (state: RootState) => selectSettings(state).payCycleStartDay;

/** The month of the pay period that contains today. */
export function selectCurrentMonth(state: RootState): IsoMonth {
  return getPayMonthOfDate(selectToday(state), selectPayCycleStartDay(state));
}

export function selectSelectedMonth(state: RootState): IsoMonth {
  return state.view.selectedMonth ?? selectCurrentMonth(state);
}

export const selectPayContext = createSelector(
  [selectToday, selectPayCycleStartDay, selectRevisions],
  (today, payCycleStartDay, revisions): PayContext => ({ today, payCycleStartDay, revisions }),
);

/** Memoized for as long as the store holds its arguments. */
export const summarizePayMonthOnce = weakMapMemoize(summarizePayMonth);

/** Null while `month` is not loaded. */
export function selectPayMonth(state: RootState, month: IsoMonth) {
  const records = state.records.visibleRecords?.payMonths[month];
  return records ? summarizePayMonthOnce(records, selectPayContext(state)) : null;
}

export function selectCurrentPayMonth(state: RootState) {
  return selectPayMonth(state, selectCurrentMonth(state));
}

export function selectSelectedPayMonth(state: RootState) {
  return selectPayMonth(state, selectSelectedMonth(state));
}
