import type { AppThunk } from '../createStore';
import { updateFlags, updateSettings } from './settingsThunks';

export function saveAnalyticsChoice(isEnabled: boolean): AppThunk {
  return async (dispatch) => {
    await dispatch(updateSettings({ analyticsEnabled: isEnabled }));
    await dispatch(updateFlags({ analyticsOptedOut: !isEnabled }));
  };
}
