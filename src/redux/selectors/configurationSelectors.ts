import type { RootState } from '../createStore';
import type { Configuration } from '../queries/readConfiguration';

/** Screens mount only after the first load succeeds. */
function selectConfiguration(state: RootState): Configuration {
  const { configuration } = state.records;
  if (!configuration) throw new Error('records.configuration was selected before it was loaded');
  return configuration;
}

export const selectSettings = (state: RootState) => selectConfiguration(state).settings;
export const selectFlags = (state: RootState) => selectConfiguration(state).flags;
export const selectDeviceLocale = (state: RootState) => selectConfiguration(state).deviceLocale;
export const selectRevisions = (state: RootState) => selectConfiguration(state).revisions;
export const selectHasProfile = (state: RootState) => selectRevisions(state).length > 0;
export const selectCategories = (state: RootState) => selectConfiguration(state).categories;
export const selectReminder = (state: RootState) => selectConfiguration(state).reminder;
export const selectBackupStatus = (state: RootState) => selectConfiguration(state).backupStatus;
export const selectLoadError = (state: RootState) => state.records.loadError;

export function selectIsFirstRun(state: RootState): boolean {
  return !selectFlags(state).setupFinished && !selectHasProfile(state);
}
