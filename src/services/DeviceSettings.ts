import type { AppSettings } from '../models/AppSettings';
import type { DeviceLocale } from '../models/DeviceLocale';

export interface DeviceSettings {
  getLocale(): DeviceLocale;
  /** Makes native views, such as the keyboard and pickers, follow the app's appearance. */
  applyAppearance(appearance: AppSettings['appearance']): void;
}
