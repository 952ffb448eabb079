import { NewerDatabaseError } from '../../services/NewerDatabaseError';
import type { AppThunk } from '../createStore';
import { readConfiguration } from '../queries/readConfiguration';
import { readVisibleRecords } from '../queries/readVisibleRecords';
import { loadFailed, loadStarted, loadSucceeded } from '../recordsSlice';

/** Reads what the current view shows into the store. A failure is stored as `loadError`. */
export function loadRecords(): AppThunk {
  return async (dispatch, getState, { repository, flagStore, deviceSettings, telemetry }) => {
    dispatch(loadStarted());
    const { view, records } = getState();
    const isLatestLoad = () => getState().records.loadCount === records.loadCount;

    try {
      const flags = await flagStore.read();
      const loadedRecords = await repository.read(async (tables) => {
        const configuration = await readConfiguration(tables, flags, deviceSettings.getLocale());
        const { payCycleStartDay } = configuration.settings;
        return {
          configuration,
          visibleRecords: await readVisibleRecords(tables, view, payCycleStartDay),
        };
      });
      if (isLatestLoad()) dispatch(loadSucceeded(loadedRecords));
    } catch (error) {
      telemetry.recordError(error);
      const loadError = error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadable';
      if (isLatestLoad()) dispatch(loadFailed(loadError));
    }
  };
}
