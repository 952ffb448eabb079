import type { AppThunk } from '../createStore';
import { clearAllTables } from '../queries/clearAllTables';
import { selectIsAnalyticsEnabled } from '../selectors/analyticsSelectors';
import { commitDataReset } from './commitDataReset';
import { loadRecords } from './loadRecords';

/**
 * Rejects if nothing was deleted. After `cleanupFailed` the records are gone, but the store has not
 * reloaded, since a restart would hide the failure: the caller retries or dispatches `loadRecords`.
 */
export function deleteAllData(): AppThunk<'deleted' | 'cleanupFailed'> {
  return async (dispatch, getState, { repository, fileService, reminderScheduler, telemetry }) => {
    const keptFlags = selectIsAnalyticsEnabled(getState()) ? {} : { analyticsOptedOut: true };
    await dispatch(commitDataReset(clearAllTables, () => keptFlags));

    const results = await Promise.allSettled([
      reminderScheduler.cancelAll(),
      fileService.clearCache(),
      telemetry.clearQueue(),
      repository.compact(),
    ]);
    const failures = results.filter((result) => result.status === 'rejected');
    for (const failure of failures) telemetry.recordError(failure.reason);
    if (failures.length > 0) return 'cleanupFailed';

    await dispatch(loadRecords());
    return 'deleted';
  };
}
