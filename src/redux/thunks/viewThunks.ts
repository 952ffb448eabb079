import { toIsoDate } from '../../domain/dates/isoDates';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { AppThunk } from '../createStore';
import { selectCurrentMonth } from '../selectors/payMonthSelectors';
import { viewChanged } from '../viewSlice';
import { loadRecords, loadVisibleMonths } from './loadRecords';

export function refreshToday(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(viewChanged({ today: toIsoDate(clock.getNow()) }));
    return dispatch(loadRecords());
  };
}

export function changeSelectedMonth(month: IsoMonth): AppThunk {
  return (dispatch, getState) => {
    const isCurrentMonth = month === selectCurrentMonth(getState());
    dispatch(viewChanged({ selectedMonth: isCurrentMonth ? null : month }));
    return dispatch(loadVisibleMonths());
  };
}
