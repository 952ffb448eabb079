import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends InputBoxProps {
  /** Shows a counter. Longer text is kept, so that a paste loses nothing, and the form refuses it. */
  characterLimit?: number;
}

export function TextField({ characterLimit, ...inputProps }: TextFieldProps) {
  const { label, hint, error, value } = inputProps;
  const counter = characterLimit ? `${value.length}/${characterLimit}` : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <InputBox {...inputProps} />
    </Field>
  );
}
