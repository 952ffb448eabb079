import { useIsCurrencyAtEnd } from '../../hooks/useIsCurrencyAtEnd';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField({ suffix, ...props }: TextFieldProps) {
  const { currency } = useLocalization();
  const affixes = useIsCurrencyAtEnd()
    ? { suffix: suffix ? `${currency} ${suffix}` : currency }
    : { prefix: currency, suffix };
  return <TextField inputMode="decimal" {...affixes} {...props} />;
}
