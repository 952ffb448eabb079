import { DEFAULT_APP_SETTINGS, type AppSettings } from '../../models/AppSettings';
import type { Flags } from '../../models/Flags';

/** Either opt-out holds, so neither a restored backup nor Delete All Data turns analytics on. */
export function isAnalyticsEnabled(settings: AppSettings | null, flags: Flags): boolean {
  return (settings ?? DEFAULT_APP_SETTINGS).analyticsEnabled && !flags.analyticsOptedOut;
}
