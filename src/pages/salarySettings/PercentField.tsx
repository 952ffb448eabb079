import { TextField, type TextFieldProps } from '../../components/fields/TextField';

export function PercentField(props: TextFieldProps) {
  return <TextField inputMode="decimal" suffix="%" {...props} />;
}
