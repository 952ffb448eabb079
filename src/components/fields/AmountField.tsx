import { useLocalization } from '../../i18n/LocalizationProvider';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField(props: TextFieldProps) {
  const { currency } = useLocalization();
  return <TextField inputMode="decimal" prefix={currency} {...props} />;
}
