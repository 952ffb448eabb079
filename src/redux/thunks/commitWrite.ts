import type { Tables } from '../../services/Repository';
import type { TelemetryAction } from '../../services/Telemetry';
import type { AppThunk } from '../createStore';
import { loadRecords, loadVisibleMonths } from './loadRecords';

export type MonthTables = Pick<
  Tables,
  'attendance' | 'adjustments' | 'payslips' | 'expenses' | 'income'
>;

function writeAndReload<Result>(
  action: TelemetryAction,
  operation: (tables: Tables) => Promise<Result>,
  reload: AppThunk,
): AppThunk<Result> {
  return async (dispatch, _getState, { repository, telemetry }) => {
    const result = await repository.write(operation);
    await dispatch(reload);
    telemetry.track(action);
    return result;
  };
}

/** Runs `operation` in a transaction, then reloads the store. Rejects if the write fails. */
export function commitWrite<Result>(
  action: TelemetryAction,
  operation: (tables: Tables) => Promise<Result>,
): AppThunk<Result> {
  return writeAndReload(action, operation, loadRecords());
}

/** `commitWrite` for the records of a month, which leaves the configuration loaded. */
export function commitMonthWrite<Result>(
  action: TelemetryAction,
  operation: (tables: MonthTables) => Promise<Result>,
): AppThunk<Result> {
  return writeAndReload(action, operation, loadVisibleMonths());
}
