import { isAnalyticsEnabled } from '../../domain/settings/isAnalyticsEnabled';
import type { RootState } from '../createStore';
import { selectFlags, selectSettings } from './configurationSelectors';

export function selectIsAnalyticsEnabled(state: RootState): boolean {
  return isAnalyticsEnabled(selectSettings(state), selectFlags(state));
}
