import { createSelector } from '@reduxjs/toolkit';
import { getPayMonthOfDate } from '../../domain/dates/payPeriods';
import { findGoverningRevision } from '../../domain/revisions/findGoverningRevision';
import type { SalaryInput } from '../../domain/salary/SalaryInput';
import { toSalaryInput } from '../../domain/salary/summarizePayMonth';
import type { IsoDate } from '../../models/fieldSchemas';
import type { RootState } from '../createStore';
import { selectPayContext, selectPayCycleStartDay, selectPayMonth } from './payMonthSelectors';

function selectPayMonthOfDate(state: RootState, date: IsoDate) {
  return selectPayMonth(state, getPayMonthOfDate(date, selectPayCycleStartDay(state)));
}

/** Null while the pay month of `date` is not loaded. */
export function selectDay(state: RootState, date: IsoDate) {
  return selectPayMonthOfDate(state, date)?.days.find((day) => day.date === date) ?? null;
}

/**
 * The input that prices a record on a date, or null without a profile. Unlike `estimate.input`, it
 * exists for an empty month before the first revision, which gets an estimate with its first record.
 */
export const selectSalaryInputOfDate = createSelector(
  [selectPayMonthOfDate, selectPayContext],
  (payMonth, context): SalaryInput | null => {
    if (!payMonth) return null;
    const revision = findGoverningRevision(context.revisions, payMonth.month);
    return revision ? toSalaryInput(payMonth, context, revision) : null;
  },
);
