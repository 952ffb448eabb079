import { getNumberConventions } from '../domain/money/getNumberConventions';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';

/** As in formatted amounts: on the left in a right-to-left layout, else where the locale puts it. */
export function useIsCurrencyAtEnd(): boolean {
  const { locale } = useLocalization();
  return useTheme().isRtl || getNumberConventions(locale).isSymbolAfterAmount;
}
