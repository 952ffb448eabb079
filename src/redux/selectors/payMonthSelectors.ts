import { createSelector } from '@reduxjs/toolkit';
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

function selectPayMonthRecords(state: RootState, month: IsoMonth) {
  return state.records.visibleRecords?.payMonths[month];
}

/** Null while `month` is not loaded. */
export const selectPayMonth = createSelector(
  [selectPayMonthRecords, selectPayContext],
  (records, context) => (records ? summarizePayMonth(records, context) : null),
);

export function selectCurrentPayMonth(state: RootState) {
  return selectPayMonth(state, selectCurrentMonth(state));
}

export function selectSelectedPayMonth(state: RootState) {
  return selectPayMonth(state, selectSelectedMonth(state));
}
