import './pluralRulesPolyfill';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import type { AppSettings } from '../models/AppSettings';
import type { DeviceLocale } from '../models/DeviceLocale';
import { getDirection, type Direction } from '../models/Language';
import { createDateFormatters, type DateFormatters } from './createDateFormatters';
import { createNumberFormatters, type NumberFormatters } from './createNumberFormatters';
import { TRANSLATIONS } from './translations';

export type LocalizationOptions = Pick<AppSettings, 'language' | 'currency' | 'dateFormat'> &
  Pick<DeviceLocale, 'regionCode' | 'firstWeekday'>;

/** Translations and formatters for one user, shared by screens, reports and notifications. */
export interface Localization extends LocalizationOptions, NumberFormatters, DateFormatters {
  i18n: I18n;
  t: TFunction;
  /** The app's language with the device's region, such as `es-MX`. */
  locale: string;
  direction: Direction;
}

export function createLocalization(options: LocalizationOptions): Localization {
  const { language, regionCode, currency, dateFormat } = options;
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const direction = getDirection(language);
  const numberFormatters = createNumberFormatters(locale, currency, direction);

  const i18n = createInstance();
  // With bundled resources and `initAsync: false`, initialization ends before `init` returns.
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', numberFormatters.formatNumber);

  const t = i18n.getFixedT(language);
  return {
    ...options,
    ...numberFormatters,
    ...createDateFormatters(language, dateFormat, t),
    i18n,
    t,
    locale,
    direction,
  };
}
