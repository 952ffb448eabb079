import { useIsCurrencyAtEnd } from '../../hooks/useIsCurrencyAtEnd';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { isolateLatinText } from '../text/isolateLatinText';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField({ suffix, ...props }: TextFieldProps) {
  const { currency, direction } = useLocalization();
  const symbol = direction === 'rtl' ? isolateLatinText(currency) : currency;
  const affixes = useIsCurrencyAtEnd()
    ? { suffix: suffix ? `${symbol} ${suffix}` : symbol }
    : { prefix: symbol, suffix };
  return <TextField inputMode="decimal" {...affixes} {...props} />;
}
