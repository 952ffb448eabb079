import { createSelector } from '@reduxjs/toolkit';
import { getPayMonthOfDate } from '../../domain/dates/payPeriods';
import { findRevisionInForce } from '../../domain/salary/findRevisionInForce';
import type { SalaryInput } from '../../domain/salary/SalaryInput';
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
  (payMonth, { revisions, today, payCycleStartDay }): SalaryInput | null => {
    const [firstRevision] = revisions;
    if (!payMonth || !firstRevision) return null;
    const { month, attendance, adjustments } = payMonth;
    const { profile, components } = findRevisionInForce(revisions, month) ?? firstRevision;
    return { month, today, payCycleStartDay, profile, components, adjustments, attendance };
  },
);
