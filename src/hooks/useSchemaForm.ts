import { useFormik, type FormikValues } from 'formik';
import type { TFunction } from 'i18next';
import { useRef, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type * as z from 'zod';

interface SchemaFormOptions<Values, Output> {
  /** A flat object: one key for each field. */
  initialValues: Values;
  /** Resets the form when `initialValues` change. */
  enableReinitialize?: boolean;
  schema: z.ZodType<Output>;
  /** Returns whether the values were saved. If not, the form keeps them for another try. */
  onSubmit: (output: Output) => Promise<boolean> | boolean;
}

/** The props that connect a `TextField` to a form. */
interface TextFieldBinding {
  ref: (input: TextInput | null | undefined) => void;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface SchemaForm<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  setValue: <Name extends keyof Values & string>(
    name: Name,
    value: SetStateAction<Values[Name]>,
  ) => void;
  /** The field's error, once the user has left the field or tried to submit. */
  getError: (name: keyof Values & string) => string | undefined;
  bindTextField: (name: keyof Values & string) => TextFieldBinding;
  submit: () => void;
}

/** Words the issues of model schemas. An issue with its own message keeps that message. */
function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_small' && issue.origin === 'string') return t('validation.required');
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { limit: Number(issue.maximum) });
  }
  return t('validation.invalid');
}

/** A Formik form that a zod schema validates and converts. */
export function useSchemaForm<Values extends FormikValues, Output>({
  initialValues,
  enableReinitialize = false,
  schema,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const { t } = useTranslation();
  const inputsRef = useRef(new Map<string, TextInput | null | undefined>());
  /** The values being saved or last saved. A second tap on Save must not submit them again. */
  const submittedValuesRef = useRef<Values | null>(null);

  function validateValues(values: Values): Record<string, string> {
    const result = schema.safeParse(values, { error: (issue) => translateIssue(issue, t) });
    const issues = result.error?.issues ?? [];
    return Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]));
  }

  const formik = useFormik<Values>({
    initialValues,
    enableReinitialize,
    validate: validateValues,
    onSubmit: async (values) => {
      const isSaved = await onSubmit(schema.parse(values));
      if (!isSaved) submittedValuesRef.current = null;
    },
  });

  function submit() {
    if (submittedValuesRef.current === formik.values) return;
    const [firstInvalidName] = Object.keys(validateValues(formik.values));
    if (firstInvalidName) inputsRef.current.get(firstInvalidName)?.focus();
    else submittedValuesRef.current = formik.values;
    void formik.submitForm();
  }

  function getError(name: string) {
    const { touched, error } = formik.getFieldMeta(name);
    return touched ? error : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    setValue(name, value) {
      // Chips and pickers never blur, so a change is what reveals their error.
      void formik.setFieldTouched(name, true, false);
      void formik.setFieldValue(name, value);
    },
    getError,
    bindTextField: (name) => ({
      ref: (input) => void inputsRef.current.set(name, input),
      value: String(formik.values[name]),
      error: getError(name),
      onChangeText: (text) => void formik.setFieldValue(name, text),
      // Passing over an empty field is not yet an error.
      onBlur: () =>
        void formik.setFieldTouched(name, formik.values[name] !== '' || formik.submitCount > 0),
    }),
    submit,
  };
}
