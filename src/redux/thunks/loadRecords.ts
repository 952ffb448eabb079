import { NewerDatabaseError } from '../../services/NewerDatabaseError';
import type { AppThunk } from '../createStore';
import { readConfiguration } from '../queries/readConfiguration';
import { readVisibleRecords } from '../queries/readVisibleRecords';
import { configurationInvalidated, loadFailed, loadStarted, loadSucceeded } from '../recordsSlice';

/**
 * Reads the months of the current view into the store, and the configuration if it is stale. A
 * failure is stored as `loadError`.
 */
export function loadVisibleMonths(): AppThunk {
  return async (dispatch, getState, { repository, flagStore, deviceSettings, telemetry }) => {
    dispatch(loadStarted());
    const { view, records } = getState();
    const currentConfiguration = records.isConfigurationStale ? null : records.configuration;
    const isLatestLoad = () => getState().records.loadCount === records.loadCount;

    try {
      // The time zone can change without a write, so every load reads it.
      const deviceLocale = deviceSettings.getLocale();
      const flags = currentConfiguration?.flags ?? (await flagStore.read());
      const loadedRecords = await repository.read(async (tables) => {
        const configuration = currentConfiguration
          ? { ...currentConfiguration, deviceLocale }
          : await readConfiguration(tables, flags, deviceLocale);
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

/** Reads the configuration and the visible months. */
export function loadRecords(): AppThunk {
  return (dispatch) => {
    dispatch(configurationInvalidated());
    return dispatch(loadVisibleMonths());
  };
}
