import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Appearance } from 'react-native';
import type { DeviceSettings } from '../../services/DeviceSettings';

export const deviceSettings: DeviceSettings = {
  getLocale() {
    const locales = getLocales();
    const [{ regionCode, currencySymbol }] = locales;
    const [{ firstWeekday, timeZone }] = getCalendars();
    return {
      // Android's `languageCode` for Indonesian is the obsolete `in`; the tag always has `id`.
      languageCodes: locales.map(({ languageTag }) => languageTag.replace(/-.*/, '')),
      regionCode,
      currencySymbol,
      // expo-localization numbers weekdays from 1, Sunday first.
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - 1,
      timeZone,
    };
  },

  applyAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
