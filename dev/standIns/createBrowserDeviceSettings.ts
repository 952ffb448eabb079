import type { Language } from '../../src/models/Language';
import type { DeviceSettings } from '../../src/services/DeviceSettings';

/** `language` also becomes the device's, which the app uses when it cannot read its settings. */
export function createBrowserDeviceSettings(
  deviceSettings: DeviceSettings,
  language: Language | undefined,
): DeviceSettings {
  return {
    getLocale: () => ({
      ...deviceSettings.getLocale(),
      ...(language && { languageCodes: [language] }),
    }),
    // The preview has no native views to restyle.
    applyAppearance: () => undefined,
  };
}
