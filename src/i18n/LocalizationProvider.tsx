import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  createLocalization,
  type Localization,
  type LocalizationOptions,
} from './createLocalization';

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({
  children,
  ...options
}: PropsWithChildren<LocalizationOptions>) {
  const { language, currency, dateFormat, regionCode, firstWeekday } = options;
  const localization = useMemo(
    () => createLocalization({ language, currency, dateFormat, regionCode, firstWeekday }),
    [language, currency, dateFormat, regionCode, firstWeekday],
  );

  return (
    <I18nextProvider i18n={localization.i18n}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationProvider');
  return localization;
}
