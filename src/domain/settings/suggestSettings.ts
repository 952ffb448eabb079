import {
  DEFAULT_APP_SETTINGS,
  appSettingsSchema,
  type AppSettings,
} from '../../models/AppSettings';
import { CURRENCIES } from '../../models/currencies';
import type { DeviceLocale } from '../../models/DeviceLocale';
import { LANGUAGES, type Language } from '../../models/Language';

const DATE_FORMATS_BY_REGION: Record<string, AppSettings['dateFormat']> = {
  US: 'MM/dd/yyyy',
  DE: 'dd.MM.yyyy',
  AT: 'dd.MM.yyyy',
  CH: 'dd.MM.yyyy',
  RU: 'dd.MM.yyyy',
  TR: 'dd.MM.yyyy',
  JP: 'yyyy/MM/dd',
  CN: 'yyyy/MM/dd',
};

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

function suggestCurrency({ regionCode, currencySymbol }: DeviceLocale): string {
  const regionalCurrency = CURRENCIES.find(({ regions }) =>
    regions.some((region) => region === regionCode),
  );
  const deviceSymbol = appSettingsSchema.shape.currency.safeParse(currencySymbol).data;
  return regionalCurrency?.symbol ?? deviceSymbol ?? DEFAULT_APP_SETTINGS.currency;
}

/** The settings of a new installation. */
export function suggestSettings(deviceLocale: DeviceLocale): AppSettings {
  return {
    ...DEFAULT_APP_SETTINGS,
    language: deviceLocale.languageCodes.find(isLanguage) ?? DEFAULT_APP_SETTINGS.language,
    currency: suggestCurrency(deviceLocale),
    dateFormat:
      DATE_FORMATS_BY_REGION[deviceLocale.regionCode ?? ''] ?? DEFAULT_APP_SETTINGS.dateFormat,
  };
}
