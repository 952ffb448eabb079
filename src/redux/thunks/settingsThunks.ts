import { appSettingsSchema, type AppSettings } from '../../models/AppSettings';
import type { Flags } from '../../models/Flags';
import type { AppThunk } from '../createStore';
import { selectSettings } from '../selectors/configurationSelectors';
import { commitWrite } from './commitWrite';
import { loadRecords } from './loadRecords';

export function updateSettings(changes: Partial<AppSettings>): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      commitWrite('settings_changed', async (tables) => {
        const settings = (await tables.settings.get()) ?? selectSettings(getState());
        await tables.settings.set(appSettingsSchema.parse({ ...settings, ...changes }));
      }),
    );
}

export function updateFlags(changes: Flags): AppThunk {
  return async (dispatch, _getState, { flagStore }) => {
    await flagStore.update((flags) => ({ ...flags, ...changes }));
    await dispatch(loadRecords());
  };
}
