import type { Tables } from '../../services/Repository';
import type { TelemetryAction } from '../../services/Telemetry';
import type { AppThunk } from '../createStore';
import { loadRecords } from './loadRecords';

/** Runs `operation` in a transaction, then reloads the store. Rejects if the write fails. */
export function commitWrite<Result>(
  action: TelemetryAction,
  operation: (tables: Tables) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, _getState, { repository, telemetry }) => {
    const result = await repository.write(operation);
    await dispatch(loadRecords());
    telemetry.track(action);
    return result;
  };
}
